import { daysInWeek } from 'date-fns/constants'
import { parseISO } from 'date-fns/parseISO'

import type { DailyMetrics, Metrics } from '../schemas/insights.schema'

export interface SeriesPoint<Value = number | null> {
  date: Date
  /** The last day of a point that covers a week. */
  endDate?: Date
  value: Value
}

interface Extremes {
  highest: SeriesPoint<number>
  lowest: SeriesPoint<number>
}

export function getDailyPoints(days: DailyMetrics[], metric: keyof Metrics): SeriesPoint[] {
  // `parseISO` reads a date as local midnight; `new Date` would read it as UTC and shift the day.
  return days.map((day) => ({ date: parseISO(day.date), value: day[metric] }))
}

/** A week's chats are the sum of its days, but its mean response time needs each day's `answeredChatCount`. */
export function canAggregateByWeek(days: DailyMetrics[], metric: keyof Metrics): boolean {
  return metric === 'chatCount' || days.every((day) => day.responseSeconds === null || Boolean(day.answeredChatCount))
}

/** Returns null if no day has a reply. */
function getMeanResponseSeconds(days: DailyMetrics[]): number | null {
  let totalSeconds = 0
  let totalAnsweredCount = 0
  for (const { answeredChatCount, responseSeconds } of days) {
    if (responseSeconds === null || !answeredChatCount) continue
    totalSeconds += responseSeconds * answeredChatCount
    totalAnsweredCount += answeredChatCount
  }
  return totalAnsweredCount === 0 ? null : totalSeconds / totalAnsweredCount
}

function aggregateMetrics(days: DailyMetrics[]): Metrics {
  return {
    chatCount: days.reduce((sum, { chatCount }) => sum + chatCount, 0),
    responseSeconds: getMeanResponseSeconds(days)
  }
}

/** Weeks are counted back from the last day, so only the oldest point can cover fewer than seven days. */
export function getWeeklyPoints(days: DailyMetrics[], metric: keyof Metrics): SeriesPoint[] {
  const week = days.slice(-daysInWeek)
  const firstDay = week[0]
  const lastDay = week.at(-1)
  if (!firstDay || !lastDay) return []
  return [
    ...getWeeklyPoints(days.slice(0, -daysInWeek), metric),
    { date: parseISO(firstDay.date), endDate: parseISO(lastDay.date), value: aggregateMetrics(week)[metric] }
  ]
}

/** Returns null if no point has a value. */
export function findExtremes(points: SeriesPoint[]): Extremes | null {
  const sortedPoints = points
    .flatMap(({ value, ...dates }) => (value === null ? [] : [{ ...dates, value }]))
    .sort((first, second) => first.value - second.value)
  const lowest = sortedPoints[0]
  const highest = sortedPoints.at(-1)
  return lowest && highest ? { lowest, highest } : null
}
