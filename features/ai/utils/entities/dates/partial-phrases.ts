import type { ParsedResult } from 'chrono-node'
import { isSameDay } from 'date-fns/isSameDay'

import { hasDay } from './result-filters'
import { getFollowingText, getPrecedingText } from './surrounding-text'
import { CONNECTOR_SOURCE, DAY_PART_SOURCE, NEXT_MONTH_SOURCE, NEXT_WEEK_SOURCE, WEEKDAY_SOURCE } from './vocabulary'

interface Context {
  prefixPattern: RegExp
  suffixPattern: RegExp
}

const UNIT_SOURCE = '(?:day|week|month|year|d[ií]a|semana|m[eê]s|mese|a[ñn]o)s?'
const UNPARSED_YEAR_PATTERN = new RegExp(
  String.raw`^(?:${CONNECTOR_SOURCE}(?:\w+ (?:thousand|hundred)|nineteen|twenty|(?:2 )?mil|(?:19|20)\d\d)\b|[,/-]\d\d)`,
  'i'
)
const WEEK_PART_PATTERN = /\b(?:early|mid|later?|(?:beginning|start|middle|end) of)[ -](?:the|this|next) week$/i
/** In "next Friday or Monday", the week of the second day is ambiguous. */
const NEXT_ALTERNATIVE_PATTERN = new RegExp(`next ${WEEKDAY_SOURCE} (?:or|and)${CONNECTOR_SOURCE}$`, 'i')
const ADJACENCY_PATTERN = new RegExp(`^[ (-]*${DAY_PART_SOURCE}?${CONNECTOR_SOURCE}$`, 'i')

function createContext(prefixSources: string[], suffixSources: string[]): Context {
  return {
    prefixPattern: new RegExp(`(?:${prefixSources.join('|')})(?: -)?${CONNECTOR_SOURCE}$`, 'i'),
    suffixPattern: new RegExp(String.raw`^${CONNECTOR_SOURCE}(?:${suffixSources.join('|')})\b`, 'i')
  }
}

/** Text beside any result that changes its day: "two days before", "last year" or "not". */
const DATE_CONTEXT = createContext(
  [
    `(?:${WEEKDAY_SOURCE}|weekend|night)s? (?:before|after)`,
    String.raw`\b${UNIT_SOURCE} (?:before|after|from|antes|despu[eé]s|depois|a partir|desde)`,
    String.raw`\b(?:last|previous|following|pasado)(?: ${UNIT_SOURCE})?|[uú]ltim[oa]|semana (?:pass?ada|anterior)`,
    String.raw`${NEXT_MONTH_SOURCE}|next year|\d{4}[/-]|\bago`,
    String.raw`\b(?:not|except|instead of|rather than|order (?:from|of|dated))`,
    String.raw`\b(?:every(?: other)?|each|cada)`
  ],
  [
    `(?:last|next|following|previous|pr[oó]ximo) ${UNIT_SOURCE}|${NEXT_MONTH_SOURCE}|a[ñn]o que`,
    `(?:${UNIT_SOURCE} )?(?:pass?ad[oa]|anterior|siguiente|seguinte|after next)|(?:\\w+ ${UNIT_SOURCE} )?ago|(?:and|to|until) now|atr[aá]s`
  ]
)

/** Text that changes which weekday is meant: "Easter Sunday", "first Sunday", or "next week" in the same sentence. */
const WEEKDAY_CONTEXT = createContext(
  [
    String.raw`\b(?:los|tod[oa]s?|easter|palm|ash|maundy|whit|clean|holy|holiday)`,
    String.raw`\b(?:first|second|third|fourth|fifth|\d(?:st|nd|rd|th)|primer|segundo|tercer|cuarto|primeira|terceir[oa]|[ao] 1|(?<!of |all |the )day)`,
    String.raw`(?:${NEXT_WEEK_SOURCE}|${NEXT_MONTH_SOURCE})[^\n.!?]*`
  ],
  [
    String.raw`(?:\w+ )?week|(?:last|later)(?! \w)|mornings|afternoons|evenings|nights|sant[oa]|\d\d?(?:st|nd|rd|th|[./]\d+)|el \d\d?`,
    // "Friday after lunch" is the next Friday, but "the Friday after the wedding" is not.
    String.raw`(?:before|after)(?! (?:\d|(?:lunch|dinner|work|school|class|closing|you|i|we)\b))`,
    String.raw`[^\n.!?]*(?:${NEXT_WEEK_SOURCE}|${NEXT_MONTH_SOURCE}|from now)`
  ]
)

