import type { ParsingResult, Refiner } from 'chrono-node'
import type { Day } from 'date-fns'
import { addISOWeekYears } from 'date-fns/addISOWeekYears'
import { addWeeks } from 'date-fns/addWeeks'
import { getISOWeek } from 'date-fns/getISOWeek'
import { nextDay } from 'date-fns/nextDay'
import { previousDay } from 'date-fns/previousDay'
import { setDay } from 'date-fns/setDay'
import { setISOWeek } from 'date-fns/setISOWeek'
import { setYear } from 'date-fns/setYear'

import { extendResult, parseYear } from './date-components'
import { hasDay } from './result-filters'
import { getFollowingText, getPrecedingText } from './surrounding-text'
import {
  CONNECTOR_SOURCE,
  DAY_PART_SOURCE,
  NEXT_WEEK_SOURCE,
  NEXT_YEAR_SOURCE,
  ORDINAL_SOURCE,
  parseOrdinalIndex,
  THIS_WEEK_SOURCE,
  YEAR_SOURCE
} from './vocabulary'

const WEEK_DELAY_SOURCE = String.raw`(?:in|en|dentro de|em|daqui a) \d+ (?:week|semana)s?|\d+ weeks? from now`
const NUMBERED_WEEK_SOURCE = String.raw`(?<!\b(?:a|\d|this|next|last|pr[oó]xima|es[ts]a) )(?:week|semana) (?:5[0-2]|[1-4]?\d)(?![\d:]| ?[ap]m| of )`
const WEEK_SOURCE = String.raw`\b(?:${THIS_WEEK_SOURCE}|${NEXT_WEEK_SOURCE}|${WEEK_DELAY_SOURCE}|${NUMBERED_WEEK_SOURCE})`
const WEEK_PATTERN = new RegExp(String.raw`${WEEK_SOURCE}\b`, 'i')
const WEEK_PREFIX_PATTERN = new RegExp(`${WEEK_SOURCE}${CONNECTOR_SOURCE}$`, 'i')
const WEEK_SUFFIX_PATTERN = new RegExp(String.raw`^(?: ${DAY_PART_SOURCE})?${CONNECTOR_SOURCE}${WEEK_SOURCE}\b`, 'i')
const NEXT_WEEK_PATTERN = new RegExp(NEXT_WEEK_SOURCE, 'i')
const YEAR_PREFIX_PATTERN = new RegExp(`${NEXT_YEAR_SOURCE}${CONNECTOR_SOURCE}$`, 'i')
const YEAR_SUFFIX_PATTERN = new RegExp(String.raw`^${CONNECTOR_SOURCE}${YEAR_SOURCE}\b`, 'i')
const ORDINAL_PREFIX_PATTERN = new RegExp(`(${ORDINAL_SOURCE}) $`, 'i')
const DIRECTION_PATTERN = new RegExp(
  `^ (?:(before|antes|anterior al?)|after|following|despu[eé]s|depois)${CONNECTOR_SOURCE}(?:d[ií]a )?$`,
  'i'
)
const BARE_NUMBER_PATTERN = /^(?:de |a )?\d+(?: ?(?:-|to|a) ?\d+)?$/i

/** Returns a date in the week that `weekText`, a match of `WEEK_SOURCE`, names. A week's number follows ISO 8601. */
function parseWeek(weekText: string, refDate: Date): Date {
  if (NEXT_WEEK_PATTERN.test(weekText)) return addWeeks(refDate, 1)
  const number = Number(/\d+/.exec(weekText)?.[0] ?? 0)
  if (!/\d$/.test(weekText)) return addWeeks(refDate, number)
  return setISOWeek(addISOWeekYears(refDate, number < getISOWeek(refDate) ? 1 : 0), number)
}

function joinWeek(result: ParsingResult, message: string): ParsingResult {
  const weekday = result.start.get('weekday')
  if (weekday === null || !result.start.isOnlyWeekdayComponent()) return result
  const prefix = WEEK_PREFIX_PATTERN.exec(getPrecedingText(message, result.index))?.[0] ?? ''
  const suffix = WEEK_SUFFIX_PATTERN.exec(getFollowingText(message, result))?.[0] ?? ''
  const text = prefix + result.text + suffix
  const weekText = WEEK_PATTERN.exec(text)?.[0]
  if (weekText === undefined) return result

  const date = setDay(parseWeek(weekText, result.refDate), weekday, { weekStartsOn: 1 })
  return extendResult(result, prefix, suffix, date)
}

