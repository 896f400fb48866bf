import { useContext, type ReactElement } from 'react'
import { View } from 'react-native'

import { getBubbleCorners } from '@/features/messages/components/bubble-shell'
import type { Message } from '@/features/messages/schemas/message.schema'

import { SelectedMatchContext } from './chat-search-provider'

/** Outlines its parent, a bubble, while `message` is the selected match. */
export function MatchOutline({ message }: { message: Message }): ReactElement | null {
  if (useContext(SelectedMatchContext) !== message.id) return null
  return (
    <View
      testID='selected-match'
      className='pointer-events-none absolute inset-0 rounded-2xl border-2 border-action-text'
      style={message.type === 'note' ? undefined : getBubbleCorners(message.direction)}
    />
  )
}
