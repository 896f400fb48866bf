// Pattern sources in English, Spanish and Portuguese.

/** Indexed by `Date.getDay`. */
export const ENGLISH_WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday']

export const ENGLISH_MONTH_SOURCE = String.raw`\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?`

export const WEEKDAY_SOURCE = `(?:${ENGLISH_WEEKDAYS.join('|')}|lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bado|domingo|segunda|ter[cç]a|quarta|quinta|sexta)`

export const DAY_PART_SOURCE = '(?:morning|afternoon|evening|night|(?:en la|de|à) (?:mañana|manhã|tarde|noche|noite))'

export const THIS_WEEK_SOURCE = '(?:this week|[dn]?es[ts]a semana)'

export const NEXT_WEEK_SOURCE =
  '(?:next week|(?:pr[oó]xima|siguiente) semana|semana (?:que (?:viene|entra|vem)|pr[oó]xima|entrante))'

export const THIS_MONTH_SOURCE = '(?:this month|d?es[ts]e m[eê]s)'

export const NEXT_MONTH_SOURCE =
  '(?:next month|(?:pr[oó]ximo|siguiente) m[eê]s|m[eê]s (?:que (?:viene|entra|vem)|pr[oó]ximo|entrante))'

/** The punctuation, prepositions and articles between two parts of one date. */
export const CONNECTOR_SOURCE = ',? ?(?:(?:of|on|in|the|del?|el|la|en|d[ao]|n[ao]) ){0,2}'
