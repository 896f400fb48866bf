import * as z from 'zod'

import { localFileSchema, mediaSchema, type LocalFile } from '@/features/media/schemas/media.schema'
import { messageContentSchema, quotedMessageSchema } from '@/features/messages/schemas/message.schema'
import { FAILURE_REASONS } from '@/features/messages/utils/failure-reason'
import { renderedTemplateSchema } from '@/features/templates/schemas/template.schema'
import { contactSchema } from '@/features/contacts/schemas/contact.schema'
import { idSchema, timestampSchema } from '@/lib/schemas'

export const outboxEntrySchema = z.object({
  /** Sent as `clientMessageId` on every attempt, so the site stores the message once. */
  id: idSchema,
  chatId: idSchema,
  /** The send order within a chat. */
  sequence: z.number(),
  content: messageContentSchema,
  /** What the pending bubble shows beyond `content`. It is not sent. */
  preview: z.object({
    media: mediaSchema.nullish(),
    replyTo: quotedMessageSchema.nullish(),
    template: renderedTemplateSchema.nullish()
  }),
  /** Uploaded first, unless `content.mediaId` is already set. */
  attachment: localFileSchema.nullable(),
  /** The draft that this entry replaces, which a restart must not restore. */
  draftId: idSchema.nullable(),
  /** By the site's clock. A retry resets it. */
  queuedAt: timestampSchema,
  /** Null while the entry is pending. */
  failureReason: z.enum(FAILURE_REASONS).nullable().catch('unknown'),
  /** Shared by entries that failed together, which are also retried together. */
  failureGroupId: idSchema.optional()
})
export type OutboxEntry = z.infer<typeof outboxEntrySchema>

export interface OutgoingMessage {
  /** By default, a new one. */
  clientMessageId?: string
  content: OutboxEntry['content']
  attachment?: LocalFile | null
  preview?: OutboxEntry['preview']
}

export const DRAFT_KINDS = ['reply', 'note'] as const
export type DraftKind = (typeof DRAFT_KINDS)[number]

/** A chat's reply and note are separate drafts, so the text of a note can never be sent as a reply. */
export const draftSchema = z.object({
  id: idSchema,
  chatId: idSchema,
  kind: z.enum(DRAFT_KINDS),
  text: z.string(),
  replyTo: quotedMessageSchema.nullable().catch(null),
  /** The chat's `lastMessageAt` when the draft began. A teammate's later answer makes Send ask first. */
  lastSeenMessageAt: timestampSchema.nullable().catch(null)
})
export type Draft = z.infer<typeof draftSchema>
export type DraftContent = Pick<Draft, 'text' | 'replyTo' | 'lastSeenMessageAt'>

/** What was unsent when the user lost access to its chat. It is kept until they copy or discard it. */
export const unsentTextSchema = z.object({
  id: idSchema,
  contact: contactSchema.nullable(),
  /** Each attachment is represented by its file name. */
  text: z.string()
})
export type UnsentText = z.infer<typeof unsentTextSchema>
