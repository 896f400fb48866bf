import { useEffect, useState } from 'react'

import { useAccountClient } from '@/context/account-client-context'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { useDraft, useDrafts } from '@/features/outbox/hooks/use-draft'
import { isDraftEmpty } from '@/features/outbox/utils/draft-content'
import { reportError } from '@/lib/error-reporter'

import { findCollidingReply } from '../utils/reply-collision'

export interface Collision {
  teammateReply: TimelineMessage
  onConfirm: () => void
  onCancel: () => void
}

interface CollisionGuard {
  /** Set while a reply waits for confirmation, because a teammate has just answered. */
  collision: Collision | null
  /** Calls `queueReply` at once, or after that confirmation. */
  sendWithConfirmation: (queueReply: () => Promise<void>) => void
}

export function useCollisionGuard(chat: Chat, messages: TimelineMessage[]): CollisionGuard {
  const { id: chatId, lastMessageAt } = chat
  const { userId } = useAccountClient()
  const drafts = useDrafts()
  const draft = useDraft(chatId, 'reply')
  const [lastMessageAtOnOpen] = useState(lastMessageAt)
  const [collision, setCollision] = useState<Collision | null>(null)

  // Stored with the draft, so the check also covers replies that arrive while the chat or the app is closed.
  const isNewDraft = !isDraftEmpty(draft) && draft.lastSeenMessageAt === null
  useEffect(() => {
    if (isNewDraft) drafts.updateDraft(chatId, 'reply', { lastSeenMessageAt: lastMessageAt })
  }, [chatId, drafts, isNewDraft, lastMessageAt])

  function sendWithConfirmation(queueReply: () => Promise<void>): void {
    const criteria = { userId, lastMessageAtOnOpen, lastMessageAtOnDraft: draft.lastSeenMessageAt }
    const teammateReply = findCollidingReply(messages, criteria)
    if (teammateReply === null) {
      queueReply().catch(reportError)
      return
    }
    setCollision({
      teammateReply,
      onConfirm: () => {
        setCollision(null)
        queueReply().catch(reportError)
      },
      onCancel: () => setCollision(null)
    })
  }

  return { collision, sendWithConfirmation }
}
