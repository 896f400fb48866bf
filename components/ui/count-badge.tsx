import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useFormatter } from '@/hooks/use-formatter'
import { mergeClassNames } from '@/lib/class-names'

import { Text } from './text'

const TONE_CLASSES = { action: 'bg-action-fill', danger: 'bg-danger-fill' }

interface CountBadgeProps {
  count: number
  accessibilityLabel?: string
  tone?: keyof typeof TONE_CLASSES
  className?: string
}

/** Renders nothing when `count` is 0. */
export function CountBadge({
  count,
  accessibilityLabel,
  tone = 'action',
  className
}: CountBadgeProps): ReactElement | null {
  const { formatBadgeCount } = useFormatter()
  if (count <= 0) return null

  return (
    <View
      className={mergeClassNames(
        'min-h-5 min-w-5 items-center justify-center rounded-full px-1.5',
        TONE_CLASSES[tone],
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
