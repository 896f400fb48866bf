// Pattern sources in English, Spanish and Portuguese.

/** Indexed by `Date.getDay`. */
export const ENGLISH_WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday']

/** Indexed by `Date.getDay`. */
export const WEEKDAY_SOURCES = [
  'sunday|domingo',
  'monday|lunes|segunda',
  'tuesday|martes|ter[cç]a',
  'wednesday|mi[eé]rcoles|quarta',
  'thursday|jueves|quinta',
  'friday|viernes|sexta',
  'saturday|s[aá]bado'
]

/** Indexed by `Date.getMonth`. */
export const MONTH_SOURCES = [
  'jan(?:uary|eiro)?|enero',
  'feb(?:ruary|rero)?|fevereiro',
  'mar(?:ch|[zcç]o)?',
  'apr(?:il)?|abril',
  'mayo?|maio',
  'jun(?:e|[ih]o)?',
  'jul(?:y|[ih]o)?',
  'aug(?:ust)?|agosto',
  'sep(?:t|tember|tiembre)?|setembro',
  'oct(?:ober|ubre)?|outubro',
  'nov(?:ember|iembre|embro)?',
  'dec(?:ember)?|diciembre|dezembro'
]

/** The first to the fifth occurrence of a weekday. */
const ORDINAL_SOURCES = [
  'first|primer|primeira',
  'second|segund[oa]',
  'third|tercer|terceir[oa]',
  'fourth|cuarto|quart[oa]',
  'fifth|quint[oa]'
]

export const WEEKDAY_SOURCE = `(?:${WEEKDAY_SOURCES.join('|')})`

export const MONTH_SOURCE = String.raw`\b(?:${MONTH_SOURCES.join('|')})`

/** The rewrite rules turn the "2º" of "el 2º sábado" into a bare digit. */
export const ORDINAL_SOURCE = String.raw`\b(?:${ORDINAL_SOURCES.join('|')}|[1-5](?:st|nd|rd|th|er|a)|(?<=\b(?:el|n?o) )[1-5])`

export const DAY_PART_SOURCE = '(?:morning|afternoon|evening|night|(?:en la|de|à) (?:mañana|manhã|tarde|noche|noite))'

export const BUSINESS_DAY_SOURCE =
  '(?:(?:business |working |work ?|week)days?|d[ií]as? (?:h[aá]bil(?:es)?|labora(?:bles?|les)|[uú]t(?:il|eis)))'

export const THIS_WEEK_SOURCE = '(?:this week|[dn]?es[ts]a semana)'

export const NEXT_WEEK_SOURCE =
  '(?:next week|(?:pr[oó]xima|siguiente) semana|semana (?:que (?:viene|entra|vem)|pr[oó]xima|entrante))'

const THIS_MONTH_SOURCE = '(?:this month|d?es[ts]e m[eê]s)'

export const NEXT_MONTH_SOURCE =
  '(?:next month|(?:pr[oó]ximo|siguiente) m[eê]s|m[eê]s (?:que (?:viene|entra|vem)|pr[oó]ximo|entrante))'

/** A month that is counted from the message: "this month", "el mes que viene", "in 2 months". */
export const RELATIVE_MONTH_SOURCE = String.raw`(?:${THIS_MONTH_SOURCE}|${NEXT_MONTH_SOURCE}|in \d\d? months?|\d\d? months? from now)`

export const NEXT_YEAR_SOURCE = '(?:next year|pr[oó]ximo a[ñn]o|a[ñn]o (?:que (?:viene|entra|vem)|pr[oó]ximo))'

export const YEAR_SOURCE = String.raw`(?:this year|d?es[ts]e a[ñn]o|${NEXT_YEAR_SOURCE}|(?:(?:year|a[ñn]o) )?(?:(?:19|20)\d\d|'\d\d))`

/** The punctuation, prepositions and articles between two parts of one date. */
export const CONNECTOR_SOURCE = ',? ?(?:(?:of|on|in|the|del?|el|la|en|d[ao]|n[ao]) ){0,2}'

const FOLLOWING_WORD_SOURCE = [
  'at|to|till|until|through|for|from|in|on|by|with|between|before|after|around|about',
  'and|or|but|if|as|so|because|when|then|instead|too|though|i|we|she|he|they',
  'is|works|sounds|suits|would|will|should|could|ok|okay|please|pls|thanks|thank|hopefully|ideally',
  String.raw`morning|afternoon|evening|early|late|all day|\d\d?(?::\d|(?:-\d\d?)? ?[ap]\.?m)`,
  'a las?|en la|por favor|para|pra|y|o|e|ou|às?|de manhã'
].join('|')

/** Any other word after a number makes it a quantity or a rank: "el 20 por ciento", "the 3rd floor". */
export const DAY_END_SOURCE = String.raw`(?= ?(?:$|[\n!?)|]|- \D|[.,](?!\d))| (?:${FOLLOWING_WORD_SOURCE})(?![a-zà-ú]))`

/** Returns the index of the first of `sources` that matches the whole of `word`, or -1. */
export function findWordIndex(sources: string[], word: string): number {
  return sources.findIndex((source) => new RegExp(`^(?:${source})$`, 'i').test(word))
}

/** Returns the zero-based index for `ordinal`, which matches `ORDINAL_SOURCE`. */
export function parseOrdinalIndex(ordinal: string): number {
  return /^\d/.test(ordinal) ? parseInt(ordinal, 10) - 1 : findWordIndex(ORDINAL_SOURCES, ordinal)
}