function hasContext({ index, text }: ParsedResult, message: string, context: Context): boolean {
  return (
    context.prefixPattern.test(getPrecedingText(message, index)) ||
    context.suffixPattern.test(getFollowingText(message, { index, text }))
  )
}

function isOnlyWeekday({ start }: ParsedResult): boolean {
  return start.isCertain('weekday') && !start.isCertain('day')
}

function isCalendarDate({ start }: ParsedResult): boolean {
  return (start.isCertain('day') || start.isCertain('month')) && !start.tags().has('casualReference/tomorrow')
}

/** Returns true for "next week" and "in 2 months", whose day another phrase may name. */
function isApproximate({ start, text }: ParsedResult): boolean {
  return /^next week$/i.test(text) || (start.tags().has('result/relativeDate') && !start.isCertain('day'))
}

function areAdjacent(first: ParsedResult, second: ParsedResult, message: string): boolean {
  const [earlier, later] = first.index < second.index ? [first, second] : [second, first]
  return ADJACENCY_PATTERN.test(message.slice(earlier.index + earlier.text.length, later.index))
}

/** Returns true for the "5th" of "in March, on the 5th", which is parsed as the next 5th of any month. */
function hasOtherMonth({ start }: ParsedResult, results: ParsedResult[]): boolean {
  if (!start.isCertain('day') || start.isCertain('month')) return false
  return results.some(
    ({ start: other }) =>
      other.isCertain('month') &&
      !(other.isCertain('year') && other.isCertain('day')) &&
      other.get('month') !== start.get('month')
  )
}

/** Returns true if a year follows `result`, or if its year is a quantity: "May 3, 30 people". */
function hasMisreadYear({ start, index, text }: ParsedResult, message: string): boolean {
  const followingText = getFollowingText(message, { index, text })
  if (!start.isCertain('year')) return start.isCertain('month') && UNPARSED_YEAR_PATTERN.test(followingText)
  return !start.isCertain('hour') && / \d\d$/.test(text) && /^ [a-z]/i.test(followingText)
}

/** Returns true if `result`, one of the `results` for `message`, omits or contradicts a part of its phrase. */
export function isPartialPhrase(result: ParsedResult, results: ParsedResult[], message: string): boolean {
  const { start, index, text } = result
  if (start.isCertain('weekday') && start.get('weekday') !== start.date().getDay()) return true
  if (hasContext(result, message, DATE_CONTEXT)) return true
  if (hasOtherMonth(result, results) || hasMisreadYear(result, message)) return true
  if (WEEK_PART_PATTERN.test(getPrecedingText(message, index + text.length))) return true
  if (isApproximate(result)) return results.some((other) => other !== result && hasDay(other))

  // chrono-node parses "Monday in two months" as two results, and neither is the day that is meant.
  const neighbours = results.filter(
    (other) => areAdjacent(result, other, message) && !isSameDay(other.date(), result.date())
  )
  if (!isOnlyWeekday(result)) return result.tags().has('result/relativeDate') && neighbours.some(hasDay)
  if (NEXT_ALTERNATIVE_PATTERN.test(getPrecedingText(message, index)) && !/^next /i.test(text)) return true
  return hasContext(result, message, WEEKDAY_CONTEXT) || neighbours.some(isCalendarDate)
}
