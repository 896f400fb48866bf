import { useEffect, useEffectEvent, useRef } from 'react'

import { useAccountClient } from '@/context/account-client-context'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useChatActions } from '@/features/chats/store/chat-actions'
import type { Message } from '@/features/messages/schemas/message.schema'
import { findReadMark } from '@/features/messages/utils/unread-messages'
import { reportError } from '@/lib/error-reporter'

import { useIsOnScreen } from './use-is-on-screen'

/** A note raises no unread count, so a chat in which only a mention is unread needs a read mark of its own. */
function findMentionMark(chat: Chat, seenMessage: Message, userId: string): Message | undefined {
  const isOnlyMentionUnread = chat.unreadCount === 0 && chat.mentionedUserIds.includes(userId)
  const isMentionSeen = seenMessage.createdAt >= chat.lastMessageAt || seenMessage.mentionedUserIds.includes(userId)
  return isOnlyMentionUnread && isMentionSeen ? seenMessage : undefined
}

/**
 * Marks `chat` as read up to `seenMessage`: at once if no unread message remains, and otherwise when the user leaves, so
 * that scrolling sends no requests. Returns the number of unread messages that the user has not seen.
 */
export function useMarkAsRead(chat: Chat, unreadMessages: Message[], seenMessage: Message | undefined): number {
  const { userId } = useAccountClient()
  const { readMarks } = useChatActions()
  const isOnScreen = useIsOnScreen()
  // A failed request restores `unreadCount`. Without this, that would repeat the request in a loop.
  const requestedMessageIdRef = useRef<string | null>(null)

  const messageId =
    seenMessage && (findReadMark(unreadMessages, seenMessage) ?? findMentionMark(chat, seenMessage, userId))?.id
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
