import type { ParsedResult } from 'chrono-node'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

import { getPrecedingText } from './surrounding-text'

/** Outside a future clause, a date without a year that is further ahead than this refers to the last month. */
const MAX_IMPLIED_DAY_COUNT = 334

/** Tells "in 3 days" and "a week from Friday" from a duration such as "3 days". */
const DELAY_PATTERN =
  /\b(?:in|within|en|dentro de|em|daqui|dans) (?!the)(?!.*\b(?:se[cg]|s\b))|(?:day|week|month|year)s? (?:from|after|before) \w|from now|next (?:week|hour)|end of/i
/** "now", an unqualified "weekend", and words such as "sat" and "ter" that also abbreviate a weekday. */
const NON_DATE_WORD_PATTERN =
  /^\W*(?:now|ahora|agora|maintenant|jetzt|(?:on )?week(?:day|end)|(?:this )?(?!fri|thu|tue|hoy)[a-z]{2,3})\W*$|last night/i

/** In "can it be sent on Monday" and "I need it delivered on Monday", the participle is not a past tense. */
const PASSIVE_PREFIX_SOURCE = '(?:\\b(?:be|get|getting)|(?:need|want|like|get|have) (?:it|them|(?:the|my) \\w+)) '
const PAST_VERB_SOURCE = [
  "ordered|bought|purchased|placed|paid|received|arrived|came|sent|called|since|(?<!(?:ve|has|'s) )got",
  'happened|died|lasted|visited|emailed|messaged|texted|rang|spoke|contacted|went|broke|saw|took|gave|told|wrote',
  'wilted|tried|(?:i|we|you|they) (?:delivered|shipped|collected|returned|(?:picked|dropped)(?: it| them)? (?:up|off))',
  'did (?:you|it|they) (?:ship|send|deliver|arrive|come|call)',
  '(?:was|were)(?! (?:just )?(?:wonder|hop|think|plann|look)ing)(?: (?:supposed|meant|due) to)?',
  'pedí|compré|pagué|recibí|llegó|hice|pedi|comprei|paguei|recebi|chegou|fiz'
].join('|')
const CLAUSE_END_SOURCE =
  'and|but|for|by|until|will|would|to|if|can|could|so|please|which|y|pero|para|hasta|e|mas|pra|até'
const PAST_CLAUSE_PATTERN = new RegExp(
  String.raw`\b(?<!${PASSIVE_PREFIX_SOURCE})(?:${PAST_VERB_SOURCE})(?![a-z])(?:(?! (?:${CLAUSE_END_SOURCE}) )[^\n.,;!?])*$`,
  'i'
)
const FUTURE_CLAUSE_PATTERN = /(?:\b(?:will|going to|book|voy a|vamos|vou|reservar?)|'ll|[aei]r(?:é|ei)) [^\n.!?]*$/i
const FUTURE_WORD_PATTERN = /tomorrow|next|^in |mañana|amanhã|próxim/i

export function isDuration(result: ParsedResult): boolean {
  return result.tags().has('result/relativeDate') && !DELAY_PATTERN.test(result.text)
}

export function hasDay(result: ParsedResult): boolean {
  const { start, text } = result
  if (result.tags().has('result/relativeDate')) return start.isCertain('year')
  return (start.isCertain('day') || start.isCertain('weekday')) && !NON_DATE_WORD_PATTERN.test(text)
}

export function isPast({ start, index, text, refDate }: ParsedResult, message: string): boolean {
  const precedingText = getPrecedingText(message, index)
  if (PAST_CLAUSE_PATTERN.test(precedingText) && !FUTURE_WORD_PATTERN.test(text)) return true
  const dayCount = differenceInCalendarDays(start.date(), refDate)
  if (dayCount < 0) return true
  // A weekday that does not fit the date is rejected as a partial phrase, so one that remains confirms the year.
  const isYearImplied = !start.isCertain('year') && !start.isCertain('weekday')
  return dayCount > MAX_IMPLIED_DAY_COUNT && isYearImplied && !FUTURE_CLAUSE_PATTERN.test(precedingText)
}
