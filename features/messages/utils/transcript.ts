import type { Transcript, TranscriptEntry } from '@/adapters/local-ai'

import type { Message, MessagePreview, MessageType } from '../schemas/message.schema'
import { isTeamOnly } from './message-audience'
import { getContentLines, type StructuredContent } from './message-content'

/** Tells the model what a message is. Null where its text says it all. */
const TYPE_TAGS: Record<MessageType, string | null> = {
  text: null,
  template: null,
  note: null,
  reaction: null,
  event: null,
  image: '[image]',
  video: '[video]',
  file: '[file]',
  audio: '[audio]',
  sticker: '[sticker]',
  location: '[location]',
  contact: '[contact]',
  order: '[order]',
  form_reply: '[form reply]',
  unknown: '[unknown]'
}

function getRole({ type, direction }: MessagePreview): TranscriptEntry['role'] {
  if (type === 'note') return 'note'
  return direction === 'in' ? 'customer' : 'team'
}

function getText(message: MessagePreview & StructuredContent): string {
  const { type, body, deletedAt, isForwarded, referral } = message
  if (deletedAt !== null) return '[deleted]'
  const parts = [
    isForwarded && '[forwarded]',
    referral && `[about the ${referral.kind}: ${[referral.title, referral.body].filter(Boolean).join('; ')}]`,
    TYPE_TAGS[type],
    [...getContentLines(message), body].filter(Boolean).join('; ')
  ]
  return parts.filter(Boolean).join(' ')
}

/** Converts messages to the input of the AI tools. A failed message is left out, because the customer never saw it. */
export function createTranscript<Item extends MessagePreview & StructuredContent>(
  messages: Item[],
  getAuthorName?: (message: Item) => string | null
): Transcript {
  return messages
    .filter(({ type, status }) => type !== 'reaction' && type !== 'event' && status !== 'failed')
    .map((message) => ({
      role: getRole(message),
      authorName: getAuthorName?.(message) ?? null,
      text: getText(message)
    }))
}

/** Returns the text that the customer typed, oldest first. */
export function getInboundTexts(messages: MessagePreview[]): string[] {
  return messages.flatMap(({ direction, body }) => (direction === 'in' && body ? body : []))
}

/** Returns the team's last uninterrupted run of messages before `messageId` as one text, or null if there is none. */
export function getPrecedingTeamText(messages: Message[], messageId: string): string | null {
  const index = messages.findLastIndex((message) => message.id === messageId)
  const earlier = messages.slice(0, Math.max(0, index)).filter((message) => !isTeamOnly(message))
  const endIndex = earlier.findLastIndex((message) => message.direction === 'out') + 1
  const startIndex = earlier.slice(0, endIndex).findLastIndex((message) => message.direction === 'in') + 1
  const bodies = earlier.slice(startIndex, endIndex).map((message) => message.body)
  return bodies.join('\n') || null
}
