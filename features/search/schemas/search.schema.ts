import * as z from 'zod'

import { chatSchema } from '@/features/chats/schemas/chat.schema'
import { contactSchema } from '@/features/contacts/schemas/contact.schema'
import { messageSchema } from '@/features/messages/schemas/message.schema'
import { createPageSchema, numberSchema } from '@/lib/schemas'

export const SEARCH_KINDS = ['chats', 'messages', 'contacts'] as const
export type SearchKind = (typeof SEARCH_KINDS)[number]

/** A matching message with the contact of its chat. */
const messageResultSchema = messageSchema.extend({ contact: contactSchema })
export type MessageResult = z.infer<typeof messageResultSchema>

/** The response of `GET /search`. With a `kind`, the other two groups are empty. */
export const searchResultsSchema = z.object({
  chats: createPageSchema(chatSchema).extend({ totalCount: numberSchema }),
  messages: createPageSchema(messageResultSchema).extend({ totalCount: numberSchema }),
  contacts: createPageSchema(contactSchema).extend({ totalCount: numberSchema })
})
export type SearchResults = z.infer<typeof searchResultsSchema>
