import { parseDate, type Parser } from 'chrono-node/en'
import { addDays } from 'date-fns/addDays'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { startOfMonth } from 'date-fns/startOfMonth'

import { getDateComponents } from './date-components'
import { ENGLISH_MONTH_SOURCE, ENGLISH_WEEKDAYS } from './vocabulary'

const WEEKDAY_GROUP_SOURCE = `(${ENGLISH_WEEKDAYS.join('|')})`
const COMING_WEEKDAY_PATTERN = new RegExp(
  String.raw`\b(?:(?:this|the|on) coming|(?:this )?upcoming) ${WEEKDAY_GROUP_SOURCE}\b`,
  'i'
)
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth']
const WEEKDAY_OF_MONTH_PATTERN = new RegExp(
  String.raw`\b(${ORDINALS.join('|')}|[1-5](?:st|nd|rd|th)|(?<!(?:to|nd)[ -])last) ${WEEKDAY_GROUP_SOURCE} (?:of|in) ` +
    String.raw`((?:this|next) month|${ENGLISH_MONTH_SOURCE}(?:,? \d{4})?)\b`,
  'i'
)

/** Returns the argument of `Array.at` for "second", "2nd" or "last". */
function parseOrdinalIndex(ordinal: string): number {
  if (ordinal === 'last') return -1
  return ORDINALS.includes(ordinal) ? ORDINALS.indexOf(ordinal) : parseInt(ordinal, 10) - 1
}

/** Parses "this coming Friday", which is never the day of the message. */
export const comingWeekdayParser: Parser = {
  pattern: () => COMING_WEEKDAY_PATTERN,
  extract: ({ refDate }, [, weekday = '']) => {
    const date = parseDate(weekday, addDays(refDate, 1), { forwardDate: true })
    return date && getDateComponents(date)
  }
}

/** Parses "the first Saturday in March" and "the last Friday of next month". */
export const weekdayOfMonthParser: Parser = {
  pattern: () => WEEKDAY_OF_MONTH_PATTERN,
  extract: ({ refDate }, [, ordinal = '', weekday = '', monthText]) => {
    // Without "in", chrono-node does not read "May" as a month.
    const month = parseDate(`in ${monthText}`, startOfMonth(refDate), { forwardDate: true })
    if (month === null) return null
    const date = eachDayOfInterval({ start: startOfMonth(month), end: endOfMonth(month) })
      .filter((day) => ENGLISH_WEEKDAYS[day.getDay()] === weekday.toLowerCase())
      .at(parseOrdinalIndex(ordinal.toLowerCase()))
    return date ? getDateComponents(date) : null
  }
}
