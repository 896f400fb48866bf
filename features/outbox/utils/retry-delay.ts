import type { Subscribe } from '@/lib/async/emitter'

/** Resolves after `delayMs`, or earlier if `signal` aborts or `subscribeToInterrupt` fires. */
export function waitForRetry(
  delayMs: number,
  signal: AbortSignal,
  subscribeToInterrupt: Subscribe<void>
): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, delayMs)
    const unsubscribe = subscribeToInterrupt(finishWait)
    signal.addEventListener('abort', finishWait)

    function finishWait(): void {
      clearTimeout(timer)
      unsubscribe()
      signal.removeEventListener('abort', finishWait)
      resolve()
    }
  })
}
