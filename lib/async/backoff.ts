const INITIAL_DELAY_MS = 500
const MAX_DELAY_MS = 30_000

/** Returns a random delay between half of `delayMs` and all of it, so that a team's phones do not act together. */
export function applyJitter(delayMs: number): number {
  return (delayMs * (1 + Math.random())) / 2
}

/** Returns an exponential delay with jitter for the zero-based `retryIndex`. */
export function getBackoffDelayMs(retryIndex: number): number {
  return applyJitter(Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** retryIndex))
}
