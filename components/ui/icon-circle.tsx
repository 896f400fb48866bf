import type { ReactElement } from 'react'
import { View } from 'react-native'

import { type Tone, TONES } from '@/constants/tones'
import { useThemeColors } from '@/context/theme-context'

import { Icon, type IconName } from './icon'

interface IconCircleProps {
  icon: IconName
  tone?: Tone
  size?: number
  iconSize?: number
}

export function IconCircle({ icon, tone = 'action', size = 36, iconSize = 20 }: IconCircleProps): ReactElement {
  const colors = useThemeColors()
  const { foreground, background } = TONES[tone]

  return (
    <View
      className='items-center justify-center rounded-full'
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
    </View>
  )
}
