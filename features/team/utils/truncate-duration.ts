import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'

/** Rounds `durationMs` down to its largest unit, so that it is formatted as "14h" or "9m". */
export function truncateDuration(durationMs: number): number {
  const unitMs = [millisecondsInHour, millisecondsInMinute].find((candidateMs) => durationMs >= candidateMs)
  return unitMs === undefined ? Math.max(0, durationMs) : durationMs - (durationMs % unitMs)
}
