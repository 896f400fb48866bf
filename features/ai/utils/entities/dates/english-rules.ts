import { ENGLISH_HOLIDAY_RULES } from './holidays'
import { createNumberRule, ENGLISH_NUMBERS, ENGLISH_ORDINALS } from './number-words'
import type { RewriteRule } from './rewrite-text'
import { DAY_END_SOURCE, ENGLISH_WEEKDAYS, MONTH_SOURCE, WEEKDAY_SOURCE } from './vocabulary'

function expandWeekday([abbreviation]: RegExpExecArray): string {
  return ENGLISH_WEEKDAYS.find((name) => name.startsWith(abbreviation.slice(0, 3).toLowerCase())) ?? abbreviation
}

const SPELLING_RULES: RewriteRule[] = [
  [/\b(?:tomorow|tommorr?ow|tomoz|tomorr?o|2morr?ow?|tmr|tmr?w)\b/gi, 'tomorrow'],
  [/\b(?:tonite|2nite|2night|this night)\b/gi, 'tonight'],
  [/\bweek-end\b/gi, 'weekend'],
  [/\bnxt\b/gi, 'next'],
  [/\bwk(?=s?\b)/gi, 'week'],
  [/\b(?:wensday|wendsday)\b/gi, 'wednesday'],
  [/\b(?:tues?|thu|thurs?|fri)\b/gi, expandWeekday],
  // The other abbreviations are also words, so they need a preposition or a day number.
  [/(?<=\b(?:this|next|coming|on|by|until|till) )(?:mon|weds?|sat|sun(?! \w))\b/gi, expandWeekday],
  [/\b(?:mon|wed|sat|sun)(?=,? (?:the )?\d\d?(?:st|nd|rd|th|$|[\n,!?]| at ))/gi, expandWeekday],
  [/(?<=^|\b(?:for|or|about) )(?:mon|wed|sat|sun)(?=$|[\n.,!?])/gi, expandWeekday]
]

const NUMBER_RULES: RewriteRule[] = [
  [/(?<=st|nd|rd|th)(?<!last) day(?= of )/gi, ''],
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
    lookahead: ` (?:min|hour|day|week|fortnight|${WEEKDAY_SOURCE}s|[ap]m\\b|o'?clock)`
  })
]

const CALENDAR_DATE_RULES: RewriteRule[] = [
  [/(?<=\d(?:st|nd|rd|th)) of the month\b/gi, ''],
  [/\beom\b/gi, 'end of this month'],
  [/(?<=\bend of )(?:the )?(?=year\b)/gi, 'this '],
  [new RegExp(String.raw`\blast day (?:of|in) (?=\w+ month|${MONTH_SOURCE}\b)`, 'gi'), 'end of '],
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
  // Without "on", "21.02" is a price and "2-21" is a range. "On 5.30" is a time.
  [new RegExp(String.raw`(?<=\bon \d\d?)[.-](?=(?!15|30)\d\d${DAY_END_SOURCE})`, 'gi'), '/']
]

const DELAY_RULES: RewriteRule[] = [
  [/\b(?:this|the) (?:up)?coming (?=weekend)/gi, 'this '],
  [/\b(?:an?|(\d)) fortnights?\b/gi, ([, count = '1']) => `${2 * Number(count)} weeks`],
  [/\ba quarter (?:of an )?hour\b/gi, '15 minutes'],
  [/(?<=(?:hour|day|week|month|year)s? )hence\b/gi, 'from now'],
  // Without a request, "after 2 days" counts from another event: "they wilt after 2 days".
  [
    /(?<=\b(?:call|ring|text|message|contact|remind) (?:me|us)(?: back| again)? )after (?=(?:\d+|an?) (?:min|hour|day|week|month))/gi,
    'in '
  ],
  [/\b(?:an|1) hour and a half\b/gi, '90 minutes'],
  [/\b(?:(?:in|within|over|during) the (?:next|coming)|within the) (?=hour\b)/gi, 'in 1 '],
  [/\b(?:in|within|over|during) the (?:next|coming) (?=\d)/gi, 'in '],
  [/(?<=\b(?:with)?in )(?:less than|under) (?=\d|an? )/gi, ''],
  [/\b(?:(?:of|in) )?(?:the )?week after next\b(?! \w+day)/gi, 'in 2 weeks']
]

/** Offsets from a named day: "the night before Friday", "2 Fridays from now", "Friday week". */
const OFFSET_RULES: RewriteRule[] = [
  [/(?:^|\bthe )(?:day|night)(?= (?:before|after) (?!tomorrow))/gi, '1 day'],
  [/\b(\d \w+days) from (?:now|today)\b/gi, ([, weekdays]) => `in ${weekdays}`],
  [/\b(\d) (\w+day)s (?=before|after)/gi, ([, count, weekday]) => `${count}th ${weekday} `],
  [new RegExp(`(today|tomorrow|${WEEKDAY_SOURCE}) week${DAY_END_SOURCE}`, 'gi'), ([, day]) => `1 week from ${day}`],
  [new RegExp(`(${WEEKDAY_SOURCE}) next(?! to )${DAY_END_SOURCE}`, 'gi'), ([, weekday]) => `next ${weekday}`],
  [/\bweek (?=today|tomorrow)/gi, 'week from '],
  [new RegExp(String.raw`(?<=(?:a|\d) weeks? )(?:on|from|after) (?=${WEEKDAY_SOURCE})`, 'gi'), 'from this ']
]

const ALTERNATIVE_SOURCE = `${WEEKDAY_SOURCE} (?:or|and) (?:on )?${WEEKDAY_SOURCE}`

/** "Tuesday or Thursday next week" names the week once for two days. */
const SHARED_WEEK_RULES: RewriteRule[] = [
  [new RegExp(String.raw`\b(?<=next week,? (?:on )?${ALTERNATIVE_SOURCE})`, 'gi'), ' next week'],
  [new RegExp(String.raw`\b(?=${ALTERNATIVE_SOURCE} (?:of )?next week)`, 'gi'), 'next week ']
]

/** The optional hour of "12 noon", but not the day of "Feb 12 noon". */
const TWELVE_SOURCE = String.raw`\b(?:12(?<!(?:${MONTH_SOURCE} |/)12)(?::00)? ?)?`

const TIME_OF_DAY_RULES: RewriteRule[] = [
  [/\bthis (?:early |late )?(?=morning|afternoon|evening|noon)/gi, 'today '],
  [/\b(?:the )?rest of the day\b(?! (?:on )?(?:to|\w+day))/gi, 'today'],
  [/\b(?:eod|end of day|(?<=(?:by|before|until|till) (?:the )?)end of the day)\b(?! (?:on )?(?:to|\w+day))/gi, 'today'],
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
  ...CALENDAR_DATE_RULES,
  ...DELAY_RULES,
  ...OFFSET_RULES,
  ...SHARED_WEEK_RULES,
  ...TIME_OF_DAY_RULES
]
