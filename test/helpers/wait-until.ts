import { setTimeout as waitForDelay } from 'node:timers/promises'

const POLL_INTERVAL_MS = 10
const MAX_POLL_COUNT = 1500

/** Repeats `assertion`, which may be asynchronous, until it stops throwing. Fake timers do not affect it. */
export async function waitUntil<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  for (let pollCount = 1; ; pollCount += 1) {
    try {
      return await assertion()
    } catch (error) {
      if (pollCount === MAX_POLL_COUNT) throw error
      await waitForDelay(POLL_INTERVAL_MS)
    }
  }
}
