const INITIAL_DELAY_MS = 500
const MAX_DELAY_MS = 30_000

export interface DelayRange {
  minMs: number
  maxMs: number
}

export function getRandomDelayMs({ minMs, maxMs }: DelayRange): number {
  return minMs + Math.random() * (maxMs - minMs)
}

/** Returns a random delay between half of `delayMs` and all of it, so that a team's phones do not act together. */
export function applyJitter(delayMs: number): number {
  return getRandomDelayMs({ minMs: delayMs / 2, maxMs: delayMs })
}

/** Returns an exponential delay with jitter for the zero-based `retryIndex`. */
export function getBackoffDelayMs(retryIndex: number): number {
  return applyJitter(Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** retryIndex))
}
