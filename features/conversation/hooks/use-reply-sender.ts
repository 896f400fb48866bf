import { useState } from 'react'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { LocalFile } from '@/features/media/schemas/media.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'
import { reportError } from '@/lib/error-reporter'

import { createAttachmentMessages } from '../components/attachments/attachment-messages'
import type { AttachmentSelection } from './use-attachment-selection'
import { useCollidingReply } from './use-colliding-reply'

export interface Collision {
  teammateReply: TimelineMessage
  onConfirm: () => void
  onCancel: () => void
}

interface ReplySender {
  sendDraft: () => void
  sendRecording: (recording: LocalFile) => void
  /** Sends `body` and leaves the draft as it is. */
  sendSuggestion: (body: string) => void
  /** Set while a reply waits for confirmation, because a teammate has just answered. */
  collision: Collision | null
}

export function useReplySender(chat: Chat, messages: TimelineMessage[], selection: AttachmentSelection): ReplySender {
  const outbox = useOutbox()
  const teammateReply = useCollidingReply(chat, messages)
  const [collision, setCollision] = useState<Collision | null>(null)

  function sendWithConfirmation(queueReply: () => void, keepReply?: () => void): void {
    if (teammateReply === null) return queueReply()
    setCollision({
      teammateReply,
      onConfirm: () => {
        setCollision(null)
        queueReply()
      },
      onCancel: () => {
        setCollision(null)
        keepReply?.()
      }
    })
  }

  function queueDraft(attachments: AttachmentSelection['attachments']): void {
    const { text, replyTo } = outbox.drafts.getDraft(chat.id, 'reply')
    // Without attachments, this yields one text message.
    const outgoingMessages = createAttachmentMessages(attachments, { caption: text, replyTo })
    selection.clearAttachments()
    outbox.enqueueMessages(chat.id, outgoingMessages, 'reply').catch((error) => {
      selection.addAttachments(attachments)
      reportError(error)
    })
  }

  function queueText(body: string): void {
    outbox.enqueueMessages(chat.id, [{ content: { type: 'text', body } }]).catch(reportError)
  }

  return {
    collision,
    sendDraft: () => sendWithConfirmation(() => queueDraft(selection.attachments)),
    sendSuggestion: (body) => sendWithConfirmation(() => queueText(body)),
    sendRecording: (recording) =>
      sendWithConfirmation(
        () => queueDraft([recording]),
        () => selection.addAttachments([recording])
      )
  }
}
