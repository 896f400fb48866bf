import type { ParsingResult, Refiner } from 'chrono-node'
import { addWeeks } from 'date-fns/addWeeks'
import { setDay } from 'date-fns/setDay'

import { CONNECTOR_SOURCE, DAY_PART_SOURCE, NEXT_WEEK_SOURCE, THIS_WEEK_SOURCE } from './vocabulary'

const WEEK_DELAY_SOURCE = String.raw`(?:in|en|dentro de|em|daqui a) \d+ (?:week|semana)s?|\d+ weeks? from now`
const WEEK_SOURCE = String.raw`\b(?:${THIS_WEEK_SOURCE}|${NEXT_WEEK_SOURCE}|${WEEK_DELAY_SOURCE})`
const WEEK_PATTERN = new RegExp(String.raw`${WEEK_SOURCE}\b`, 'i')
const WEEK_PREFIX_PATTERN = new RegExp(`${WEEK_SOURCE}${CONNECTOR_SOURCE}$`, 'i')
const WEEK_SUFFIX_PATTERN = new RegExp(String.raw`^(?: ${DAY_PART_SOURCE})?${CONNECTOR_SOURCE}${WEEK_SOURCE}\b`, 'i')
const NEXT_WEEK_PATTERN = new RegExp(NEXT_WEEK_SOURCE, 'i')
const BARE_NUMBER_PATTERN = /^(?:de |a )?\d+(?: ?(?:-|to|a) ?\d+)?$/i

function parseWeekCount(weekText: string): number {
  return NEXT_WEEK_PATTERN.test(weekText) ? 1 : Number(/\d+/.exec(weekText)?.[0] ?? 0)
}

function joinWeek(result: ParsingResult, message: string): ParsingResult {
  const weekday = result.start.get('weekday')
  if (weekday === null || !result.start.isOnlyWeekdayComponent()) return result
  const prefix = WEEK_PREFIX_PATTERN.exec(message.slice(0, result.index))?.[0] ?? ''
  const suffix = WEEK_SUFFIX_PATTERN.exec(message.slice(result.index + result.text.length))?.[0] ?? ''
  const text = prefix + result.text + suffix
  const weekText = WEEK_PATTERN.exec(text)?.[0]
  if (weekText === undefined) return result

  const date = setDay(addWeeks(result.refDate, parseWeekCount(weekText)), weekday, { weekStartsOn: 1 })
  const joined = result.clone()
  joined.index -= prefix.length
  joined.text = text
  joined.start.assign('year', date.getFullYear())
  joined.start.assign('month', date.getMonth() + 1)
  joined.start.assign('day', date.getDate())
  return joined
}

/** Joins a weekday with the week next to it: "next week Thursday", "quinta da semana que vem". */
export const weekRefiner: Refiner = {
  refine: ({ text }, results) => results.map((result) => joinWeek(result, text))
}

function isQuantity({ start, index, text }: ParsingResult, message: string): boolean {
  return start.isOnlyTime() && BARE_NUMBER_PATTERN.test(text) && /^ [a-z]/i.test(message.slice(index + text.length))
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
