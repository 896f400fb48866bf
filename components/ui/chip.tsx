import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { getHitSlop } from '@/constants/layout'
import { type Tone, TONES } from '@/constants/tones'
import { useThemeColors } from '@/context/theme-context'
import { useFormatter } from '@/hooks/use-formatter'
import { mergeClassNames } from '@/lib/ui/class-names'
import { playHaptic } from '@/lib/ui/haptics'

import { Icon, type IconName } from './icon'
import { Pressable } from './pressable'
import { Text } from './text'

const SIZES = {
  small: { heightDp: 28, className: 'px-2.5', textVariant: 'label' },
  medium: { heightDp: 32, className: 'px-3', textVariant: 'footnote' },
  large: { heightDp: 36, className: 'px-3.5', textVariant: 'footnote' }
} as const

interface ChipProps {
  label: string
  /** Without it the chip is a plain label. */
  onPress?: () => void
  accessibilityLabel?: string
  count?: number
  icon?: IconName
  /** Shown before the label, such as a small avatar. */
  leading?: ReactNode
  /** Adds a chevron that indicates a menu. */
  hasMenu?: boolean
  isSelected?: boolean
  tone?: Tone
  /** `outlined` has a border in place of the background; `bordered` has both. A `border-*` class colours it. */
  appearance?: 'filled' | 'outlined' | 'bordered'
  size?: keyof typeof SIZES
  className?: string
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  count,
  icon,
  leading,
  hasMenu = false,
  isSelected,
  tone = 'muted',
  appearance = 'filled',
  size = 'large',
  className
}: ChipProps): ReactElement {
  const colors = useThemeColors()
  const { formatNumber } = useFormatter()
  const { heightDp, className: sizeClassName, textVariant } = SIZES[size]
  const selectedTone = tone === 'ai' ? 'aiFill' : 'actionFill'
  const { foreground, background } = TONES[isSelected ? selectedTone : tone]

  const containerProps = {
    'aria-label': accessibilityLabel,
    className: mergeClassNames(
      'min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border-separator',
      appearance !== 'filled' && 'border',
      sizeClassName,
      leading !== undefined && 'ps-1',
      className
    ),
    style: { minHeight: heightDp, backgroundColor: appearance === 'outlined' ? 'transparent' : colors[background] }
  }

  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant={textVariant} color={foreground} numberOfLines={1} className='shrink font-medium'>
        {label}
      </Text>
      {count !== undefined && count > 0 && (
        <Text variant={textVariant} color={isSelected ? foreground : 'textMuted'}>
          {formatNumber(count)}
        </Text>
      )}
      {hasMenu && <Icon name='chevron-down' size={14} color={foreground} />}
    </>
  )

  if (onPress === undefined)
    return (
      <View accessible {...containerProps}>
        {content}
      </View>
    )

  return (
    <Pressable
      {...containerProps}
      aria-selected={isSelected}
      hitSlop={{ top: getHitSlop(heightDp), bottom: getHitSlop(heightDp) }}
      onPress={() => {
        playHaptic('selection')
        onPress()
      }}
    >
      {content}
    </Pressable>
  )
}
