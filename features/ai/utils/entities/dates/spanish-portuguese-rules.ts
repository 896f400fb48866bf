import { PORTUGUESE_HOLIDAY_RULES, SPANISH_HOLIDAY_RULES } from './holidays'
import { createNumberRule, PORTUGUESE_NUMBERS, SPANISH_NUMBERS } from './number-words'
import { NUMERIC_DATE_RULES } from './numeric-dates'
import type { RewriteRule } from './rewrite-text'
import { WEEKDAY_SOURCE } from './vocabulary'

/** "1.º de julio", "sexta (29)" and "22/jan/2027", in Spanish and Portuguese. Unicode normalization turns "º" into "o". */
const DAY_FORMAT_RULES: RewriteRule[] = [
  [new RegExp(String.raw`(?<=(?:${WEEKDAY_SOURCE}|feira) )\((\d\d?)\)`, 'gi'), ([, day = '']) => day],
  [/(?<=\b\d\d?)\.?(?:e?ro|o|°)(?= )/gi, ''],
  [/\b(\d\d?)[/-]([a-zç]{3,})[/-](?=\d)/gi, ([, day, month]) => `${day} de ${month} de `]
]

function convertHalfHours([, hourCount = '1']: RegExpExecArray): string {
  return `${60 * Number(hourCount) + 30} minutos`
}

export const SPANISH_RULES: RewriteRule[] = [
  ...DAY_FORMAT_RULES,
  ...NUMERIC_DATE_RULES,
  ...SPANISH_HOLIDAY_RULES,
  createNumberRule(SPANISH_NUMBERS),
  [/\bprimero(?= de)|(?<=d[ií]a )primero/gi, '1'],
  [/\b(?:en )?(\d+ (?:d[ií]a|semana)s?) (?:a partir|despu[eé]s) de (?:hoy|ahora)/gi, ([, delay]) => `en ${delay}`],
  [/\beste pr[oó]ximo\b/gi, 'este'],
  [/\b(?:una |(\d) )?horas? y media\b/gi, convertHalfHours],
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
  ...NUMERIC_DATE_RULES,
  ...PORTUGUESE_HOLIDAY_RULES,
  createNumberRule(PORTUGUESE_NUMBERS),
  [/[- ]feira\b/gi, ''],
  [/(?<=(?:\bem|daqui a?|dentro de) )(\d) horas? e meia\b/gi, convertHalfHours],
  [/\bmeia hora\b/gi, '30 minutos'],
  [/\bao meio[- ]dia\b/gi, 'às 12:00'],
  [/\b(?:por volta das|l[aá] pelas|pelas|antes das|depois das|(?:para |at[eé] )?as) (?=\d)/gi, 'às '],
  [
    /(?<!(?:\bem|daqui a?|dentro de) )\b(\d\d?) ?h(?:r?s|(\d\d))?\b/gi,
    ([, hour, minute = '00']) => `${hour}:${minute}`
  ],
  [/(?<=\d)(?: horas)? da (?:manh[ãa]|madrugada)/gi, ' am'],
  [/(?<=\d)(?: horas)? da (?:tarde|noite)/gi, ' pm'],
  [/\b[dn]?es[ts]a (?=tarde|noite)/gi, 'hoje à '],
  [/\b[dn]?es[ts]a (?=manh[ãa])/gi, 'hoje de '],
  [new RegExp(`pr[oó]xima (?=${WEEKDAY_SOURCE})`, 'gi'), 'próximo '],
  [new RegExp(`(${WEEKDAY_SOURCE}) que vem`, 'gi'), ([, weekday]) => `próximo ${weekday}`]
]
