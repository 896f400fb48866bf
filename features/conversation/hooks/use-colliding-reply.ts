import { useEffect, useState } from 'react'

import { useAccountClient } from '@/context/account-client-context'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { useDraft, useDrafts } from '@/features/outbox/hooks/use-draft'

import { findCollidingReply } from '../utils/reply-collision'

/** Returns the teammate's reply that the user's next reply may duplicate, or null. */
export function useCollidingReply(chat: Chat, messages: TimelineMessage[]): TimelineMessage | null {
  const { id: chatId, lastMessageAt } = chat
  const { userId } = useAccountClient()
  const drafts = useDrafts()
  const draft = useDraft(chatId, 'reply')
  const [lastMessageAtOnOpen] = useState(lastMessageAt)

  // Stored with the draft, so the check also covers replies that arrive while the chat or the app is closed.
  const isNewDraft = draft.text !== '' && draft.lastSeenMessageAt === null
  useEffect(() => {
    if (isNewDraft) drafts.updateDraft(chatId, 'reply', { lastSeenMessageAt: lastMessageAt })
  }, [chatId, drafts, isNewDraft, lastMessageAt])

  return findCollidingReply(messages, { userId, lastMessageAtOnOpen, lastMessageAtOnDraft: draft.lastSeenMessageAt })
}
