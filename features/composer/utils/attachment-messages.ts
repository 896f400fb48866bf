import { isLocalFile, type MediaSource } from '@/features/media/schemas/media.schema'
import { getMediaType } from '@/features/media/utils/media-type'
import type { QuotedMessage } from '@/features/messages/schemas/message.schema'
import type { OutgoingMessage } from '@/features/outbox/schemas/outbox.schema'

interface MessageOptions {
  caption: string
  replyTo: QuotedMessage | null
}

function createMessage(source: MediaSource): OutgoingMessage {
  const type = getMediaType(source.mime)
  if (isLocalFile(source)) return { content: { type }, attachment: source }
  return { content: { type, mediaId: source.id }, preview: { media: source } }
}

/**
 * Returns one message per attachment, in order. The first has the quote, and the first that is not audio has the
 * caption. The messaging platform drops the caption of audio, so with only audio the caption follows as text.
 */
export function createAttachmentMessages(
  attachments: MediaSource[],
  { caption, replyTo }: MessageOptions
): OutgoingMessage[] {
  const messages = attachments.map(createMessage)

  const body = caption.trim()
  if (body !== '') {
    const captionedMessage = messages.find(({ content }) => content.type !== 'audio')
    if (captionedMessage) captionedMessage.content.body = body
    else messages.push({ content: { type: 'text', body } })
  }

  const [firstMessage] = messages
  if (firstMessage && replyTo) {
    firstMessage.content.replyToId = replyTo.id
    firstMessage.preview = { ...firstMessage.preview, replyTo }
  }
  return messages
}
