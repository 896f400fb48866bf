import { ENGLISH_HOLIDAY_RULES } from './holidays'
import { createNumberRule, ENGLISH_NUMBERS, ENGLISH_ORDINALS } from './number-words'
import { NUMERIC_DATE_RULES } from './numeric-dates'
import type { RewriteRule } from './rewrite-text'
import {
  BUSINESS_DAY_SOURCE,
  DAY_END_SOURCE,
  DAY_PART_SOURCE,
  ENGLISH_WEEKDAYS,
  findWordIndex,
  MONTH_SOURCE,
  WEEKDAY_SOURCE,
  WEEKDAY_SOURCES
} from './vocabulary'

function expandWeekday([abbreviation]: RegExpExecArray): string {
  return ENGLISH_WEEKDAYS.find((name) => name.startsWith(abbreviation.slice(0, 3).toLowerCase())) ?? abbreviation
}

const SPELLING_RULES: RewriteRule[] = [
  [/\b(?:tomorow|tommorr?ow|tomoz|tomorr?o|2morr?ow?|tmr|tmr?w)\b/gi, 'tomorrow'],
  [/\b(?:tonite|2nite|2night|this night)\b/gi, 'tonight'],
  [/\bweek-end\b/gi, 'weekend'],
  [/\bnxt\b/gi, 'next'],
  [/\bwk(?=s?\b)/gi, 'week'],
  [new RegExp(String.raw`\.(?<=${MONTH_SOURCE}\.)(?= \d\d?(?:st|nd|rd|th)?${DAY_END_SOURCE})`, 'gi'), ''],
  [/\b(?:wensday|wendsday)\b/gi, 'wednesday'],
  [/\b(?:tues?|thu|thurs?|fri)\b/gi, expandWeekday],
  // The other abbreviations are also words, so they need a preposition or a day number.
  [/(?<=\b(?:this|next|coming|on|by|until|till|week) )(?:mon|weds?|sat|sun(?! \w))\b/gi, expandWeekday],
  [/\b(?:mon|wed|sat|sun)(?=,? (?:the )?\d\d?(?:st|nd|rd|th|$|[\n,!?]| at ))/gi, expandWeekday],
  [/(?<=^|\b(?:for|or|about) )(?:mon|wed|sat|sun)(?=$|[\n.,!?])/gi, expandWeekday]
]

const COUNTED_UNIT_SOURCE = `min|hour|morning|night|day|week|fortnight|month|${BUSINESS_DAY_SOURCE}|${WEEKDAY_SOURCE}s`

const NUMBER_RULES: RewriteRule[] = [
  // These two rules turn "two thousand and thirty" and "twenty thirty" into 2030.
  createNumberRule(ENGLISH_NUMBERS, { lookbehind: String.raw`\b(?:two thousand(?: and)?|twenty(?= t\w+ty)) ` }),
  [/\b(?:two thousand(?: and)?|twenty) (?=[1-9]\d\b)/gi, '20'],
  [/(?<=st|nd|rd|th)(?<!last) day (?:of |in |(?=this month|next month))/gi, ' of '],
  [new RegExp(String.raw`(?<=\d(?:st|nd|rd|th)) in (?=${MONTH_SOURCE}\b)`, 'gi'), ' of '],
  createNumberRule(ENGLISH_ORDINALS, { lookahead: String.raw` of | (?!may )${MONTH_SOURCE}\b`, suffix: 'th' }),
  createNumberRule(ENGLISH_ORDINALS, {
    lookbehind: `(?:(?:on|by|until|before|day,?) the|${MONTH_SOURCE}(?: the)?) `,
    suffix: 'th'
  }),
  // "The first" to "the fifth" are more often a choice than a day.
  createNumberRule(ENGLISH_ORDINALS, { lookbehind: '\\bthe (?!first|second|third|fourth|fifth)', suffix: 'th' }),
  createNumberRule(ENGLISH_NUMBERS, {
    lookbehind: `(?:\\b(?:at|half|past|quarter to)|day (?:before|after)|day the|${MONTH_SOURCE}) `,
    lookahead: '(?! thousand| hundred)'
  }),
  createNumberRule(ENGLISH_NUMBERS, {
    lookbehind: '(?<!ty[ -])',
    lookahead: ` (?:${COUNTED_UNIT_SOURCE}|(?!may)${MONTH_SOURCE}${DAY_END_SOURCE}|[ap]m\\b|o'?clock)`
  })
]

