import { useEffect, useEffectEvent, useRef } from 'react'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useChatActions } from '@/features/chats/store/chat-actions'
import type { Message } from '@/features/messages/schemas/message.schema'
import { findReadMark } from '@/features/messages/utils/unread-messages'
import { reportError } from '@/lib/error-reporter'

import { useIsOnScreen } from './use-is-on-screen'

/**
 * Marks `chat` as read up to `seenMessage`: at once if no unread message remains, and otherwise when the user leaves, so
 * that scrolling sends no requests. Returns the number of unread messages that the user has not seen.
 */
export function useMarkAsRead(chat: Chat, unreadMessages: Message[], seenMessage: Message | undefined): number {
  const { readMarks } = useChatActions()
  const isOnScreen = useIsOnScreen()
  // A failed request restores `unreadCount`. Without this, that would repeat the request in a loop.
  const requestedMessageIdRef = useRef<string | null>(null)

  const messageId = seenMessage && findReadMark(unreadMessages, seenMessage)?.id
  const unseenMessages = unreadMessages.slice(unreadMessages.findLastIndex(({ id }) => id === messageId) + 1)
  const unseenCount = messageId ? unseenMessages.filter(({ direction }) => direction === 'in').length : chat.unreadCount

  const submitMark = useEffectEvent(() => {
    if (messageId === undefined || messageId === requestedMessageIdRef.current) return
    requestedMessageIdRef.current = messageId
    readMarks.submitMark(chat.id, messageId, unseenCount).catch(reportError)
  })
  useEffect(() => {
    if (isOnScreen && unseenCount === 0) submitMark()
  }, [isOnScreen, messageId, unseenCount])

  const handleLeave = useEffectEvent(() => {
    if (unseenCount > 0) submitMark()
    requestedMessageIdRef.current = null
  })
  useEffect(() => (isOnScreen ? () => handleLeave() : undefined), [isOnScreen])

  return unseenCount
}
