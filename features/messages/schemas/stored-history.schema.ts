import * as z from 'zod'

import { createLenientArraySchema } from '@/lib/schemas'

import { applyMessage, EMPTY_HISTORY, type ChatHistory } from '../utils/chat-history'
import { createRange } from '../utils/message-ranges'
import { messageSchema, statusUpdateSchema, type Message } from './message.schema'

const rangeSchema = z.object({
  messages: z.array(messageSchema),
  hasOlder: z.boolean(),
  olderCursor: z.null(),
  newerCursor: z.null(),
  connectionId: z.string().nullable()
})

const editSchema = z.object({
  id: z.string(),
  body: z.string().nullable(),
  mediaId: z.string().nullable(),
  editedAt: z.string().nullable(),
  deletedAt: z.string().nullable()
})

const historySchema = z.object({
  ranges: z.array(rangeSchema),
  lastRefresh: z
    .object({ syncedRevision: z.number(), connectionId: z.string().nullable(), newestMessageAt: z.string() })
    .nullable(),
  earlyStatuses: z.array(statusUpdateSchema),
  edits: z.array(editSchema).default([])
})

/** Storage format 1 holds a plain list, with reactions as items of their own. It opens as one stale range. */
function convertListToHistory(items: Message[]): ChatHistory {
  const messages = items.filter(({ type }) => type !== 'reaction')
  const history = { ...EMPTY_HISTORY, ranges: messages.length > 0 ? [createRange(messages)] : [] }
  return items
    .filter(({ type }) => type === 'reaction')
    .reduce<ChatHistory>((current, reaction) => applyMessage(current, reaction, null), history)
}

export const storedHistorySchema: z.ZodType<ChatHistory> = z.union([
  historySchema,
  createLenientArraySchema(messageSchema).transform(convertListToHistory)
])
