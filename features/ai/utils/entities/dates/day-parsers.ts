import type { Parser } from 'chrono-node'
import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'

import { getDateComponents } from './date-components'
import { CONNECTOR_SOURCE, NEXT_MONTH_SOURCE, THIS_MONTH_SOURCE, WEEKDAY_SOURCE } from './vocabulary'

/** Any other word after a number makes it a quantity or a rank: "el 20 por ciento", "the 3rd floor". */
const DAY_END_SOURCE = String.raw`(?= ?(?:$|[\n!?)|]|- \D|[.,](?!\d))| (?:at|and|or|but|instead|to|till|until|for|from|in|between|if|is|works|sounds|morning|afternoon|evening|would|please|pls|a las?|en la|por favor|para|pra|y|o|e|ou|às?|de manhã)(?![a-zà-ú]))`
/** The number is the start of a time or of a longer date. */
const NUMBER_CONTINUATION_SOURCE = String.raw`\w|[:/.-]\d| (?:[ap]\.?m|h|hs|horas?|del?|of|pe(?:rson|sso)as)\b`
const WEEKDAY_LOOKBEHIND_SOURCE = `(?<=${WEEKDAY_SOURCE},? )`

/**
 * Parses a day that names no month, which chrono-node skips. A match of `ambiguousSource` counts only before
 * `DAY_END_SOURCE`. Neither source has a capturing group.
 */
function createDayOfMonthParser(definiteSource: string, ambiguousSource: string): Parser {
  const monthSource = `${CONNECTOR_SOURCE}(?:(${THIS_MONTH_SOURCE})|(${NEXT_MONTH_SOURCE}))`
  const pattern = new RegExp(
    [
      `(?:${definiteSource}|${ambiguousSource})${monthSource}`,
      `(?:${definiteSource})(?!${NUMBER_CONTINUATION_SOURCE})`,
      `(?:${ambiguousSource})${DAY_END_SOURCE}`
    ].join('|'),
    'i'
  )
  return {
    pattern: () => pattern,
    extract: (context, [dayText, thisMonthText, nextMonthText]) => {
      const day = Number(dayText.replace(/\D/g, ''))
      const { refDate } = context
      if (thisMonthText) return { ...getDateComponents(refDate), day }
      if (nextMonthText) return { ...getDateComponents(addMonths(refDate, 1)), day }
      const { year, month } = getDateComponents(addMonths(refDate, day < refDate.getDate() ? 1 : 0))
      return context.createParsingComponents({ day }).imply('month', month).imply('year', year)
    }
  }
}

export const englishDayParser = createDayOfMonthParser(
  String.raw`${WEEKDAY_LOOKBEHIND_SOURCE}(?:the )?\d\d?(?:st|nd|rd|th)`,
  [
    String.raw`\b(?<!\b(?:my|his|her|our|their|a) )(?:the )?\d\d?(?:st|nd|rd|th)`,
    String.raw`${WEEKDAY_LOOKBEHIND_SOURCE}(?:the )?\d\d?|(?<=\b(?:on|by) )the \d\d?|(?<=\bon )\d\d?(?= at |, \d)`
  ].join('|')
)
export const spanishDayParser = createDayOfMonthParser(
  String.raw`(?:\b(?<!(?:buen|por|al) )(?:el )?d[ií]a |${WEEKDAY_LOOKBEHIND_SOURCE})\d\d?`,
  String.raw`\bel \d\d?`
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
