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
  String.raw`\bin (?:(?:a few|several) \w+|a min(?:ute)?)\b`,
  String.raw`\bnext day|\bthe day after(?! (?:to?m|2m))`
]

/** The old date in "move my order from Monday to Friday", which chrono-node reads as a range. */
const RESCHEDULED_DATE_SOURCE = String.raw`\b(?<=\b(?:move|change|reschedule|switch|push|postpone)\w*(?: \S+){0,4} )from(?: \S+){1,5}?(?= to )`

const IDIOM_SOURCES = [
  String.raw`\b(?:black|cyber) \w+day`,
  String.raw`\bmay (?:one|first)(?= (?!at )[a-z])`,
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
    ...IDIOM_SOURCES
  ].join('|'),
  'gi'
)
