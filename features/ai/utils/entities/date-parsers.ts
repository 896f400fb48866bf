import type { Chrono, Parser } from 'chrono-node'
import { casual as german } from 'chrono-node/de'
import { casual as monthFirstEnglish, GB as dayFirstEnglish } from 'chrono-node/en'
import { casual as spanish } from 'chrono-node/es'
import { casual as french } from 'chrono-node/fr'
import { casual as portuguese } from 'chrono-node/pt'
import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'

import { getBaseLanguage } from '@/lib/text/language-tag'

function getDateComponents(date: Date): { year: number; month: number; day: number } {
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() }
}

/** "on the 14th" and "the 3rd of next month", which chrono-node skips because they name no month. */
const dayOfMonthParser: Parser = {
  pattern: () =>
    /\b(?<!\b(?:my|his|her|our|their) )(?:the )?(\d\d?)(?:st|nd|rd|th)(?: of (this|next) month|(?= ?(?:$|[\n.,!?]|(?:at|and|or|to|till|until|for|from|in|if|is|works|would|please|pls)\b)))/i,
  extract: ({ refDate }, [, dayText, monthText]) => {
    const day = Number(dayText)
    const isNextMonth = monthText ? monthText.toLowerCase() === 'next' : day < refDate.getDate()
    return { ...getDateComponents(addMonths(refDate, isNextMonth ? 1 : 0)), day }
  }
}

/** chrono-node reads only the "tomorrow" in these phrases. */
const dayAfterTomorrowParser: Parser = {
  pattern: () => /day after tomorrow|pasado ma[ñn]ana|depois de amanh[ãa]|apr[èe]s[- ]demain/i,
  extract: ({ refDate }) => getDateComponents(addDays(refDate, 2))
}

const misspelledTomorrowParser: Parser = {
  pattern: () => /\b(?:tomorow|tommorr?ow|tomoz|tomorr?o|2morr?ow?)\b/i,
  extract: ({ refDate }) => getDateComponents(addDays(refDate, 1))
}

function extendParser(base: Chrono): Chrono {
  const extended = base.clone()
  extended.parsers.push(dayOfMonthParser, dayAfterTomorrowParser, misspelledTomorrowParser)
  return extended
}

const DAY_FIRST_ENGLISH_PARSER = extendParser(dayFirstEnglish)
const PARSERS_BY_LANGUAGE = new Map([
  ['en', extendParser(monthFirstEnglish)],
  ['es', extendParser(spanish)],
  ['pt', extendParser(portuguese)],
  ['fr', extendParser(french)],
  ['de', extendParser(german)]
])

/** Returns the parsers to try, in order. Only `en` and `en-US` read 3/4 as 4 March. */
export function getDateParsers(language: string | null): Chrono[] {
  if (language === null) return [...PARSERS_BY_LANGUAGE.values()]
  if (/^en[-_](?!us)/i.test(language)) return [DAY_FIRST_ENGLISH_PARSER]
  return [PARSERS_BY_LANGUAGE.get(getBaseLanguage(language)) ?? DAY_FIRST_ENGLISH_PARSER]
}
