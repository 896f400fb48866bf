import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useFormatter } from '@/hooks/use-formatter'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Text } from './text'

interface CountBadgeProps {
  count: number
  accessibilityLabel?: string
  /** White with a blue number, for a blue or dark background. */
  isInverted?: boolean
  textVariant?: 'caption' | 'footnote'
  className?: string
}

/** Renders nothing when `count` is 0. */
export function CountBadge({
  count,
  accessibilityLabel,
  isInverted = false,
  textVariant = 'caption',
  className
}: CountBadgeProps): ReactElement | null {
  const { formatBadgeCount } = useFormatter()
  if (count <= 0) return null

  return (
    <View
      className={mergeClassNames(
        'min-h-5 min-w-5 items-center justify-center rounded-full px-1.5',
        isInverted ? 'bg-on-fill' : 'bg-action-fill',
        className
      )}
    >
      <Text
        variant={textVariant}
        color={isInverted ? 'actionFill' : 'onFill'}
        numberOfLines={1}
        aria-label={accessibilityLabel}
        className='font-semibold'
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  )
}
