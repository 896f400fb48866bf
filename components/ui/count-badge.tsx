import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useFormatter } from '@/hooks/use-formatter'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Text } from './text'

interface CountBadgeProps {
  count: number
  accessibilityLabel?: string
  className?: string
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, accessibilityLabel, className }: CountBadgeProps): ReactElement | null {
  const { formatBadgeCount } = useFormatter()
  if (count <= 0) return null

  return (
    <View
      className={mergeClassNames(
        'min-h-5 min-w-5 items-center justify-center rounded-full bg-action-fill px-1.5',
        className
      )}
    >
      <Text
        variant='caption'
        color='onFill'
        numberOfLines={1}
        aria-label={accessibilityLabel}
        className='font-semibold'
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  )
}
