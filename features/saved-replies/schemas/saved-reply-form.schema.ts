import type { TFunction } from 'i18next'
import * as z from 'zod'

import type { SavedReplyInput } from './saved-reply.schema'

const MAX_SHORTCUT_LENGTH = 30

/** Leaves room for the contact's name within the 4,096 characters of a message. */
export const MAX_SAVED_REPLY_LENGTH = 4000

/** Converts " /Opening hours" to "opening-hours", which can be typed after a slash. */
function normalizeShortcut(shortcut: string): string {
  return shortcut
    .replace(/^[\s/]+/, '')
    .trim()
    .replace(/\s+/g, '-')
    .toLowerCase()
}

export function createSavedReplyFormSchema(t: TFunction<'saved-replies'>): z.ZodType<SavedReplyInput, SavedReplyInput> {
  return z.object({
    shortcut: z
      .string()
      .overwrite(normalizeShortcut)
      .min(1, t('errors.shortcutRequired'))
      .max(MAX_SHORTCUT_LENGTH, t('errors.tooLong', { maxLength: MAX_SHORTCUT_LENGTH })),
    text: z
      .string()
      .trim()
      .min(1, t('errors.textRequired'))
      .max(MAX_SAVED_REPLY_LENGTH, t('errors.tooLong', { maxLength: MAX_SAVED_REPLY_LENGTH }))
  })
}
