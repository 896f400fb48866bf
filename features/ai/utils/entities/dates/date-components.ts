import type { ParsingResult } from 'chrono-node'
import { addMonths } from 'date-fns/addMonths'

import { NEXT_MONTH_SOURCE, NEXT_YEAR_SOURCE } from './vocabulary'

const NEXT_MONTH_PATTERN = new RegExp(NEXT_MONTH_SOURCE, 'i')
const NEXT_YEAR_PATTERN = new RegExp(NEXT_YEAR_SOURCE, 'i')
/** A two-digit year from this one on is in the 1900s, as in chrono-node. */
const CENTURY_PIVOT = 51

/** Returns the day of `date` as chrono-node's components, in which January is month 1. */
export function getDateComponents(date: Date): { year: number; month: number; day: number } {
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() }
}

/** Returns a date in the month that `monthText`, a match of `RELATIVE_MONTH_SOURCE`, names. */
export function parseRelativeMonth(monthText: string, refDate: Date): Date {
  return addMonths(refDate, NEXT_MONTH_PATTERN.test(monthText) ? 1 : Number(/\d+/.exec(monthText)?.[0] ?? 0))
}

/** Returns the year for `yearText`, which contains a match of `YEAR_SOURCE`. */
export function parseYear(yearText: string, refDate: Date): number {
  const digits = /\d+/.exec(yearText)?.[0]
  if (digits !== undefined) return Number(digits.padStart(4, Number(digits) < CENTURY_PIVOT ? '20' : '19'))
  return refDate.getFullYear() + (NEXT_YEAR_PATTERN.test(yearText) ? 1 : 0)
}

/** Returns a copy of `result` that includes the adjacent `prefix` and `suffix` and falls on the day of `date`. */
export function extendResult(result: ParsingResult, prefix: string, suffix: string, date: Date): ParsingResult {
  const { year, month, day } = getDateComponents(date)
  const extended = result.clone()
  extended.index -= prefix.length
  extended.text = prefix + result.text + suffix
  extended.start.assign('year', year).assign('month', month).assign('day', day)
  return extended
}
