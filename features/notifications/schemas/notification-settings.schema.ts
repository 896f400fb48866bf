import { minutesInDay, minutesInHour } from 'date-fns/constants'
import * as z from 'zod'

import { PUSH_SCOPES } from '@/adapters/push.schema'

const minuteOfDaySchema = z.int().min(0).lt(minutesInDay)

/** `startMinute` and `endMinute` count from midnight in the phone's time zone. */
const quietHoursSchema = z.object({
  isEnabled: z.boolean(),
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema
})
export type QuietHours = z.infer<typeof quietHoursSchema>

/** One account's settings. They stay on the phone; only `scope` is sent to the site. */
export const notificationSettingsSchema = z.object({
  isEnabled: z.boolean(),
  scope: z.enum(PUSH_SCOPES),
  isTextHidden: z.boolean(),
  quietHours: quietHoursSchema
})
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  isEnabled: true,
  scope: 'all',
  isTextHidden: false,
  quietHours: { isEnabled: false, startMinute: 22 * minutesInHour, endMinute: 7 * minutesInHour }
}
