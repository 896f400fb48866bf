import type { Transcript, TranscriptEntry } from '@/adapters/local-ai'

import type { Message, MessagePreview } from '../schemas/message.schema'
import { isTeamOnly } from './message-audience'

const TEXT_TYPES: Message['type'][] = ['text', 'template', 'note']

function getRole({ type, direction }: MessagePreview): TranscriptEntry['role'] {
  if (type === 'note') return 'note'
  return direction === 'in' ? 'customer' : 'team'
}

function getText({ type, body }: MessagePreview): string {
  return TEXT_TYPES.includes(type) ? (body ?? '') : `[${type}] ${body ?? ''}`.trim()
}

/** Converts messages to the input of the AI tools. A failed message is left out, because the customer never saw it. */
export function createTranscript<Item extends MessagePreview>(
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
