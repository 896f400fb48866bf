import * as z from 'zod'

import { localFileSchema, mediaSchema, type LocalFile } from '@/features/media/schemas/media.schema'
import { messageContentSchema, quotedMessageSchema } from '@/features/messages/schemas/message.schema'
import { FAILURE_REASONS } from '@/features/messages/utils/failure-reason'
import { renderedTemplateSchema } from '@/features/templates/schemas/template.schema'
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
  /** The draft that this entry came from. A restart removes the entry's content from that draft. */
  draftId: idSchema.nullable(),
  /** By the site's clock. A retry resets it. */
  queuedAt: timestampSchema,
  /** Null while the entry is pending. */
  failureReason: z.enum(FAILURE_REASONS).nullable().catch('unknown'),
  /** The numeric code of the response that failed the entry. */
  errorCode: z.number().optional(),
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