const CALENDAR_DATE_RULES: RewriteRule[] = [
  [/(?<=\d(?:st|nd|rd|th)) of the month\b(?! after)/gi, ''],
  // At the end of a sentence, only a number above 12 is more often a day than a setting or an hour.
  [/\b(?<=\bon \d\d?)(?= at |, \d)|\b(?<=\bon (?:1[3-9]|[23]\d))(?=$|[\n?!]|\.(?!\d))/gi, 'th'],
  [/\beom\b/gi, 'end of this month'],
  [/(?<=\b1(?:st|th) of )(?=next year)/gi, 'January '],
  [new RegExp(String.raw`\blast day (?:of|in) (?=\w+ (?:month|year)|${MONTH_SOURCE}\b)`, 'gi'), 'end of '],
  [/(?<=\bend of )(?:the )?(?=year\b)/gi, 'this '],
  // "June 18th or 19th" and "18 and 19 June" name the month once for two days.
  [
    new RegExp(String.raw`(?<=(${MONTH_SOURCE}) \d\d?\w* (?:and|or) )(?:the )?(\d\d?(?:st|nd|rd|th))(?! of)`, 'gi'),
    ([, month, day]) => `${month} ${day}`
  ],
  [
    new RegExp(String.raw`(?<=\d|\d[a-z]{2}) (?=(?:and|or) (?:the )?\d\d?\w* (?:of )?(${MONTH_SOURCE})\b)`, 'gi'),
    ([, month]) => ` ${month} `
  ],
  [new RegExp(String.raw`(?<=${MONTH_SOURCE}) the (?=\d)`, 'gi'), ' '],
  // chrono-node reads "Friday - Jan 22" as a range, and the "-5" of "5/1-5/7" as a time.
  [new RegExp(String.raw`(?<=${WEEKDAY_SOURCE}) ?[-–] ?(?=${MONTH_SOURCE}\b|\d)`, 'gi'), ' '],
  [/(?<=\d\/\d\d?)-(?=\d\d?\/\d)/g, ' - '],
  [/(?<=\d) \/ (?=\d)/g, '/'],
  // Without "on", "2-21" is a range.
  [new RegExp(String.raw`-(?<=\bon \d\d?-)(?=\d\d${DAY_END_SOURCE})`, 'gi'), '/'],
  // chrono-node reads the 21 of "March 21" as a year in day-first English, and the 10 of "3 March 10.30" in both.
  [
    new RegExp(
      String.raw`\b(?<=${MONTH_SOURCE} \d\d)(?<!\d(?:st|nd|rd|th)? (?:of )?\w+ \d\d)(?![:./-]\d| ?[ap]m\b)`,
      'gi'
    ),
    'th'
  ],
  [
    new RegExp(
      String.raw` (?=\d\d(?:\.\d\d| in the | at night))(?<=(?:${MONTH_SOURCE} \d\w*|\d\w* (?:of )?${MONTH_SOURCE}),? )`,
      'gi'
    ),
    ' at '
  ]
]

const DURATION_SOURCE = String.raw`(?:\d+|an?) (?:min|minute|hour|day|week|month)s?\b`
/** Without these words, "after 2 days" and "2 days later" count from another event: "they wilt after 2 days". */
const CONTACT_SOURCE = String.raw`\b(?:(?:call|ring|text|message|contact|remind) (?:me|us)|(?:'ll|will) (?:call|ring|text|message)(?: you)?)(?: back| again)? `

