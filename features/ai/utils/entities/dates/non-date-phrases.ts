import { DAY_END_SOURCE, MONTH_SOURCE } from './vocabulary'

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

/** A length of stay, a vague delay, and a day that is relative to an unknown one. */
const UNANCHORED_SOURCES = [
  String.raw`\bfor (?:(?:a|one|1) (?:day|night|week)|\w+ (?:day|night|week)s)\b(?<!weeks?(?= on)|a week(?= from| to))`,
  String.raw`\bfor \w+ (?:minute|hour)s?\b(?! from)`,
  String.raw`\bin (?:(?:a few|several) \w+|a min(?:ute)?)\b`,
  String.raw`\bnext day`
]

/** The old date in "move my order from Monday to Friday", which chrono-node reads as a range. */
const RESCHEDULED_DATE_SOURCE = String.raw`\b(?<=\b(?:move|change|reschedule|switch|push|postpone)\w*(?: \S+){0,4} )(?:from(?: \S+){1,5}?|\w+day(?:'s \w+)?)(?= to )`

/** "I haven't heard from you in 2 weeks" and "the first time in a year" look back. */
const ELAPSED_TIME_SOURCE = String.raw`\b(?:in|en) \w+ (?:day|week|month|year|día|semana|mes|mese|año)s?\b(?<=(?:ha(?:ve|s)n'?t|first time|no he)(?: (?!so |but |pero )\S+){3,7})`

/** chrono-node reads the 30 of "May 3, 30 people" as a year. */
const QUANTITY_SOURCE = String.raw`\b\d\d(?= (?!works|suits|sounds)(?:people|[a-z]{3,}s)\b)(?<=(?:${MONTH_SOURCE} \d\d?\w{0,2}|\d\w{0,2} (?:of )?${MONTH_SOURCE}),? \d\d)`

const PRICE_SOURCE = String.raw`[$€£] ?\d+(?:[.,]\d+)*`

const OPENING_DAYS_SOURCE = String.raw`\b(?<!(?:this|next) )mon(?:day)? ?(?:-|to|through) ?(?:fri|sat|satur|sun)(?:day)?\b|\blunes a (?:viernes|s[aá]bado)|\bsegunda a (?:sexta|s[aá]bado)`

/** A choice among items, a position, and a birthday. */
const RANK_SOURCES = [
  String.raw`\b(?:take|like|prefer|choose|want) the (?:1st|2nd|3rd)${DAY_END_SOURCE}`,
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
    PRICE_SOURCE,
    OPENING_DAYS_SOURCE,
    ...RANK_SOURCES,
    ...IDIOM_SOURCES
  ].join('|'),
  'gi'
)
