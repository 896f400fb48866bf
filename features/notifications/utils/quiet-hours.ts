import { minutesInHour } from 'date-fns/constants'

import type { QuietHours } from '../schemas/notification-settings.schema'

export function getMinuteOfDay(date: Date): number {
  return date.getHours() * minutesInHour + date.getMinutes()
}

/** Returns a date whose local time is `minuteOfDay`, on a fixed day without a daylight-saving change. */
export function createTimeOfDay(minuteOfDay: number): Date {
  return new Date(2025, 0, 15, 0, minuteOfDay)
}

/** The start is inclusive and the end exclusive. A range may cross midnight; equal times cover the whole day. */
export function isWithinQuietHours({ isEnabled, startMinute, endMinute }: QuietHours, now: Date): boolean {
  if (!isEnabled) return false
  const minute = getMinuteOfDay(now)
  return startMinute < endMinute
    ? minute >= startMinute && minute < endMinute
    : minute >= startMinute || minute < endMinute
}
