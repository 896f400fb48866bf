import { DAY_END_SOURCE, DAY_PART_SOURCE, MONTH_SOURCE, RELATIVE_MONTH_SOURCE, WEEKDAY_SOURCE } from './vocabulary'

const GREETING_SOURCES = [
  String.raw`\b(?:are you|you doing|help|your time|not|good|(?:that'?s|that is|be) (?:all|it)(?: i need(?:ed)?)?)(?: for)? today`,
  String.raw`\bthank(?:s| you) for (?:today|this \w+)`,
  String.raw`\bhappy \w+day|\bguten morgen`
]

/** Opening hours, a score, a fraction, a size and a card's expiry date. */
const SLASHED_NUMBER_SOURCES = [
  String.raw`\b24/7`,
  String.raw`(?<!on )\b10/10(?!/)`,
  String.raw`\b(?:1/[2348]|2/3|3/[48])(?= (?!at\b)[a-z])`,
  String.raw`\b(?:size |\d )\d\d?/\d\d?`,
  String.raw`\bexp\w*(?: date)?(?: is|:)? \d\d?/\d+`
]

/** A length of stay, a vague delay ("a week and a half"), and a day that is relative to an unknown one. */
const UNANCHORED_SOURCES = [
  String.raw`\bfor (?:(?:a|one|1) (?:day|night|week)|\w+ (?:day|night|week)s)\b(?<!weeks?(?= on)|a week(?= from| to))`,
  String.raw`\bfor \w+ (?:minute|hour)s?\b(?! from)`,
  String.raw`\bin (?:(?:a few|several) \w+|a min(?:ute)?)\b`,
  String.raw`\b(?:\w+ (?:week|month)s? and a half|and a half (?:week|month)s)|\b\w+ (?:semana|m[eê]s|mese)s? (?:y medi[ao]|e mei[ao])`,
  String.raw`\bnext day`
]

/** The old date in "move my order from Monday to Friday", which chrono-node reads as a range. */
const RESCHEDULED_DATE_SOURCE = String.raw`\b(?<=\b(?:move|change|reschedule|switch|push|postpone)\w*(?: \S+){0,4} )(?:from(?: \S+){1,5}?|\w+day(?:'s \w+)?)(?= to )`

/** "I haven't heard from you in 2 weeks" and "the first time in a year" look back. */
const ELAPSED_TIME_SOURCE = String.raw`\b(?:in|en) \w+ (?:business |working )?(?:day|week|month|year|día|semana|mes|mese|año)s?\b(?<=(?:ha(?:ve|s)n'?t|first time|no he)(?: (?!so |but |pero )\S+){3,7})`

/** chrono-node reads the 30 of "May 3, 30 people" as a year. */
const QUANTITY_SOURCE = String.raw`\b\d\d(?= (?!works|suits|sounds)(?:people|[a-z]{3,}s)\b)(?<=(?:${MONTH_SOURCE} \d\d?\w{0,2}|\d\w{0,2} (?:of )?${MONTH_SOURCE}),? \d\d)`

const COUNT_SOURCE = String.raw`(?:(?:and|about|around|an?|half|couple|\w+(?= and a)) ){0,5}(?:\d[\d.]{0,5} ?|[a-z]+ )`
const TIME_UNIT_SOURCE = '(?:second|sec|minute|min|hour|hr|day|week|month|mon?|quarter|qtr|year|yr|[smhdwy])s?(?![a-z])'
/** The time that chrono-node takes for a list of durations ("1 day 2 days 3 days 4 days") is exponential in its length. */
const DURATION_LIST_SOURCE = String.raw`\b(?:${COUNT_SOURCE}${TIME_UNIT_SOURCE},? ?){4,}`

const PRICE_SOURCE = String.raw`[$€£] ?\d+(?:[.,]\d+)*`

