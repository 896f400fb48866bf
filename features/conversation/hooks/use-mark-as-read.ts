import { useEffect, useRef } from 'react'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useChatActions } from '@/features/chats/store/chat-actions'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { reportError } from '@/lib/error-reporter'

/** Marks `chat` as read up to the newest of `messages`, while it is on screen. */
export function useMarkAsRead(chat: Chat, messages: TimelineMessage[], isOnScreen: boolean): void {
  const { readMarks } = useChatActions()
  // A failed request restores `unreadCount`. Without this, that would repeat the request in a loop.
  const requestedMessageIdRef = useRef<string | null>(null)

  const chatId = chat.id
  const hasUnread = chat.unreadCount > 0
  const lastMessageId = messages.findLast((message) => message.outboxEntryId === null)?.id

  useEffect(() => {
    if (!isOnScreen) {
      requestedMessageIdRef.current = null
    } else if (hasUnread && lastMessageId !== undefined && lastMessageId !== requestedMessageIdRef.current) {
      requestedMessageIdRef.current = lastMessageId
      readMarks.submitMark(chatId, lastMessageId).catch(reportError)
    }
  }, [isOnScreen, chatId, hasUnread, lastMessageId, readMarks])
}
