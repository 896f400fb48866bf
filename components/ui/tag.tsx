import { createContext, useContext, type ReactElement } from 'react'
import { View } from 'react-native'

import { type Tone, TONES } from '@/constants/tones'
import { useThemeColors } from '@/context/theme-context'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Icon, type IconName } from './icon'
import { Text } from './text'

/** True on a tinted row, where a tag takes the surface colour because its own tint would not show. */
export const IsOnTintContext = createContext(false)

interface TagProps {
  label: string
  accessibilityLabel?: string
  icon?: IconName
  tone?: Tone
  className?: string
}

export function Tag({ label, accessibilityLabel, icon, tone = 'neutral', className }: TagProps): ReactElement {
  const colors = useThemeColors()
  const isOnTint = useContext(IsOnTintContext)
  const { foreground, background } = TONES[tone]

  return (
    <View
      className={mergeClassNames('min-h-[22px] flex-row items-center gap-1 rounded-md px-1.5', className)}
      style={{ backgroundColor: colors[isOnTint ? 'surface' : background] }}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text
        variant='caption'
        color={foreground}
        hasTabularDigits
        numberOfLines={1}
        aria-label={accessibilityLabel}
        className='shrink'
      >
        {label}
      </Text>
    </View>
  )
}
