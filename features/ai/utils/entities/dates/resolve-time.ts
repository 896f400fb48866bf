import type { Chrono, ParsedResult } from 'chrono-node'
import { addDays } from 'date-fns/addDays'
import { addMilliseconds } from 'date-fns/addMilliseconds'
import { isSameDay } from 'date-fns/isSameDay'
import { setHours } from 'date-fns/setHours'
import { startOfDay } from 'date-fns/startOfDay'

const DEFAULT_HOUR = 9
/** "Friday at 3" means 15:00: an hour before this one, given without am or pm, is in the afternoon. */
const OPENING_HOUR = 8
/** The exceptions to that rule: a 24-hour time such as 07:30, and a word for the morning. */
const MORNING_PATTERN = /\b0\d[:h]|morning|la mañana|\bmanhã|matin|morgens/i
/** chrono-node leaves a phrase such as " du matin" out of the result that it follows. */
const MORNING_PHRASE_LENGTH = 14
/** "Friday night at 1am" is on Saturday: a night lasts until this hour of the next day. */
const NIGHT_END_HOUR = 5
const NIGHT_PATTERN = /night|noche|noite/i
const EPOCH = new Date(0)

/** Returns the instant for a delay in hours or minutes, and null for any other result. */
export function resolveShortDelay(result: ParsedResult, chrono: Chrono, sentAt: Date): Date | null {
  if (!result.tags().has('result/relativeDateAndTime')) return null
  // chrono-node adds wall-clock time, which is wrong across a daylight saving change. No change follows the epoch.
  const delayMs = chrono.parseDate(result.text, EPOCH)?.getTime()
  return delayMs === undefined ? null : addMilliseconds(sentAt, delayMs)
}

export function resolveTimeOfDay({ start, index, text }: ParsedResult, message: string, sentAt: Date): Date {
  const date = start.date()
  if (!start.isCertain('hour')) return setHours(startOfDay(date), DEFAULT_HOUR)
  const hour = date.getHours()
  const isMorning = MORNING_PATTERN.test(message.slice(index, index + text.length + MORNING_PHRASE_LENGTH))
  const isAfternoon = !isMorning && !start.isCertain('meridiem') && hour > 0 && hour < OPENING_HOUR
  if (isAfternoon) return setHours(date, hour + 12)

  const isLaterToday = isSameDay(date, sentAt) && date > sentAt
  return hour < NIGHT_END_HOUR && NIGHT_PATTERN.test(text) && !isLaterToday ? addDays(date, 1) : date
}
