import * as z from 'zod'

import { idSchema, timestampSchema } from '@/lib/schemas'

export const MAX_REMINDER_LENGTH = 500

/** Stored on the phone only. */
export const reminderSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  chatId: idSchema,
  /** The contact's name when the reminder was saved; shown when the chat is no longer cached. */
  chatName: z.string(),
  text: z.string(),
  dueAt: timestampSchema,
  done: z.boolean()
})
export type Reminder = z.infer<typeof reminderSchema>

export type ReminderInput = Pick<Reminder, 'chatId' | 'text' | 'dueAt'>
