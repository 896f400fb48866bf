import * as z from 'zod'

import { allowMissing, idSchema, timestampSchema } from '@/lib/schemas'

export const mediaSchema = z.object({
  id: idSchema,
  mime: z.string(),
  sizeBytes: z.number(),
  url: z.string(),
  createdAt: timestampSchema,
  fileName: allowMissing(z.string()),
  width: allowMissing(z.number()),
  height: allowMissing(z.number()),
  durationMs: allowMissing(z.number()),
  thumbnailUrl: allowMissing(z.string())
})
export type Media = z.infer<typeof mediaSchema>

/** A file on the device that has not been uploaded. */
export const localFileSchema = mediaSchema
  .pick({ mime: true, sizeBytes: true, width: true, height: true, durationMs: true })
  .extend({ uri: z.string(), fileName: z.string() })
export type LocalFile = z.infer<typeof localFileSchema>
