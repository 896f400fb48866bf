import * as z from 'zod'

import { mediaSchema } from '@/features/media/schemas/media.schema'
import { createArraySchema, createFallbackSchema, createLenientArraySchema, idSchema } from '@/lib/schemas'

export const MAX_SAVED_REPLY_FILE_COUNT = 10

/** The body of `POST /saved-replies`. `PATCH` takes any subset of it. */
export const savedReplyInputSchema = z.object({
  shortcut: z.string().min(1),
  text: z.string().min(1),
  /** Library files, in send order. Only for a site with the `saved_reply_media` capability. */
  mediaIds: z.array(idSchema).max(MAX_SAVED_REPLY_FILE_COUNT).optional()
})
export type SavedReplyInput = z.infer<typeof savedReplyInputSchema>

export const savedReplySchema = savedReplyInputSchema.extend({
  id: idSchema,
  mediaIds: createFallbackSchema(createArraySchema(idSchema), []),
  /** The records of `mediaIds`, without those of deleted files. */
  media: createFallbackSchema(createLenientArraySchema(mediaSchema, { shouldReportDrops: false }), [])
})
export type SavedReply = z.infer<typeof savedReplySchema>

export function hasDeletedFile({ mediaIds, media }: SavedReply): boolean {
  return media.length < mediaIds.length
}
