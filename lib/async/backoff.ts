const INITIAL_DELAY_MS = 500
const MAX_DELAY_MS = 30_000

/** Returns an exponential delay for the zero-based `retryIndex`, with jitter so that phones do not retry together. */
export function getBackoffDelayMs(retryIndex: number): number {
  const upperBoundMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** retryIndex)
  return (upperBoundMs * (1 + Math.random())) / 2
}
