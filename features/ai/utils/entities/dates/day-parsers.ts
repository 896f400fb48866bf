import type { Parser } from 'chrono-node'
import { addBusinessDays } from 'date-fns/addBusinessDays'
import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { endOfMonth } from 'date-fns/endOfMonth'
import { setDate } from 'date-fns/setDate'

import { getDateComponents, parseRelativeMonth } from './date-components'
import { getPrecedingText } from './surrounding-text'
import {
  BUSINESS_DAY_SOURCE,
  CONNECTOR_SOURCE,
  DAY_END_SOURCE,
  findWordIndex,
  RELATIVE_MONTH_SOURCE,
  WEEKDAY_SOURCE,
  WEEKDAY_SOURCES
} from './vocabulary'

/** The number is the start of a time or of a longer date. */
const NUMBER_CONTINUATION_SOURCE = String.raw`\w|[:/.-]\d| (?:[ap]\.?m|h|hs|horas?|del?|of|pe(?:rson|sso)as)\b`
const WEEKDAY_LOOKBEHIND_SOURCE = `(?<=${WEEKDAY_SOURCE},? )`
const PRECEDING_WEEKDAY_PATTERN = new RegExp(`(${WEEKDAY_SOURCE}),? $`, 'i')

/**
 * Returns the month of the next `day`. If `precedingText` ends with a weekday that only fits the month after that, as
 * in "Saturday the 13th", it returns that month.
 */
function findMonthOfDay(day: number, precedingText: string, refDate: Date): Date {
  const month = addMonths(refDate, day < refDate.getDate() ? 1 : 0)
  const weekday = findWordIndex(WEEKDAY_SOURCES, PRECEDING_WEEKDAY_PATTERN.exec(precedingText)?.[1] ?? '')
  return [month, addMonths(month, 1)].find((candidate) => setDate(candidate, day).getDay() === weekday) ?? month
}

/**
 * Parses a day that names no month, which chrono-node skips. A match of `ambiguousSource` counts only before
 * `DAY_END_SOURCE`. Neither source has a capturing group.
 */
function createDayOfMonthParser(definiteSource: string, ambiguousSource: string): Parser {
  const daySource = `(?:(?:${definiteSource})(?!${NUMBER_CONTINUATION_SOURCE})|(?:${ambiguousSource})${DAY_END_SOURCE})`
  const pattern = new RegExp(
    `(${definiteSource}|${ambiguousSource})${CONNECTOR_SOURCE}(${RELATIVE_MONTH_SOURCE})` +
      `|(?:(${RELATIVE_MONTH_SOURCE})${CONNECTOR_SOURCE})?(${daySource})`,
    'i'
  )
  return {
    pattern: () => pattern,
    extract: (context, match) => {
      const [, leadingDay, trailingMonth, leadingMonth, trailingDay = ''] = match
      const day = Number((leadingDay ?? trailingDay).replace(/\D/g, ''))
      const monthText = trailingMonth ?? leadingMonth
      const { refDate, text } = context
      if (monthText) return { ...getDateComponents(parseRelativeMonth(monthText, refDate)), day }
      const { year, month } = getDateComponents(findMonthOfDay(day, getPrecedingText(text, match.index ?? 0), refDate))
      return context.createParsingComponents({ day }).imply('month', month).imply('year', year)
    }
  }
}

export const englishDayParser = createDayOfMonthParser(
  String.raw`${WEEKDAY_LOOKBEHIND_SOURCE}(?:the )?\d\d?(?:st|nd|rd|th)`,
  [
    String.raw`\b(?<!\b(?:my|his|her|our|their|a|happy|came|corner of) )(?:the )?\d\d?(?:st|nd|rd|th)`,
    String.raw`${WEEKDAY_LOOKBEHIND_SOURCE}(?:the \d\d?|\d\d?(?! in the| at night))|(?<=\b(?:on|by) )the \d\d?`
  ].join('|')
)
export const spanishDayParser = createDayOfMonthParser(
  String.raw`(?:\b(?<!(?:buen|por|al) )(?:el )?d[ií]a |${WEEKDAY_LOOKBEHIND_SOURCE})\d\d?`,
  String.raw`\bel \d\d?|(?<=(?:las? [\d:]+|[ap]m) )del \d\d?`
)
export const portugueseDayParser = createDayOfMonthParser(
  String.raw`(?:\b(?<!(?:bom|por) )dia |${WEEKDAY_LOOKBEHIND_SOURCE})\d\d?`,
  String.raw`\bpara o \d\d?`
)

/** chrono-node reads only the "tomorrow" in these phrases. */
export const dayAfterTomorrowParser: Parser = {
  pattern: () =>
    /(?:the )?day after tomorrow|(?:pasado|(?:el d[ií]a )?despu[eé]s de) ma[ñn]ana|depois de amanh[ãa]|apr[èe]s[- ]demain/i,
  extract: ({ refDate }) => getDateComponents(addDays(refDate, 2))
}

const BUSINESS_DAY_PATTERN = new RegExp(
  String.raw`\b(?:(?:with)?in|en|dentro de|em(?: até)?|daqui a) (\d\d?) ${BUSINESS_DAY_SOURCE}\b` +
    '(?! (?:after|before|of|from|antes|despu[eé]s|depois|após|desde|a partir) )',
  'i'
)

/** Parses "within 3 business days", unless they count from another event. Public holidays are not skipped. */
export const businessDayParser: Parser = {
  pattern: () => BUSINESS_DAY_PATTERN,
  extract: ({ refDate }, [, count]) => getDateComponents(addBusinessDays(refDate, Number(count)))
}

const END_OF_MONTH_PATTERN = new RegExp(
  String.raw`\b(?:fin|fim|final|[uú]ltimo d[ií]a) (?:(?:del?|do) )?(${RELATIVE_MONTH_SOURCE}|m[eê]s(?! de))\b`,
  'i'
)

/** Parses "a fin de mes" and "no fim do mês que vem". chrono-node has this parser only in English. */
export const endOfMonthParser: Parser = {
  pattern: () => END_OF_MONTH_PATTERN,
  extract: ({ refDate }, [, monthText = '']) => getDateComponents(endOfMonth(parseRelativeMonth(monthText, refDate)))
}
