import {
  createNumberRule,
  ENGLISH_NUMBERS,
  ENGLISH_ORDINALS,
  PORTUGUESE_NUMBERS,
  SPANISH_NUMBERS
} from './number-words'
import type { RewriteRule } from './rewrite-text'
import { WEEKDAY_SOURCE } from './vocabulary'

// Each rule turns a phrase into a synonym that chrono-node parses whole.

const ENGLISH_MONTH_SOURCE = String.raw`\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?`

export const ENGLISH_RULES: RewriteRule[] = [
  [/ day(?= of )| of the month\b/gi, ''],
  createNumberRule(ENGLISH_ORDINALS, { lookahead: ' of ', suffix: 'th' }),
  createNumberRule(ENGLISH_ORDINALS, {
    lookbehind: `(?:(?:on|by|until|before|day,?) the|${ENGLISH_MONTH_SOURCE}(?: the)?) `,
    suffix: 'th'
  }),
  createNumberRule(ENGLISH_NUMBERS, {
    lookbehind: `(?: at|day the|${ENGLISH_MONTH_SOURCE}) `,
    lookahead: '(?! thousand)'
  }),
  createNumberRule(ENGLISH_NUMBERS, { lookbehind: '(?<!ty[ -])', lookahead: ' (?:min|hour|day|week)' }),
  [/(?<=\b(?:on|by|for) )christmas eve/gi, 'December 24'],
  [/(?<=\b(?:on|by|for) )christmas day/gi, 'December 25'],
  [/(?<=\b(?:on|by|for) )new year'?s eve/gi, 'December 31'],
  [/(?<=\b(?:on|by|for) )valentine'?s day/gi, 'February 14'],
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
  [/\bthis (?=morning|afternoon|evening)/gi, 'today '],
  [/\btonite\b|\bthis night\b/gi, 'tonight'],
  [/\b(?:eod|end of day|(?<=by (?:the )?)end of the day)\b(?! (?:on )?(?:to|\w+day))/gi, 'today'],
  [/\b(?:tomorow|tommorr?ow|tomoz|tomorr?o|2morr?ow?)\b/gi, 'tomorrow'],
  [/\ba fortnight\b/gi, '2 weeks'],
  [/\bweek (?=today|tomorrow)/gi, 'week from '],
  [new RegExp(`(?<=(?:a|\\d) weeks? )(?:on|from|after) (?=${WEEKDAY_SOURCE})`, 'gi'), 'from this '],
  [/\b(?:at )?(?:around|about|by) (?=\d\d?(?::\d\d| ?[ap]m| ?(?:$|[\n.,!?])))/gi, 'at '],
  [new RegExp(`(?<=${ENGLISH_MONTH_SOURCE}) the (?=\\d)`, 'gi'), ' ']
]

/** "1.º de julio", "sexta (29)" and "22/jan/2027", in Spanish and Portuguese. Unicode normalization turns "º" into "o". */
const DAY_FORMAT_RULES: RewriteRule[] = [
  [new RegExp(String.raw`(?<=(?:${WEEKDAY_SOURCE}|feira) )\((\d\d?)\)`, 'gi'), ([, day = '']) => day],
  [/(?<=\b\d\d?)\.?(?:e?ro|o|°)(?= )/gi, ''],
  [/\b(\d\d?)[/-]([a-zç]{3,})[/-](?=\d)/gi, ([, day, month]) => `${day} de ${month} de `]
]

export const SPANISH_RULES: RewriteRule[] = [
  ...DAY_FORMAT_RULES,
  createNumberRule(SPANISH_NUMBERS),
  [/\bprimero(?= de)|(?<=d[ií]a )primero/gi, '1'],
  [/\b(?:en )?(\d+ (?:d[ií]a|semana)s?) (?:a partir|despu[eé]s) de (?:hoy|ahora)/gi, ([, delay]) => `en ${delay}`],
  [/\beste pr[oó]ximo\b/gi, 'este'],
  [/\bmedia hora\b/gi, '30 minutos'],
  [/\b(?:sobre|como a|a eso de|para|hacia|antes de|despu[eé]s de) (?=las? \d)/gi, 'a '],
  [/(?<=\d) (?:de|por|en) la (?:ma[ñn]ana|madrugada)/gi, ' am'],
  [/(?<=las? [\d:]+) (?:de|por|en) la (?:tarde|noche)/gi, ' pm'],
  [/\bpor la (?=tarde|noche|ma[ñn]ana)/gi, 'en la '],
  [/\besta (?=ma[ñn]ana|tarde|noche)/gi, 'hoy en la '],
  [new RegExp(`(${WEEKDAY_SOURCE}) (?:que viene|pr[oó]ximo)`, 'gi'), ([, weekday]) => `próximo ${weekday}`]
]

export const PORTUGUESE_RULES: RewriteRule[] = [
  ...DAY_FORMAT_RULES,
  createNumberRule(PORTUGUESE_NUMBERS),
  [/[- ]feira\b/gi, ''],
  [/\bmeia hora\b/gi, '30 minutos'],
  [/\bao meio[- ]dia\b/gi, 'às 12:00'],
  [/\b(?:por volta das|l[aá] pelas|pelas|antes das|depois das|(?:para |at[eé] )?as) (?=\d)/gi, 'às '],
  [
    /(?<!(?:\bem|daqui a?|dentro de) )\b(\d\d?) ?h(?:r?s|(\d\d))?\b/gi,
    ([, hour, minute = '00']) => `${hour}:${minute}`
  ],
  [/(?<=\d)(?: horas)? da (?:manh[ãa]|madrugada)/gi, ' am'],
  [/(?<=\d)(?: horas)? da (?:tarde|noite)/gi, ' pm'],
  [/\bn?es[ts]a (?=tarde|noite)/gi, 'hoje à '],
  [new RegExp(`pr[oó]xima (?=${WEEKDAY_SOURCE})`, 'gi'), 'próximo '],
  [new RegExp(`(${WEEKDAY_SOURCE}) que vem`, 'gi'), ([, weekday]) => `próximo ${weekday}`]
]
