import type { ReactElement, ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'

import { mergeClassNames } from '@/lib/ui/class-names'

import type { Message } from '../schemas/message.schema'

const CORNER_RADIUS_DP = 16
const SENDER_CORNER_RADIUS_DP = 4

export function getBubbleCorners(direction: Message['direction']): ViewStyle {
  return {
    borderTopStartRadius: direction === 'out' ? CORNER_RADIUS_DP : SENDER_CORNER_RADIUS_DP,
    borderTopEndRadius: direction === 'out' ? SENDER_CORNER_RADIUS_DP : CORNER_RADIUS_DP,
    borderBottomStartRadius: CORNER_RADIUS_DP,
    borderBottomEndRadius: CORNER_RADIUS_DP
  }
}

interface BubbleShellProps {
  direction: Message['direction']
  className?: string
  children: ReactNode
}

/** A bubble's shape and colour, without padding. Its parent sets its maximum width and alignment. */
export function BubbleShell({ direction, className, children }: BubbleShellProps): ReactElement {
  const isOutgoing = direction === 'out'
  return (
    <View
      className={mergeClassNames(
        'overflow-hidden',
        isOutgoing ? 'bg-bubble-outgoing' : 'bg-bubble-incoming',
        className
      )}
      style={getBubbleCorners(direction)}
    >
      {children}
    </View>
  )
}
