import type { Parser } from 'chrono-node'
import type { Day } from 'date-fns'
import { addMonths } from 'date-fns/addMonths'
import { addWeeks } from 'date-fns/addWeeks'
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { nextDay } from 'date-fns/nextDay'
import { startOfMonth } from 'date-fns/startOfMonth'

import { getDateComponents, parseRelativeMonth, parseYear } from './date-components'
import {
  CONNECTOR_SOURCE,
  DAY_PART_SOURCE,
  findWordIndex,
  MONTH_SOURCE,
  MONTH_SOURCES,
  ORDINAL_SOURCE,
  parseOrdinalIndex,
  RELATIVE_MONTH_SOURCE,
  WEEKDAY_SOURCE,
  WEEKDAY_SOURCES,
  YEAR_SOURCE
} from './vocabulary'

const COUNTED_WEEKDAY_PATTERN = new RegExp(
  String.raw`\b(?:(?:this|the|on) coming|(?:this )?upcoming|in (\d)(?= \w+s\b)) (${WEEKDAY_SOURCE})s?\b`,
  'i'
)
const WEEKDAY_AFTER_NEXT_PATTERN = new RegExp(
  String.raw`\b(${WEEKDAY_SOURCE}) after next\b(?! \w+day| week| month)`,
  'i'
)
const WEEKDAY_OF_MONTH_PATTERN = new RegExp(
  String.raw`(?:(${ORDINAL_SOURCE})|(?<!(?:to|nd|rd)[ -]|pen)(?:\blast|\bfinal|[uú]ltim[oa])) (${WEEKDAY_SOURCE})(?: ${DAY_PART_SOURCE})? ` +
    String.raw`(?:(?:(?:of |in )?this|of|in|del?|do) (?:(${MONTH_SOURCE})(?:${CONNECTOR_SOURCE}(${YEAR_SOURCE}))?|the month|m[eê]s(?! [aepqs]))` +
    String.raw`|(?:(?:of|in|del?|do) )?(${RELATIVE_MONTH_SOURCE}))\b`,
  'i'
)

/** Returns the `count`th day after `refDate` that has the weekday `name`. */
function countWeekdays(name: string, count: number, refDate: Date): Date {
  return addWeeks(nextDay(refDate, findWordIndex(WEEKDAY_SOURCES, name) as Day), count - 1)
}

/** Parses "in 2 Fridays" and "this coming Friday". The day of the message is not counted. */
export const countedWeekdayParser: Parser = {
  pattern: () => COUNTED_WEEKDAY_PATTERN,
  extract: ({ refDate }, [, count = '1', name = '']) => getDateComponents(countWeekdays(name, Number(count), refDate))
}

/** Parses "the Monday after next", unless this week's Monday is still to come, which makes "next" ambiguous. */
export const weekdayAfterNextParser: Parser = {
  pattern: () => WEEKDAY_AFTER_NEXT_PATTERN,
  extract: ({ refDate }, [, name = '']) => {
    const date = countWeekdays(name, 2, refDate)
    return differenceInCalendarISOWeeks(date, refDate) === 2 ? getDateComponents(date) : null
  }
}

/** Returns the months that a match of `WEEKDAY_OF_MONTH_PATTERN` can mean, earliest first. */
function getCandidateMonths([, , , name, yearText, relativeMonth]: RegExpMatchArray, refDate: Date): Date[] {
  if (relativeMonth) return [parseRelativeMonth(relativeMonth, refDate)]
  if (!name) return [refDate, addMonths(refDate, 1)]
  const years = yearText ? [parseYear(yearText, refDate)] : [refDate.getFullYear(), refDate.getFullYear() + 1]
  return years.map((year) => new Date(year, findWordIndex(MONTH_SOURCES, name)))
}

/** Parses "the first Saturday in March", "el último viernes del mes" and "primeira segunda do mês que vem". */
export const weekdayOfMonthParser: Parser = {
  pattern: () => WEEKDAY_OF_MONTH_PATTERN,
  extract: ({ refDate }, match) => {
    const [, ordinal, name = ''] = match
    const weekday = findWordIndex(WEEKDAY_SOURCES, name)
    const dates = getCandidateMonths(match, refDate).map((month) =>
      eachDayOfInterval({ start: startOfMonth(month), end: endOfMonth(month) })
        .filter((day) => day.getDay() === weekday)
        .at(ordinal ? parseOrdinalIndex(ordinal) : -1)
    )
    const date = dates.find((candidate) => candidate === undefined || candidate >= refDate)
    return date ? getDateComponents(date) : null
  }
}
