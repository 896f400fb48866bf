import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'
import type { MessageLocation } from '@/lib/location'

import { createAttachmentMessages } from '../utils/attachment-messages'
import { type Collision, useCollisionGuard } from './use-collision-guard'

interface ReplySender {
  /** Sends the draft's text, quote and attachments. */
  sendDraft: () => void
  /** Sends the draft's voice note and quote. Its text and attachments stay. */
  sendVoiceNote: () => void
  /** Sends `body` as the text of a draft that has none, with that draft's quote and attachments. */
  sendSuggestion: (body: string) => void
  /** Sends `location` by itself. The draft stays. */
  sendLocation: (location: MessageLocation) => void
  collision: Collision | null
}

export function useReplySender(chat: Chat, messages: TimelineMessage[]): ReplySender {
  const outbox = useOutbox()
  const { collision, sendWithConfirmation } = useCollisionGuard(chat, messages)

  function queueReply(suggestedText?: string): Promise<void> {
    const { text, replyTo, attachments } = outbox.drafts.getDraft(chat.id, 'reply')
    // Without attachments, this yields one text message.
    const outgoingMessages = createAttachmentMessages(attachments, { caption: suggestedText ?? text, replyTo })
    return outbox.enqueueMessages(chat.id, outgoingMessages, 'reply')
  }

  async function queueVoiceNote(): Promise<void> {
    const { replyTo, voiceNote } = outbox.drafts.getDraft(chat.id, 'reply')
    if (voiceNote === null) return
    await outbox.enqueueMessages(chat.id, createAttachmentMessages([voiceNote], { caption: '', replyTo }), 'reply')
  }

  function queueLocation(location: MessageLocation): Promise<void> {
    return outbox.enqueueMessages(chat.id, [{ content: { type: 'location', location } }])
  }

  return {
    collision,
    sendLocation: (location) => sendWithConfirmation(() => queueLocation(location)),
    sendDraft: () => sendWithConfirmation(queueReply),
    sendVoiceNote: () => sendWithConfirmation(queueVoiceNote),
    sendSuggestion: (body) => sendWithConfirmation(() => queueReply(body))
  }
}