const DELAY_RULES: RewriteRule[] = [
  [/\b(?:this|the) (?:up)?coming (?=weekend)/gi, 'this '],
  [/(?<=day (?:of|in) )the (?:up)?coming (?=week\b)/gi, 'next '],
  [/\b(?:an?|(\d)) fortnights?\b/gi, ([, count = '1']) => `${2 * Number(count)} weeks`],
  [/\b(?:a|(three)) quarters? (?:of an )?hour\b/gi, ([, three]) => (three ? '45 minutes' : '15 minutes')],
  [/\b(?:an?|(\d+)) (hour|year)s? and a half\b/gi, ([, count = '1', unit]) => `${count}.5 ${unit}s`],
  [/(?<=\d )(?:morning|night)s(?= from now| hence)/gi, 'days'],
  [/(?<=\d(?:st|nd|rd|th)?|first|second|third|fourth|last) weekend(?=s| of | in )/gi, ' saturday'],
  [/\b(?:this|(?:the )?same) (?:time|day) next (?=month|year)/gi, 'in 1 '],
  [new RegExp(`(?:by|on) the next (?=${BUSINESS_DAY_SOURCE}${DAY_END_SOURCE}(?! after))`, 'gi'), 'in 1 '],
  [new RegExp(String.raw`\b(\d+ ${BUSINESS_DAY_SOURCE}) from (?:now|today)`, 'gi'), ([, delay]) => `in ${delay}`],
  [/(?<=(?:hour|day|week|month|year)s? )hence\b/gi, 'from now'],
  [
    new RegExp(`(?<=${CONTACT_SOURCE})(?:after (${DURATION_SOURCE})|(${DURATION_SOURCE}) later)`, 'gi'),
    ([, afterDuration, laterDuration]) => `in ${afterDuration ?? laterDuration}`
  ],
  [/\b(?:(?:in|within|over|during) the (?:next|coming)|within the) (?=hour\b)/gi, 'in 1 '],
  [/\b(?:in|within|over|during) the (?:next|coming) (?=\d)/gi, 'in '],
  [/(?<=\b(?:with)?in )(?:less than|under) (?=\d|an? )/gi, ''],
  [/\b(?:(?:of|in) )?(?:the )?(week|month) after next\b(?! \w+day)/gi, ([, unit]) => `in 2 ${unit}s`]
]

/** Offsets from a named day: "the night before Friday", "2 Fridays from now", "Friday week". */
const OFFSET_RULES: RewriteRule[] = [
  [/(?:^|\bthe )(?:day|night)(?= (?:before|after) (?!tomorrow))/gi, '1 day'],
  [/\b(\d \w+days) from (?:now|today)\b/gi, ([, weekdays]) => `in ${weekdays}`],
  [/\b(\d) (\w+day)s (?=before|after)/gi, ([, count, weekday]) => `${count}th ${weekday} `],
  [new RegExp(`(today|tomorrow|${WEEKDAY_SOURCE}) week${DAY_END_SOURCE}`, 'gi'), ([, day]) => `1 week from ${day}`],
  [new RegExp(`(${WEEKDAY_SOURCE}) next(?! to )${DAY_END_SOURCE}`, 'gi'), ([, weekday]) => `next ${weekday}`],
  [/\bweek (?=today|tomorrow)/gi, 'week from '],
  [new RegExp(String.raw`(?<=(?:a|\d) weeks? )on (?=${WEEKDAY_SOURCE})`, 'gi'), 'from '],
  // Without "this", chrono-node counts from the nearest weekday, which may be past.
  [
    new RegExp(String.raw` (?=${WEEKDAY_SOURCE})(?<=(?:a|\d) (?:day|week|month)s? (?:from|after|before) )`, 'gi'),
    ' this '
  ]
]

