import { useState } from 'react'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useMessagePage } from '@/features/messages/queries/use-queries'
import type { Timeline } from '@/features/outbox/hooks/use-timeline'

/** Limits the pages that are loaded to reach the first unread message. */
const MAX_UNREAD_COUNT = 500

interface UnreadDivider {
  /** The first unread message. It is undefined until that message is loaded, and never changes afterwards. */
  messageId: string | undefined
  /** 0 once the divider is hidden. */
  count: number
  hideDivider: () => void
}

/** Locates the first message that was unread when the chat opened, and fills the gaps until it is loaded. */
export function useUnreadDivider(chat: Chat, timeline: Timeline): UnreadDivider {
  const [divider, setDivider] = useState<{ messageId?: string; count: number }>({ count: chat.unreadCount })
  const [firstUnreadMessage] = timeline.unreadMessages
  const isSearching = divider.messageId === undefined && divider.count > 0
  if (isSearching && (firstUnreadMessage || chat.unreadCount === 0)) {
    setDivider({ messageId: firstUnreadMessage?.id, count: chat.unreadCount })
  }

  const shouldLoadOlder = isSearching && !timeline.isRefreshing && chat.unreadCount <= MAX_UNREAD_COUNT
  const newestGap = shouldLoadOlder ? timeline.items.findLast((item) => item.type === 'gap') : undefined
  useMessagePage(chat.id, newestGap?.olderPage ?? null)

  return { messageId: divider.messageId, count: divider.count, hideDivider: () => setDivider({ ...divider, count: 0 }) }
}
