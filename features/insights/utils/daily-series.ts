import { parseISO } from 'date-fns/parseISO'

import type { DailyMetrics, Metrics } from '../schemas/insights.schema'

export interface DailyPoint<Value = number | null> {
  date: Date
  value: Value
}

interface Extremes {
  highest: DailyPoint<number>
  lowest: DailyPoint<number>
}

export function getDailyPoints(days: DailyMetrics[], metric: keyof Metrics): DailyPoint[] {
  // `parseISO` reads a date as local midnight; `new Date` would read it as UTC and shift the day.
  return days.map((day) => ({ date: parseISO(day.date), value: day[metric] }))
}

/** Returns null if no point has a value. */
export function findExtremes(points: DailyPoint[]): Extremes | null {
  const sortedPoints = points
    .flatMap(({ date, value }) => (value === null ? [] : [{ date, value }]))
    .sort((first, second) => first.value - second.value)
  const lowest = sortedPoints[0]
  const highest = sortedPoints.at(-1)
  return lowest && highest ? { lowest, highest } : null
}
