import { useEffect, useRef } from 'react'

import { useMarkChatRead } from '@/features/chats/queries/use-mutations'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { useIsOffline } from '@/hooks/use-is-offline'

/** Marks `chat` as read up to the newest of `messages`, while it is on screen. */
export function useMarkAsRead(chat: Chat, messages: TimelineMessage[], isOnScreen: boolean): void {
  const { mutate: markChatRead } = useMarkChatRead()
  const isOffline = useIsOffline()
  // A failed request restores `unreadCount`. Without this, that would repeat the request in a loop.
  const requestedMessageIdRef = useRef<string | null>(null)

  const chatId = chat.id
  const hasUnread = chat.unreadCount > 0
  const canMarkRead = isOnScreen && !isOffline
  const lastMessageId = messages.findLast((message) => message.outboxEntryId === null)?.id

  useEffect(() => {
    if (!canMarkRead) {
      requestedMessageIdRef.current = null
    } else if (hasUnread && lastMessageId !== undefined && lastMessageId !== requestedMessageIdRef.current) {
      requestedMessageIdRef.current = lastMessageId
      markChatRead({ chatId, lastMessageId })
    }
  }, [canMarkRead, chatId, hasUnread, lastMessageId, markChatRead])
}
