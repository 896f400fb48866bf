import type { Insights } from '../schemas/insights.schema'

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

/** Rounded to a whole percent. Null if the previous period had no chats. */
export function getChatCountChange({ current, previous }: Pick<Insights, 'current' | 'previous'>): MetricChange | null {
  if (!previous?.chatCount) return null
  return createChange(Math.round((current.chatCount / previous.chatCount - 1) * 100) / 100, 'up')
}

/** Null if either period had no answered chat. */
export function getResponseTimeChange({
  current,
  previous
}: Pick<Insights, 'current' | 'previous'>): MetricChange | null {
  if (previous === null || previous.responseSeconds === null || current.responseSeconds === null) return null
  return createChange(Math.round(current.responseSeconds - previous.responseSeconds), 'down')
}
