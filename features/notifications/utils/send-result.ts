import type { Outbox } from '@/features/outbox/store/outbox'

type SendResult = 'sent' | 'failed' | 'pending'

export function getSendResult(outbox: Outbox, entryId: string): SendResult {
  const entry = outbox.entries.getState().get(entryId)
  // An entry also leaves the outbox when it is discarded, which the app then reports itself.
  if (!entry) return 'sent'
  return entry.failureReason === null ? 'pending' : 'failed'
}

/** Resolves when the entry is sent or fails, or with `pending` when `signal` aborts or `timeoutMs` has passed. */
export function waitForSendResult(
  outbox: Outbox,
  entryId: string,
  signal: AbortSignal,
  timeoutMs?: number
): Promise<SendResult> {
  return new Promise((resolve) => {
    function stopWaiting(): void {
      unsubscribe()
      clearTimeout(timer)
      signal.removeEventListener('abort', stopWaiting)
      resolve(getSendResult(outbox, entryId))
    }

    function checkEntry(): void {
      if (signal.aborted || getSendResult(outbox, entryId) !== 'pending') stopWaiting()
    }

    const timer = timeoutMs === undefined ? undefined : setTimeout(stopWaiting, timeoutMs)
    const unsubscribe = outbox.entries.subscribe(checkEntry)
    signal.addEventListener('abort', stopWaiting)
    checkEntry()
  })
}
