import type { ComparableInsights, Insights } from '../schemas/insights.schema'

export interface MetricChange {
  direction: 'up' | 'down' | 'none'
  /** Never negative: a fraction for the chat count, seconds for the response time. */
  amount: number
  isImprovement: boolean
}

function createChange(difference: number, improvingDirection: 'up' | 'down'): MetricChange {
  if (difference === 0) return { direction: 'none', amount: 0, isImprovement: false }
  const direction = difference > 0 ? 'up' : 'down'
  return { direction, amount: Math.abs(difference), isImprovement: direction === improvingDirection }
}

/**
 * Today is not over, so it is left out, and so is the last day of `previous`. If that day's count is unknown, the
 * period's daily mean replaces it. Rounded to a whole percent. Null if the other days of `previous` had no chats.
 */
export function getChatCountChange(insights: ComparableInsights): MetricChange | null {
  const { current, previous, days, previousLastDayChatCount } = insights
  const today = days.at(-1)
  if (!previous || !today) return null
  const currentCount = current.chatCount - today.chatCount
  const previousCount = previous.chatCount - (previousLastDayChatCount ?? previous.chatCount / days.length)
  if (previousCount <= 0) return null
  return createChange(Math.round((currentCount / previousCount - 1) * 100) / 100, 'up')
}

/** Null if either period had no answered chat. */
export function getResponseTimeChange({
  current,
  previous
}: Pick<Insights, 'current' | 'previous'>): MetricChange | null {
  if (previous === null || previous.responseSeconds === null || current.responseSeconds === null) return null
  return createChange(Math.round(current.responseSeconds - previous.responseSeconds), 'down')
}
