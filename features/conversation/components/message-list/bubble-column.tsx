import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { Message } from '@/features/messages/schemas/message.schema'

const DIRECTION_CLASSES = { in: 'max-w-[80%] self-start', out: 'max-w-[80%] self-end' }

/** Aligns a bubble to its sender's side. A note takes the full width. */
export function BubbleColumn({ message, children }: { message: Message; children: ReactNode }): ReactElement {
  return (
    <View className={message.type === 'note' ? 'self-stretch' : DIRECTION_CLASSES[message.direction]}>{children}</View>
  )
}
