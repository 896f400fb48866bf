import { createNumberRule, ENGLISH_NUMBERS, ENGLISH_ORDINALS } from './number-words'
import type { RewriteRule } from './rewrite-text'
import { ENGLISH_MONTH_SOURCE, ENGLISH_WEEKDAYS, WEEKDAY_SOURCE } from './vocabulary'

function expandWeekday([abbreviation]: RegExpExecArray): string {
  return ENGLISH_WEEKDAYS.find((name) => name.startsWith(abbreviation.slice(0, 3).toLowerCase())) ?? abbreviation
}

const SPELLING_RULES: RewriteRule[] = [
  [/\b(?:tomorow|tommorr?ow|tomoz|tomorr?o|2morr?ow?|tmr|tmr?w)\b/gi, 'tomorrow'],
  [/\btonite\b|\bthis night\b/gi, 'tonight'],
  [/\bnxt\b/gi, 'next'],
  [/\bwk(?=s?\b)/gi, 'week'],
  [/\b(?:wensday|wendsday)\b/gi, 'wednesday'],
  [/\b(?:tues?|thu|thurs?|fri)\b/gi, expandWeekday],
  // The other abbreviations are also words, so they need a preposition or a day number.
  [/(?<=\b(?:this|next|coming|on|by|until|till) )(?:mon|weds?|sat|sun(?! \w))\b/gi, expandWeekday],
  [/\b(?:mon|wed|sat|sun)(?= \d\d?(?:$|[\n,!?]| at ))/gi, expandWeekday]
]

const NUMBER_RULES: RewriteRule[] = [
  [/(?<=st|nd|rd|th)(?<!last) day(?= of )/gi, ''],
  createNumberRule(ENGLISH_ORDINALS, { lookahead: ' of ', suffix: 'th' }),
  createNumberRule(ENGLISH_ORDINALS, {
    lookbehind: `(?:(?:on|by|until|before|day,?) the|${ENGLISH_MONTH_SOURCE}(?: the)?) `,
    suffix: 'th'
  }),
  createNumberRule(ENGLISH_NUMBERS, {
    lookbehind: `(?: at|day the|${ENGLISH_MONTH_SOURCE}) `,
    lookahead: '(?! thousand| hundred)'
  }),
  createNumberRule(ENGLISH_NUMBERS, { lookbehind: '(?<!ty[ -])', lookahead: ' (?:min|hour|day|week)' })
]

/** Tells the holiday in "for Christmas" from the adjective in "for Christmas wreaths". */
const NO_NOUN_LOOKAHEAD_SOURCE = String.raw`(?!'| (?!(?:at|and|or|if|please)\b)[a-z])`

/** The preposition tells a date from a greeting, such as "Happy Valentine's Day". */
const HOLIDAY_RULES = Object.entries({
  'January 1': "new year'?s day",
  'February 14': `valentine'?s(?: day|${NO_NOUN_LOOKAHEAD_SOURCE})`,
  'October 31': `halloween${NO_NOUN_LOOKAHEAD_SOURCE}`,
  'December 24': '(?:christmas|xmas) eve',
  'December 25': `(?:christmas|xmas)(?: day|${NO_NOUN_LOOKAHEAD_SOURCE})`,
  'December 26': 'boxing day',
  'December 31': "new year'?s eve"
}).map(([date, nameSource]): RewriteRule => [
  new RegExp(String.raw`(?<=\b(?:on|by|for|before|until|till) )${nameSource}\b`, 'gi'),
  date
])

const CALENDAR_DATE_RULES: RewriteRule[] = [
  [/(?<=\d(?:st|nd|rd|th)) of the month\b/gi, ''],
  [new RegExp(String.raw`\blast day (?:of|in) (?=\w+ month|${ENGLISH_MONTH_SOURCE}\b)`, 'gi'), 'end of '],
  // "June 18th or 19th" and "18 and 19 June" name the month once for two days.
  [
    new RegExp(
      String.raw`(?<=(${ENGLISH_MONTH_SOURCE}) \d\d?\w* (?:and|or) )(?:the )?(\d\d?(?:st|nd|rd|th))(?! of)`,
      'gi'
    ),
    ([, month, day]) => `${month} ${day}`
  ],
  [
    new RegExp(
      String.raw`(?<=\d|\d[a-z]{2}) (?=(?:and|or) (?:the )?\d\d?\w* (?:of )?(${ENGLISH_MONTH_SOURCE})\b)`,
      'gi'
    ),
    ([, month]) => ` ${month} `
  ],
  [new RegExp(String.raw`(?<=${ENGLISH_MONTH_SOURCE}) the (?=\d)`, 'gi'), ' '],
  // chrono-node reads "Friday - Jan 22" as a range, and the "-5" of "5/1-5/7" as a time.
  [new RegExp(String.raw`(?<=${WEEKDAY_SOURCE}) ?[-–] ?(?=${ENGLISH_MONTH_SOURCE}\b|\d)`, 'gi'), ' '],
  [/(?<=\d\/\d\d?)-(?=\d\d?\/\d)/g, ' - ']
]

const DELAY_RULES: RewriteRule[] = [
  [/\b(?:this|the) (?:up)?coming (?=weekend)/gi, 'this '],
  [/\ba fortnight\b/gi, '2 weeks'],
  [/\b(?:an|1) hour and a half\b/gi, '90 minutes'],
  [/(?<=\b(?:with)?in )the next (?=hour\b)/gi, '1 '],
  [/(?<=\b(?:with)?in )(?:the next|less than|under) (?=\d|an? )/gi, ''],
  [/\b(?:(?:of|in) )?(?:the )?week after next\b(?! \w+day)/gi, 'in 2 weeks'],
  [/\bweek (?=today|tomorrow)/gi, 'week from '],
  [new RegExp(String.raw`(?<=(?:a|\d) weeks? )(?:on|from|after) (?=${WEEKDAY_SOURCE})`, 'gi'), 'from this ']
]

const TIME_OF_DAY_RULES: RewriteRule[] = [
  [/\bthis (?=morning|afternoon|evening)/gi, 'today '],
  [/\b(?:eod|end of day|(?<=by (?:the )?)end of the day)\b(?! (?:on )?(?:to|\w+day))/gi, 'today'],
  // "Friday at midnight" is the end of Friday; chrono-node returns its start.
  [/\b(?:12 )?midnight\b/gi, '11:59 pm'],
  [/\b(?:at )?(?:around|about|by) (?=\d\d?(?::\d\d| ?[ap]m| ?(?:$|[\n.,!?])))/gi, 'at ']
]

export const ENGLISH_RULES: RewriteRule[] = [
  ...SPELLING_RULES,
  ...NUMBER_RULES,
  ...HOLIDAY_RULES,
  ...CALENDAR_DATE_RULES,
  ...DELAY_RULES,
  ...TIME_OF_DAY_RULES
]
