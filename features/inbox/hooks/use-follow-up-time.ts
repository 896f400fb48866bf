import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

export function useFollowUpTime(followUpAt: string): { time: string; isOverdue: boolean } {
  const { formatListTime } = useFormatter()
  const time = useClock((nowMs) => formatListTime(followUpAt, nowMs))
  const isOverdue = useClock((nowMs) => Date.parse(followUpAt) < nowMs)
  return { time, isOverdue }
}
