import type { RewriteRule } from './rewrite-text'
import { DAY_END_SOURCE } from './vocabulary'

/**
 * Returns rules that replace a holiday with its date. A preceding preposition tells it from a greeting ("Happy
 * Valentine's Day"), and "Day", "Eve", a year or `DAY_END_SOURCE` tells it from an adjective ("for Christmas wreaths").
 */
function createHolidayRules(prepositionSource: string, nameSourcesByDate: Record<string, string>): RewriteRule[] {
  return Object.entries(nameSourcesByDate).map(([date, nameSource]) => [
    new RegExp(
      String.raw`(?<=\b(?:${prepositionSource}) )(?:${nameSource})(?:(?<= day| eve)\b|(?= 20\d\d)|${DAY_END_SOURCE})`,
      'gi'
    ),
    date
  ])
}

export const ENGLISH_HOLIDAY_RULES = createHolidayRules('on|by|for|before|after|from|until|till|this', {
  'January 1': "new year'?s day|(?<=(?:on|before|after) )new year(?:'?s)?",
  'February 14': "valentine'?s(?: day)?",
  'March 17': String.raw`(?:st\.?|saint) patrick'?s day`,
  'October 31': 'halloween',
  'December 24': '(?:christmas|xmas) eve',
  'December 25': '(?:christmas|xmas)(?: day)?',
  'December 26': 'boxing day',
  'December 31': "new year'?s eve"
})

export const SPANISH_HOLIDAY_RULES = createHolidayRules('para|en|hasta|antes de|el día de', {
  '14 de febrero': 'san valent[ií]n',
  '24 de diciembre': 'nochebuena',
  '25 de diciembre': 'navidad',
  '31 de diciembre': 'nochevieja'
})

export const PORTUGUESE_HOLIDAY_RULES = createHolidayRules('para [oa]|pro|n[oa]|até [oa]|antes do|no dia de', {
  '24 de dezembro': 'véspera d[eo] natal',
  '25 de dezembro': 'natal',
  '31 de dezembro': 'réveillon'
})
