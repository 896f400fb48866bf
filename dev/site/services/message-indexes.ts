import { type Message, messageSchema } from '@/features/messages/schemas/message.schema'
import { getSearchableText } from '@/features/messages/utils/message-search'
import { timestampSchema } from '@/lib/schemas'

import type { SiteState } from '../site'
import { insertItem, type SortOrder } from './sorting'

/** A control call may store a `createdAt` that has a UTC offset or is invalid. */
function getSortKey({ createdAt }: Message): string {
  const text = String(createdAt)
  return text.endsWith('Z') ? text : (timestampSchema.safeParse(text).data ?? text)
}

export const MESSAGE_ORDER: SortOrder<Message> = { getKey: getSortKey, isDescending: true }

export type MessageIndexes = Pick<SiteState, 'messagesByText' | 'messagesByMediaId'>

function addToIndex(index: Map<string, Message[]>, key: unknown, message: Message): void {
  if (typeof key !== 'string') return
  const messages = index.get(key) ?? []
  insertItem(messages, message, MESSAGE_ORDER)
  index.set(key, messages)
}

/** A control call may store invalid nested records, so any message other than a plain text is parsed first. */
export function getIndexedText(message: Message): string {
  if (message.type === 'text' && !message.referral) return String(message.body ?? '')
  const { data } = messageSchema.safeParse(message)
  return data ? getSearchableText(data) : ''
}

export function indexMessage(indexes: MessageIndexes, message: Message): void {
  addToIndex(indexes.messagesByText, getIndexedText(message), message)
  addToIndex(indexes.messagesByMediaId, message.mediaId, message)
}

/** Call before changing `message`. */
export function unindexMessage({ messagesByText, messagesByMediaId }: MessageIndexes, message: Message): void {
  for (const messages of [messagesByText.get(getIndexedText(message)), messagesByMediaId.get(message.mediaId ?? '')]) {
    if (messages?.includes(message)) messages.splice(messages.indexOf(message), 1)
  }
}
