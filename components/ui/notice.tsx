import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { type Tone, TONES } from '@/constants/tones'
import { useThemeColors } from '@/context/theme-context'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Icon, type IconName } from './icon'
import { Text } from './text'

interface NoticeProps {
  icon: IconName
  title: string
  message: string
  tone?: Tone
  className?: string
  /** Shown under the message, such as a button. */
  children?: ReactNode
}

/** A tinted card that explains a problem or a limit within a screen. */
export function Notice({ icon, title, message, tone = 'action', className, children }: NoticeProps): ReactElement {
  const colors = useThemeColors()
  const { foreground, background } = TONES[tone]

  return (
    <View
      aria-live='polite'
      className={mergeClassNames('flex-row gap-3 rounded-2xl p-4', className)}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View className='flex-1 items-start gap-1'>
        <Text variant='heading' color={foreground}>
          {title}
        </Text>
        <Text variant='footnote'>{message}</Text>
        {children}
      </View>
    </View>
  )
}