const OPENING_DAYS_SOURCE = String.raw`\b(?<!(?:this|next) )mon(?:day)? ?(?:-|to|through) ?(?:fri|sat|satur|sun)(?:day)?\b|\blunes a (?:viernes|s[aá]bado)|\bsegunda a (?:sexta|s[aá]bado)`

const DAY_CUE_PREFIX_SOURCE = [
  String.raw`\b(?:on|by|(?<!go )for|until|till?|through|before|after|from|between|around|of|deliver|date)`,
  String.raw`(?:date|day|wedding|party|event) (?:is|to be)|(?:\d\w*|day|move it|reschedule) to|\d\d\w\w or`,
  String.raw`${MONTH_SOURCE}\.?|\b(?:mon|tues?|wed|thu|thurs?|fri|sat|sun)|day|month|${DAY_PART_SOURCE}`
].join('|')
const DAY_CUE_SUFFIX_SOURCE = [
  String.raw`(?:at|around|from|by) (?:\d|noon)|\d|works|suits|(?:in the )?${DAY_PART_SOURCE}|(?:- )?${WEEKDAY_SOURCE}`,
  `(?:of |in )?(?:${MONTH_SOURCE}|${RELATIVE_MONTH_SOURCE})`
].join('|')

/** "The 1st" to "the 3rd" are a choice among items, unless a cue for a day is beside them or their alternative. */
const CHOICE_SOURCE =
  String.raw`\b(?:1st|2nd|3rd)${DAY_END_SOURCE}` +
  String.raw`(?<!(?:${DAY_CUE_PREFIX_SOURCE}),? (?:the )?(?:\d\w+ (?:or|and) (?:the )?)?\d\w\w)` +
  String.raw`(?!(?: (?:or|and|to) (?:the )?\d\w+)?,? (?:${DAY_CUE_SUFFIX_SOURCE}))`

/** A position and a birthday. */
const RANK_SOURCES = [
  String.raw`\b\d(?:st|nd|rd|th) (?:on|in|from|to) the (?:left|right|top|bottom|photo|picture|list|page|menu)`,
  String.raw`(?<=(?<!\b(?:it|that|today|tomorrow))'s )\d\d(?:st|nd|rd|th)`
]

const IDIOM_SOURCES = [
  String.raw`\b(?:black|cyber) \w+day|(?<=\b(?:on|for|by|before|after|a) )good friday`,
  String.raw`\bthe sun\b|\b(?:i|we|he|she|they) sat\b`,
  // chrono-node merges the two dates of "Now, this Sunday".
  String.raw`\bnow(?=,)(?<!from now)`,
  String.raw`\bmay (?:one|first)(?= (?!at )[a-z])|\b(?:first|second|third) may (?:be|not|have)\b`,
  // "La mañana" is the morning; "mañana" alone is tomorrow.
  String.raw`\b(?<!(?:de|por|en) )la mañana|(?<!\b(?:\d+|las? \w+) )de la mañana`,
  String.raw`\bhoy en d[ií]a|\bhoje em dia`,
  // Portuguese weekdays are also ordinal numbers.
  String.raw`\b(?:segunda|quarta|quinta|sexta) (?:via|vez|opção|parcela|semana)`,
  String.raw`\b(?:a|uma) (?:segunda|quarta|quinta|sexta)(?= (?!feira|que|dia|pel|por|para|pra|pode|est)[a-z]{3})`
]

/** Phrases that contain a date word but name no day to be reminded of. */
export const NON_DATE_PHRASE_PATTERN = new RegExp(
  [
    ...GREETING_SOURCES,
    ...SLASHED_NUMBER_SOURCES,
    ...UNANCHORED_SOURCES,
    RESCHEDULED_DATE_SOURCE,
    ELAPSED_TIME_SOURCE,
    QUANTITY_SOURCE,
    DURATION_LIST_SOURCE,
    PRICE_SOURCE,
    OPENING_DAYS_SOURCE,
    CHOICE_SOURCE,
    ...RANK_SOURCES,
    ...IDIOM_SOURCES
  ].join('|'),
  'gi'
)
