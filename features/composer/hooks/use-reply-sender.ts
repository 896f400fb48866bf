import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useAccountFiles } from '@/features/media/hooks/use-account-files'
import type { LocalFile, MediaSource } from '@/features/media/schemas/media.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'

import { createAttachmentMessages } from '../utils/attachment-messages'
import { deletePickedFiles } from '../utils/picked-files'
import type { AttachmentSelection } from './use-attachment-selection'
import { type Collision, useCollisionGuard } from './use-collision-guard'

interface ReplySender {
  sendDraft: () => void
  sendRecording: (recording: LocalFile) => void
  /** Sends `body` as the text of the empty draft, with that draft's quote and attachments. */
  sendSuggestion: (body: string) => void
  collision: Collision | null
}

export function useReplySender(chat: Chat, messages: TimelineMessage[], selection: AttachmentSelection): ReplySender {
  const outbox = useOutbox()
  const files = useAccountFiles()
  const { collision, sendWithConfirmation } = useCollisionGuard(chat, messages)

  async function queueDraft(attachments: MediaSource[], suggestedText?: string): Promise<void> {
    const { text, replyTo } = outbox.drafts.getDraft(chat.id, 'reply')
    // Without attachments, this yields one text message.
    const outgoingMessages = createAttachmentMessages(attachments, { caption: suggestedText ?? text, replyTo })
    // A file whose preparation finished during a recording or a confirmation stays selected.
    selection.removeAttachments(attachments)
    try {
      await outbox.enqueueMessages(chat.id, outgoingMessages, 'reply')
    } catch (error) {
      selection.addAttachments(attachments)
      throw error
    }
    // The outbox has its own copies now.
    deletePickedFiles(files, attachments)
  }

  return {
    collision,
    sendDraft: () => sendWithConfirmation(() => queueDraft(selection.attachments)),
    sendSuggestion: (body) => sendWithConfirmation(() => queueDraft(selection.attachments, body)),
    sendRecording: (recording) => {
      // As an attachment, the recording is kept if the confirmation is cancelled or never answered.
      selection.addAttachments([recording])
      sendWithConfirmation(() => queueDraft([recording]))
    }
  }
}
