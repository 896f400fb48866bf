import { useEffect, useRef, useState } from 'react'

import { useChatActions } from '@/features/chats/store/chat-actions'
import type { Message } from '@/features/messages/schemas/message.schema'
import { findReadMark } from '@/features/messages/utils/unread-messages'
import { reportError } from '@/lib/error-reporter'

import { useIsOnScreen } from './use-is-on-screen'

/** Marks the chat as read while it is on screen. Call the returned function with the newest visible site message. */
export function useMarkAsRead(chatId: string, unreadMessages: Message[]): (message: Message | undefined) => void {
  const { readMarks } = useChatActions()
  const isOnScreen = useIsOnScreen()
  const [visibleMessage, setVisibleMessage] = useState<Message>()
  // A failed request restores `unreadCount`. Without this, that would repeat the request in a loop.
  const requestedMessageIdRef = useRef<string | null>(null)
  const messageId = visibleMessage && findReadMark(unreadMessages, visibleMessage)?.id

  useEffect(() => {
    if (!isOnScreen) {
      requestedMessageIdRef.current = null
    } else if (messageId !== undefined && messageId !== requestedMessageIdRef.current) {
      requestedMessageIdRef.current = messageId
      readMarks.submitMark(chatId, messageId).catch(reportError)
    }
  }, [isOnScreen, chatId, messageId, readMarks])

  return setVisibleMessage
}
