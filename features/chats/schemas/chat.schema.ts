import * as z from 'zod'

import { contactSchema } from '@/features/contacts/schemas/contact.schema'
import { messagePreviewSchema } from '@/features/messages/schemas/message.schema'
import { createNullableSchema, createLenientArraySchema, idSchema, timestampSchema } from '@/lib/schemas'
import { TOPICS } from '@/types/topic'

export const chatSchema = z.object({
  id: idSchema,
  revision: z.number(),
  contactId: idSchema,
  contact: contactSchema,
  status: z.enum(['open', 'closed']).catch('open'),
  assigneeId: createNullableSchema(idSchema),
  unreadCount: z.number(),
  needsReply: z.boolean().default(false),
  lastMessage: createNullableSchema(messagePreviewSchema).catch(null),
  lastMessageAt: timestampSchema,
  lastInboundAt: createNullableSchema(timestampSchema),
  topic: createNullableSchema(z.enum(TOPICS).catch('other')),
  followUpAt: createNullableSchema(timestampSchema),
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
    all: z.number(),
    unread: z.number(),
    mine: z.number(),
    follow_ups: z.number(),
    open: z.number(),
    needs_reply: z.number(),
    unassigned: z.number(),
    topics: z.record(z.string(), z.number())
  })
  .partial()
export type ChatCounts = z.infer<typeof chatCountsSchema>

const chatRemovalSchema = z.object({ id: idSchema, revision: z.number() })
export type ChatRemoval = z.infer<typeof chatRemovalSchema>

export const chatChangesSchema = z.object({
  items: createLenientArraySchema(chatSchema).default([]),
  removals: createLenientArraySchema(chatRemovalSchema).default([]),
  cursor: z.string(),
  hasMore: z.boolean().default(false)
})
export type ChatChanges = z.infer<typeof chatChangesSchema>

/** The payload of the `chat.assigned` event. */
export const chatAssignmentSchema = z.object({
  chatId: idSchema,
  assigneeId: idSchema.nullable(),
  revision: z.number()
})
export type ChatAssignment = z.infer<typeof chatAssignmentSchema>
