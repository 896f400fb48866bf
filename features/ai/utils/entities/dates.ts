import type { ParsedResult } from 'chrono-node'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { setHours } from 'date-fns/setHours'
import { startOfDay } from 'date-fns/startOfDay'

import { getDateParsers } from './date-parsers'
import { type EntityMatch, maskPattern } from './entity-match'

const DEFAULT_HOUR = 9
/** "Friday at 3" means 15:00: an hour before this one, given without am or pm, is in the afternoon. */
const OPENING_HOUR = 8
/** The exceptions to that rule: a 24-hour time such as 07:30, and a word for the morning. */
const MORNING_PATTERN = /\b0\d[:h]|morning|la mañana|\bmanhã|matin|morgens/i
/** chrono-node leaves a phrase such as " por la mañana" out of the result that it follows. */
const MORNING_PHRASE_LENGTH = 14
/** A date without a year that would be further ahead than this refers to the recent past. */
const MAX_IMPLIED_DAY_COUNT = 300

/** Greetings, quantities and idioms that contain a date word. */
const NON_DATE_PHRASE_PATTERN = new RegExp(
  [
    String.raw`\b(?:are you|you doing|help|your time|not|good|(?:that'?s|that is|be) (?:all|it)(?: i need(?:ed)?)?)(?: for)? today`,
    String.raw`\b24/7|(?<!on )\b10/10(?!/)|\b(?:1/[2348]|2/3|3/[48])(?= (?!at\b)[a-z])|\b(?:size |\d )\d\d?/\d\d?`,
    String.raw`\bfor \w+ (?:day|night|week)s?\b|\bexp\w*(?: date)?(?: is|:)? \d\d?/\d+|\bnext day|\bthe day after(?! tomorrow)`,
    String.raw`\b(?:happy|black|cyber) \w+day|\b(?:good|great|nice|lovely) weekend|\bguten morgen|\b(?:la|esta) mañana|\b(?:segunda|quarta|quinta|sexta) (?:via|vez|opção)`
  ].join('|'),
  'gi'
)
/** Results that name no day: "now", durations, and words such as "sat" and "sun" that also abbreviate a weekday. */
const NON_DATE_RESULT_PATTERN = new RegExp(
  [
    String.raw`^(?:now|ahora|agora|maintenant|jetzt|(?:this )?(?!fri|thu|tue|hoy)[a-z]{2,3})\W*$`,
    String.raw`\b(?:sec(?:ond)?s?|min(?:ut[eo])?[sn]?|hours?|hrs?|stunden?)$|^(?:en|dans) .*(?:horas?|heures?)$`,
    String.raw`^(?!in |within |next )(?:(?!of |day ).)*\b(?:days?|weeks?|months?|years?)$`
  ].join('|'),
  'i'
)
const PAST_CLAUSE_PATTERN =
  /\b(?:ordered|bought|purchased|placed|paid|received|arrived|came|sent|called|got|was(?: (?:supposed|meant|due) to)?|were|since)\b(?:(?!\b(?:and|but|for|by|until|will|would|to)\b)[^\n.,;!?])*$/i
const FUTURE_WORD_PATTERN = /tomorrow|next|^in /i

function isUpcomingDay({ start, text, index }: ParsedResult, message: string, sentAt: Date): boolean {
  if (!start.isCertain('day') && !start.isCertain('weekday')) return false
  if (NON_DATE_RESULT_PATTERN.test(text)) return false
  if (PAST_CLAUSE_PATTERN.test(message.slice(0, index)) && !FUTURE_WORD_PATTERN.test(text)) return false
  const dayCount = differenceInCalendarDays(start.date(), sentAt)
  return dayCount >= 0 && (start.isCertain('year') || dayCount <= MAX_IMPLIED_DAY_COUNT)
}

function resolveDate({ start: components, index, text }: ParsedResult, message: string): Date {
  const date = components.date()
  if (!components.isCertain('hour')) return setHours(startOfDay(date), DEFAULT_HOUR)
  const hour = date.getHours()
  const isMorning = MORNING_PATTERN.test(message.slice(index, index + text.length + MORNING_PHRASE_LENGTH))
  const isAfternoon = !isMorning && !components.isCertain('meridiem') && hour > 0 && hour < OPENING_HOUR
  return isAfternoon ? setHours(date, hour + 12) : date
}

function createDateMatch(result: ParsedResult, message: string): EntityMatch {
  const text = result.text.replace(/^[ ,(]*(?:on |am )?|[ ,.)]+$/gi, '')
  return {
    index: result.index + result.text.indexOf(text),
    entity: { type: 'date', text, date: resolveDate(result, message) }
  }
}

/** Returns the dates in `message` that fall on or after the day of `sentAt`, in the device's time zone. */
export function findDates(message: string, sentAt: Date, language: string | null): EntityMatch[] {
  const text = maskPattern(message, NON_DATE_PHRASE_PATTERN)
  for (const parser of getDateParsers(language)) {
    // With the time of `sentAt` as the reference, `forwardDate` would move today's date to next year.
    const results = parser
      .parse(text, startOfDay(sentAt), { forwardDate: true })
      .filter((result) => isUpcomingDay(result, text, sentAt))
    if (results.length > 0) return results.map((result) => createDateMatch(result, message))
  }
  return []
}
