import type { TFunction } from 'i18next'
import * as z from 'zod'

import type { MediaSource } from '@/features/media/schemas/media.schema'
import { countCharacters } from '@/lib/text/text-length'

import { MAX_SAVED_REPLY_FILE_COUNT } from './saved-reply.schema'

const MAX_SHORTCUT_LENGTH = 30

/** Each limit leaves room for the contact's name, within the 4,096 characters of a text or the 1,024 of a caption. */
const MAX_REPLY_LENGTH = 4000
const MAX_REPLY_LENGTH_WITH_FILES = 900

export interface SavedReplyFormValues {
  shortcut: string
  text: string
  files: MediaSource[]
}

export function getMaxReplyLength(files: MediaSource[]): number {
  return files.length > 0 ? MAX_REPLY_LENGTH_WITH_FILES : MAX_REPLY_LENGTH
}

/** Converts " /Opening hours" to "opening-hours", which can be typed after a slash. */
function normalizeShortcut(shortcut: string): string {
  return shortcut
    .replace(/^[\s/]+/, '')
    .trim()
    .replace(/\s+/g, '-')
    .toLowerCase()
}

export function createSavedReplyFormSchema(
  t: TFunction<'saved-replies'>
): z.ZodType<SavedReplyFormValues, SavedReplyFormValues> {
  return z
    .object({
      shortcut: z
        .string()
        .overwrite(normalizeShortcut)
        .min(1, t('errors.shortcutRequired'))
        .max(MAX_SHORTCUT_LENGTH, t('errors.tooLong', { maxLength: MAX_SHORTCUT_LENGTH })),
      text: z.string().trim().min(1, t('errors.textRequired')),
      files: z
        .array(z.custom<MediaSource>())
        .max(MAX_SAVED_REPLY_FILE_COUNT, t('errors.tooManyFiles', { limit: MAX_SAVED_REPLY_FILE_COUNT }))
    })
    .superRefine(({ text, files }, context) => {
      const maxLength = getMaxReplyLength(files)
      if (countCharacters(text) <= maxLength) return
      context.addIssue({ code: 'custom', path: ['text'], message: t('errors.tooLong', { maxLength }) })
    })
}
