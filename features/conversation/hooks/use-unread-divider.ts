import { useState } from 'react'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import { getTimelineMessage } from '@/features/messages/utils/timeline-message'

interface UnreadDivider {
  /** The first unread message. It is undefined until that message is loaded, and once the divider is hidden. */
  messageKey?: string
  count: number
}

/** Locates the first message that was unread when the chat opened. Reading the chat does not move the divider. */
export function useUnreadDivider(chat: Chat, unreadMessages: Message[]): UnreadDivider & { hideDivider: () => void } {
  const [divider, setDivider] = useState<UnreadDivider>({ count: chat.unreadCount })
  const [firstMessage] = unreadMessages
  const isSearching = divider.messageKey === undefined && divider.count > 0
  if (isSearching && (firstMessage || chat.unreadCount === 0)) {
    setDivider({ messageKey: firstMessage && getTimelineMessage(firstMessage).key, count: chat.unreadCount })
  }

  return { ...divider, hideDivider: () => setDivider({ count: 0 }) }
}
