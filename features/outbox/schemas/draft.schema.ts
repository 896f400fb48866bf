import * as z from 'zod'

import { contactSchema } from '@/features/contacts/schemas/contact.schema'
import { localFileSchema, mediaSchema } from '@/features/media/schemas/media.schema'
import { quotedMessageSchema } from '@/features/messages/schemas/message.schema'
import { idSchema, timestampSchema } from '@/lib/schemas'

export const DRAFT_KINDS = ['reply', 'note'] as const
export type DraftKind = (typeof DRAFT_KINDS)[number]

const draftContentSchema = z.object({
  text: z.string(),
  replyTo: quotedMessageSchema.nullable().catch(null),
  /** Picked files and library items, in send order. */
  attachments: z.array(z.union([localFileSchema, mediaSchema])).catch([]),
  /** A stopped recording. It is sent by itself, without `text` and `attachments`. */
  voiceNote: localFileSchema.nullable().catch(null),
  /** The chat's `lastMessageAt` when the draft began. A teammate's later answer makes Send ask first. */
  lastSeenMessageAt: timestampSchema.nullable().catch(null)
})
export type DraftContent = z.infer<typeof draftContentSchema>

/** A chat's reply and note are separate drafts, so the text of a note can never be sent as a reply. */
export const draftSchema = draftContentSchema.extend({ id: idSchema, chatId: idSchema, kind: z.enum(DRAFT_KINDS) })
export type Draft = z.infer<typeof draftSchema>

/** What was unsent when the user lost access to its chat. It is kept until they copy or discard it. */
export const unsentTextSchema = z.object({
  id: idSchema,
  contact: contactSchema.nullable(),
  /** The replies. Each attachment is represented by its file name. */
  text: z.string(),
  noteText: z.string().default('')
})
export type UnsentText = z.infer<typeof unsentTextSchema>
