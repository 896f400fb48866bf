import * as z from 'zod'

import { contactSchema } from '@/features/contacts/schemas/contact.schema'
import { mentionedUserIdsSchema, messagePreviewSchema } from '@/features/messages/schemas/message.schema'
import {
  booleanSchema,
  createEnumSchema,
  createLenientArraySchema,
  createLenientNullableSchema,
  createNullableSchema,
  createRecordSchema,
  idSchema,
  numberSchema,
  timestampSchema
} from '@/lib/schemas'
import { TOPICS } from '@/types/topic'

export const chatSchema = z.object({
  id: idSchema,
  revision: numberSchema,
  contactId: idSchema,
  contact: contactSchema,
  status: createEnumSchema(['open', 'closed']).catch('open'),
  assigneeId: createNullableSchema(idSchema),
  unreadCount: numberSchema,
  needsReply: booleanSchema.default(false),
  /** The time of the oldest unanswered customer message. A site may omit it although `needsReply` is true. */
  waitingSince: createLenientNullableSchema(timestampSchema),
  /** The users who have not read the chat since a note mentioned them. */
  mentionedUserIds: mentionedUserIdsSchema,
  lastMessage: createLenientNullableSchema(messagePreviewSchema),
  lastMessageAt: timestampSchema,
  lastInboundAt: createNullableSchema(timestampSchema),
  topic: createNullableSchema(createEnumSchema(TOPICS).catch('other')),
  followUpAt: createNullableSchema(timestampSchema),
  /** When `followUpAt` was last set. Null on a site that does not report it. */
  followUpSetAt: createLenientNullableSchema(timestampSchema),
  language: createNullableSchema(z.string())
})
export type Chat = z.infer<typeof chatSchema>

/** The body of `PATCH /chats/:id`. */
export const chatPatchSchema = z
  .object({
    status: z.enum(['open', 'closed']),
    assigneeId: idSchema.nullable(),
    followUpAt: timestampSchema.nullable(),
    topic: z.enum(TOPICS).nullable()
  })
  .partial()
export type ChatPatch = z.infer<typeof chatPatchSchema>

export const CHAT_FILTERS = ['all', 'unread', 'mine', 'follow_ups', 'open', 'needs_reply', 'unassigned'] as const
export type ChatFilter = (typeof CHAT_FILTERS)[number]

/** The response of `GET /chats/counts`. */
export const chatCountsSchema = z
  .object({
    all: numberSchema,
    unread: numberSchema,
    mine: numberSchema,
    follow_ups: numberSchema,
    open: numberSchema,
    needs_reply: numberSchema,
    unassigned: numberSchema,
    topics: createRecordSchema(numberSchema)
  })
  .partial()
export type ChatCounts = z.infer<typeof chatCountsSchema>

const chatRemovalSchema = z.object({ id: idSchema, revision: numberSchema })
export type ChatRemoval = z.infer<typeof chatRemovalSchema>

export const chatChangesSchema = z.object({
  items: createLenientArraySchema(chatSchema).default([]),
  removals: createLenientArraySchema(chatRemovalSchema).default([]),
  cursor: idSchema,
  hasMore: booleanSchema.default(false)
})
export type ChatChanges = z.infer<typeof chatChangesSchema>

/** The payload of the `chat.assigned` event. */
export const chatAssignmentSchema = z.object({
  chatId: idSchema,
  assigneeId: idSchema.nullable(),
  revision: numberSchema
})
export type ChatAssignment = z.infer<typeof chatAssignmentSchema>