/** Joins a weekday with the week next to it: "next week Thursday", "quinta da semana que vem", "Friday of week 7". */
export const weekRefiner: Refiner = {
  refine: ({ text }, results) => results.map((result) => joinWeek(result, text))
}

function joinYear(result: ParsingResult, message: string): ParsingResult {
  const { start, index, text, refDate } = result
  if (!start.isDateWithUnknownYear() || !start.isCertain('day')) return result
  const prefix = YEAR_PREFIX_PATTERN.exec(getPrecedingText(message, index))?.[0] ?? ''
  const suffix = YEAR_SUFFIX_PATTERN.exec(getFollowingText(message, { index, text }))?.[0] ?? ''
  const yearText = suffix || prefix
  return yearText ? extendResult(result, prefix, suffix, setYear(start.date(), parseYear(yearText, refDate))) : result
}

/** Joins a date with a year that chrono-node leaves out: "March 3 next year", "el 3 de marzo del 2028". */
export const yearRefiner: Refiner = {
  refine: ({ text }, results) => results.map((result) => joinYear(result, text))
}

function joinAnchor(result: ParsingResult, anchor: ParsingResult | undefined, message: string): ParsingResult {
  if (!anchor || !hasDay(anchor) || !result.start.isOnlyWeekdayComponent()) return result
  const direction = DIRECTION_PATTERN.exec(message.slice(result.index + result.text.length, anchor.index))
  if (direction === null) return result

  const [prefix = '', ordinal = 'first'] = ORDINAL_PREFIX_PATTERN.exec(getPrecedingText(message, result.index)) ?? []
  const weekCount = parseOrdinalIndex(ordinal)
  const weekday = result.start.get('weekday') as Day
  const date = direction[1]
    ? addWeeks(previousDay(anchor.date(), weekday), -weekCount)
    : addWeeks(nextDay(anchor.date(), weekday), weekCount)
  const joined = extendResult(anchor, message.slice(result.index - prefix.length, anchor.index), '', date)
  joined.start.assign('weekday', weekday)
  return joined
}

/** Counts a weekday from the date that follows it: "the Friday before March 3", "the second Monday after the 20th". */
export const anchorRefiner: Refiner = {
  refine: ({ text }, results) => results.map((result, index) => joinAnchor(result, results[index + 1], text))
}

function resolveRange(result: ParsingResult): ParsingResult {
  const { start, end } = result
  const hasStartDay = !start.isOnlyTime() && !start.tags().has('casualReference/now')
  if (hasStartDay || !end || end.isOnlyTime()) return result
  const resolved = result.clone()
  resolved.start = end
  return resolved
}

/** Resolves a range to its end if only the end names a day: "from now until Friday", "move the 3pm to Friday". */
export const rangeRefiner: Refiner = {
  refine: (_context, results) => results.map(resolveRange)
}

function containsResult(outer: ParsingResult, inner: ParsingResult): boolean {
  const isLonger = outer.text.length > inner.text.length
  return isLonger && outer.index <= inner.index && inner.index + inner.text.length <= outer.index + outer.text.length
}

/** Removes the results that the other refiners have joined to a neighbour. */
export const overlapRefiner: Refiner = {
  refine: (_context, results) => results.filter((result) => !results.some((other) => containsResult(other, result)))
}

function startsInsideDate(result: ParsingResult, results: ParsingResult[]): boolean {
  return results.some(
    ({ start, index, text }) => start.isCertain('day') && index < result.index && result.index < index + text.length
  )
}

/** Removes the time in "Feb 20 in the morning", which chrono-node prefers to the date because its text is longer. */
export const dayNumberRefiner: Refiner = {
  refine: (_context, results) =>
    results.filter((result) => !(result.start.isOnlyTime() && startsInsideDate(result, results)))
}

function isQuantity({ start, index, text }: ParsingResult, message: string): boolean {
  return (
    start.isOnlyTime() && BARE_NUMBER_PATTERN.test(text) && /^ [a-z]/i.test(getFollowingText(message, { index, text }))
  )
}

/** Removes a number that chrono-node would merge as the hour: "Tomorrow 20 people are coming". */
export const quantityRefiner: Refiner = {
  refine: ({ text }, results) => results.filter((result) => !isQuantity(result, text))
}

/** Removes a part of the day that precedes a date ("evening on the 18th"), which chrono-node would merge as the date. */
export const dayPartRefiner: Refiner = {
  refine: (_context, results) =>
    results.filter(
      ({ start }, index) => start.getCertainComponents().length > 0 || (results[index + 1]?.start.isOnlyTime() ?? true)
    )
}
