import * as z from 'zod'

import {
  booleanSchema,
  createArraySchema,
  createNullableSchema,
  createPageSchema,
  idSchema,
  numberSchema,
  timestampSchema
} from '@/lib/schemas'

export const MAX_WAVEFORM_LEVEL = 100
export const MAX_WAVEFORM_LENGTH = 64

export const mediaSchema = z.object({
  id: idSchema,
  mime: z.string(),
  sizeBytes: numberSchema,
  url: z.string(),
  createdAt: timestampSchema,
  fileName: createNullableSchema(z.string()),
  width: createNullableSchema(numberSchema),
  height: createNullableSchema(numberSchema),
  durationMs: createNullableSchema(numberSchema),
  thumbnailUrl: createNullableSchema(z.string()),
  /** The loudness of an audio file at equal intervals, from 0 to `MAX_WAVEFORM_LEVEL`. */
  waveform: createArraySchema(numberSchema).nullish().catch(null),
  /** The chat that the file belongs to. The app sets it on the files of a message. */
  chatId: idSchema.nullish().catch(null)
})
export type Media = z.infer<typeof mediaSchema>

/** The `source` of `GET /media`: the team's shared files, or the files of chats. */
export const LIBRARY_SOURCES = ['library', 'chats'] as const
export type LibrarySource = (typeof LIBRARY_SOURCES)[number]

/** An item of `GET /media`. Only a chat's file has `chatId`, `messageId` and `contactName`. */
export const libraryItemSchema = mediaSchema.extend({
  chatId: createNullableSchema(idSchema),
  messageId: createNullableSchema(idSchema),
  contactName: createNullableSchema(z.string()),
  isProfilePhoto: booleanSchema.default(false)
})
export type LibraryItem = z.infer<typeof libraryItemSchema>

export const mediaPageSchema = createPageSchema(libraryItemSchema)

/** A file on the device that has not been uploaded. `uri` is a relative `FileStorage` path. */
export const localFileSchema = mediaSchema
  .pick({ mime: true, sizeBytes: true, width: true, height: true, durationMs: true, waveform: true })
  .extend({ uri: z.string(), fileName: z.string() })
export type LocalFile = z.infer<typeof localFileSchema>

/** Anything that can be displayed or sent: a file on the site or one on the device. */
export type MediaSource = Media | LocalFile

export function isLocalFile(source: MediaSource): source is LocalFile {
  return 'uri' in source
}

/** Identifies `source` within its account. */
export function getSourceKey(source: MediaSource): string {
  return isLocalFile(source) ? source.uri : source.id
}
