import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useThemeColors } from '@/context/theme-context'
import { getAvatarFill, getInitials } from '@/lib/ui/avatar-appearance'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Icon } from './icon'
import { Text } from './text'

const INITIALS_SIZE_RATIO = 0.36
const MIN_INITIALS_SIZE_DP = 9

interface AvatarProps {
  /** Decides the initials and the colour. A name without letters shows a person icon. */
  name: string | null
  size?: number
  /** A thin ring that separates the avatar from the header gradient. */
  hasRing?: boolean
  className?: string
}

export function Avatar({ name, size = 44, hasRing = false, className }: AvatarProps): ReactElement {
  const colors = useThemeColors()
  const initials = getInitials(name ?? '')
  const fontSize = Math.max(MIN_INITIALS_SIZE_DP, Math.round(size * INITIALS_SIZE_RATIO))
  const backgroundColor = name && initials ? getAvatarFill(name) : colors.surfaceMuted

  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'items-center justify-center rounded-full',
        hasRing && 'border-[1.5px] border-on-header/80',
        className
      )}
      style={{ width: size, height: size, backgroundColor }}
    >
      {initials ? (
        <Text
          color='onFill'
          allowFontScaling={false}
          className='font-semibold'
          style={{ fontSize, lineHeight: fontSize * 1.4 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name='person' size={size / 2} color='textMuted' />
      )}
    </View>
  )
}