const FIRST_CHOICE_SOURCE = String.raw`${WEEKDAY_SOURCE}(?: ${DAY_PART_SOURCE}| (?:at )?[\d:]+ ?(?:[ap]m)?)? (?:or|and) (?:on )?`
const ALTERNATIVE_SOURCE = FIRST_CHOICE_SOURCE + WEEKDAY_SOURCE

/** Both days of "next Tuesday or Thursday" are in one week. Those of "next Friday or Monday" may not be. */
function getRepeatedNext([, second = '', first = '']: RegExpExecArray): string {
  const getIsoWeekday = (name: string): number => findWordIndex(WEEKDAY_SOURCES, name) || 7
  return getIsoWeekday(second) > getIsoWeekday(first) ? 'next ' : ''
}

/** "Tuesday or Thursday next week" names the week once for two days. */
const SHARED_WEEK_RULES: RewriteRule[] = [
  [new RegExp(String.raw`\b(?=(${WEEKDAY_SOURCE}))(?<=next (?=(\w+))${FIRST_CHOICE_SOURCE})`, 'gi'), getRepeatedNext],
  [new RegExp(String.raw`\b(?<=next week,? (?:on )?${ALTERNATIVE_SOURCE})`, 'gi'), ' next week'],
  [new RegExp(String.raw`\b(?=${ALTERNATIVE_SOURCE} (?:of )?next week)`, 'gi'), 'next week ']
]

/** The optional hour of "12 noon", but not the day of "Feb 12 noon". */
const TWELVE_SOURCE = String.raw`\b(?:12(?<!(?:${MONTH_SOURCE} |/)12)(?::00)? ?)?`

const END_OF_DAY_SOURCE = String.raw`\b(?:eod|end of day|(?:the )?rest of the day|(?<=(?:by|before|until|till) (?:the )?)(?:end of the day|close of business|cob))\b`

const TIME_OF_DAY_RULES: RewriteRule[] = [
  [/\bthis (?:early |late )?(?=morning|afternoon|evening|noon)/gi, 'today '],
  [
    new RegExp(`(?<!(?:tomorrow|day),? (?:by )?(?:the )?)${END_OF_DAY_SOURCE}(?! (?:on )?(?:to|\\w+day))`, 'gi'),
    'today'
  ],
  [/\bhalf (?:past )?(\d\d?)\b(?! ?(?:h|day|week))/gi, ([, hour]) => `${hour}:30`],
  [/\b(?:a )?quarter (?:past|after) (\d\d?)\b/gi, ([, hour]) => `${hour}:15`],
  [/\b(?:a )?quarter to (\d\d?)\b/gi, ([, hour]) => `${Number(hour) - 1 || 12}:45`],
  [new RegExp(`${TWELVE_SOURCE}(?:noon|midday)\\b`, 'gi'), '12 pm'],
  [/(?<=(?:\bat|day) (?:1[01]|\d)(?::\d\d)?) in the evening/gi, ' pm'],
  // "Friday at midnight" is the end of Friday; chrono-node returns its start.
  [new RegExp(`${TWELVE_SOURCE}midnight\\b`, 'gi'), '11:59 pm'],
  [/\b(?:at )?(?:around|about|by) (?=\d\d?(?::\d\d| ?[ap]m| ?(?:$|[\n.,!?])))/gi, 'at '],
  // chrono-node reads "Friday until 5pm" as a range of days that ends today.
  [/(?<=day |th )(?:until|till) (?=\d\d?(?::\d\d| ?[ap]m))/gi, 'at ']
]

export const ENGLISH_RULES: RewriteRule[] = [
  ...SPELLING_RULES,
  ...NUMBER_RULES,
  ...ENGLISH_HOLIDAY_RULES,
  ...NUMERIC_DATE_RULES,
  ...CALENDAR_DATE_RULES,
  ...DELAY_RULES,
  ...OFFSET_RULES,
  ...SHARED_WEEK_RULES,
  ...TIME_OF_DAY_RULES
]
