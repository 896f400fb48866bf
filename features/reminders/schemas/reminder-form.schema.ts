import type { TFunction } from 'i18next'
import * as z from 'zod'

import { MAX_REMINDER_LENGTH, type ReminderInput } from './reminder.schema'

/** `savedDueAt` stays valid after it has passed, so the text of an overdue reminder can be edited on its own. */
export function createReminderFormSchema(
  t: TFunction<'reminders'>,
  savedDueAt?: string
): z.ZodType<ReminderInput, ReminderInput> {
  return z.object({
    text: z
      .string()
      .trim()
      .min(1, t('errors.textRequired'))
      .max(MAX_REMINDER_LENGTH, t('errors.textTooLong', { limit: MAX_REMINDER_LENGTH })),
    chatId: z.string().min(1, t('errors.chatRequired')),
    dueAt: z.string().refine((dueAt) => dueAt === savedDueAt || Date.parse(dueAt) > Date.now(), t('errors.timeInPast'))
  })
}
