import type { Chrono, Parser } from 'chrono-node'
import { casual as german } from 'chrono-node/de'
import { casual as monthFirstEnglish, GB as dayFirstEnglish } from 'chrono-node/en'
import { casual as spanish } from 'chrono-node/es'
import { casual as french } from 'chrono-node/fr'
import { casual as portuguese } from 'chrono-node/pt'

import { getBaseLanguage } from '@/lib/text/language-tag'

import {
  businessDayParser,
  dayAfterTomorrowParser,
  endOfMonthParser,
  englishDayParser,
  portugueseDayParser,
  spanishDayParser
} from './day-parsers'
import { ENGLISH_RULES } from './english-rules'
import { portugueseDelayParsers, portugueseMonthParser } from './portuguese-parsers'
import {
  anchorRefiner,
  dayNumberRefiner,
  dayPartRefiner,
  overlapRefiner,
  quantityRefiner,
  rangeRefiner,
  weekRefiner,
  yearRefiner
} from './refiners'
import type { RewriteRule } from './rewrite-text'
import { PORTUGUESE_RULES, SPANISH_RULES } from './spanish-portuguese-rules'
import { countedWeekdayParser, weekdayAfterNextParser, weekdayOfMonthParser } from './weekday-parsers'

export interface DateLocale {
  chrono: Chrono
  rewriteRules: RewriteRule[]
}

/** The calling codes of North America and the Philippines, where 3/4 is 4 March. */
const MONTH_FIRST_PHONE_PATTERN = /^\+?(?:1|63)/
const DAY_FIRST_LANGUAGE_PATTERN = /^en[-_](?!us)/i

function createLocale(base: Chrono, rewriteRules: RewriteRule[] = [], parsers: Parser[] = []): DateLocale {
  const chrono = base.clone()
  chrono.parsers.unshift(businessDayParser, dayAfterTomorrowParser, weekdayOfMonthParser, ...parsers)
  // These run before chrono-node's refiners, which merge each date with its time.
  chrono.refiners.unshift(dayNumberRefiner, quantityRefiner, dayPartRefiner, weekRefiner, yearRefiner)
  // In "Friday at 3 next week", the week or year is adjacent only after that merge.
  chrono.refiners.push(weekRefiner, yearRefiner, anchorRefiner, rangeRefiner, overlapRefiner)
  return { chrono, rewriteRules }
}

const ENGLISH_PARSERS = [englishDayParser, countedWeekdayParser, weekdayAfterNextParser]
const MONTH_FIRST_ENGLISH = createLocale(monthFirstEnglish, ENGLISH_RULES, ENGLISH_PARSERS)
const DAY_FIRST_ENGLISH = createLocale(dayFirstEnglish, ENGLISH_RULES, ENGLISH_PARSERS)
const OTHER_LOCALES = new Map([
  ['es', createLocale(spanish, SPANISH_RULES, [spanishDayParser, endOfMonthParser])],
  [
    'pt',
    createLocale(portuguese, PORTUGUESE_RULES, [
      portugueseDayParser,
      endOfMonthParser,
      portugueseMonthParser,
      ...portugueseDelayParsers
    ])
  ],
  ['fr', createLocale(french)],
  ['de', createLocale(german)]
])

/** Returns the locales to try, in order, for a chat's `language` and the customer's `phone`. */
export function getDateLocales(language: string | null, phone: string | null): DateLocale[] {
  const isDayFirst =
    DAY_FIRST_LANGUAGE_PATTERN.test(language ?? '') || (phone !== null && !MONTH_FIRST_PHONE_PATTERN.test(phone))
  const english = isDayFirst ? DAY_FIRST_ENGLISH : MONTH_FIRST_ENGLISH
  if (language === null) return [english, ...OTHER_LOCALES.values()]
  const baseLanguage = getBaseLanguage(language)
  return [baseLanguage === 'en' ? english : (OTHER_LOCALES.get(baseLanguage) ?? DAY_FIRST_ENGLISH)]
}
