/** Orders timestamps in `Date.toISOString()` form, oldest first. */
export function compareTimestamps(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}
