import { useEffect, useState } from 'react'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Timeline } from '@/features/outbox/hooks/use-timeline'

import { findFirstUnreadMessage } from '../utils/unread-messages'

/** Limits the pages that are loaded to reach the first unread message. */
const MAX_UNREAD_COUNT = 200

interface UnreadDivider {
  /** The first unread message. It is undefined until that message is loaded, and never changes afterwards. */
  messageId: string | undefined
  /** 0 once the divider is hidden. */
  count: number
  hideDivider: () => void
}

/** Locates the first message that was unread when the chat opened, and loads older pages if it is on one. */
export function useUnreadDivider(chat: Chat, timeline: Timeline): UnreadDivider {
  const { messages, hasOlder, isLoadingOlder, error, loadOlder } = timeline
  // Opening the chat marks it read, so the divider uses the state from before that.
  const [unreadState, setUnreadState] = useState({ unreadCount: chat.unreadCount, lastInboundAt: chat.lastInboundAt })
  const [messageId, setMessageId] = useState<string>()

  const count = unreadState.unreadCount
  const isSearching = messageId === undefined && count > 0 && count <= MAX_UNREAD_COUNT
  const firstUnreadMessage = isSearching ? findFirstUnreadMessage(messages, unreadState) : null
  if (firstUnreadMessage) setMessageId(firstUnreadMessage.id)

  const isOnOlderPage = isSearching && hasOlder && messages.filter(({ direction }) => direction === 'in').length < count
  const shouldLoadOlder = isOnOlderPage && !isLoadingOlder && error === null
  useEffect(() => {
    if (shouldLoadOlder) loadOlder()
  }, [shouldLoadOlder, loadOlder])

  return { messageId, count, hideDivider: () => setUnreadState({ ...unreadState, unreadCount: 0 }) }
}
