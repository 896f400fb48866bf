import * as z from 'zod'

import { messageSchema } from '@/features/messages/schemas/message.schema'
import { createLenientNullableSchema, createPageSchema, numberSchema } from '@/lib/schemas'

/** The `content` of `GET /chats/:id/messages`. */
export const CONTENT_KINDS = ['media', 'files', 'links'] as const
export type ContentKind = (typeof CONTENT_KINDS)[number]

/** Messages of one chat that match a query or a content kind, newest first. */
export const matchPageSchema = createPageSchema(messageSchema).extend({
  totalCount: createLenientNullableSchema(numberSchema)
})
export type MatchPage = z.infer<typeof matchPageSchema>

/** The part of the response of `GET /search?chatId` that the app reads. */
export const chatSearchResultsSchema = z.object({ messages: matchPageSchema })
