import type { Availability } from '../schemas/team.schema'

/** A site need not report the end of an absence, so one whose `awayUntil` has passed counts as over. */
export function isAwayAt({ isAway, awayUntil }: Availability, timeMs: number): boolean {
  return isAway && (awayUntil === null || Date.parse(awayUntil) > timeMs)
}
