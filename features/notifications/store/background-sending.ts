import type { BackgroundTasks } from '@/adapters/background-tasks'
import type { OutboxEntry } from '@/features/outbox/schemas/outbox.schema'
import type { Outbox } from '@/features/outbox/store/outbox'
import { reportError } from '@/lib/error-reporter'

interface BackgroundSendingOptions {
  entries: Outbox['entries']
  backgroundTasks: BackgroundTasks
  signal: AbortSignal
  /** Receives one chat's pending entries when the app is about to be suspended. */
  onExpiring(pendingEntries: OutboxEntry[]): Promise<void>
  /** Receives an entry that was sent, failed or was discarded. The app keeps running until the promise settles. */
  onSettled(entry: OutboxEntry): Promise<void>
}

function selectPendingEntries(entries: ReadonlyMap<string, OutboxEntry>): OutboxEntry[] {
  return [...entries.values()].filter(({ failureReason }) => failureReason === null)
}

/** Delays the app's suspension for each chat that has pending entries, until `signal` aborts. */
export function watchPendingEntries(options: BackgroundSendingOptions): void {
  const { entries, backgroundTasks, signal } = options
  const endDelayByChatId = new Map<string, () => void>()

  function getPendingEntries(chatId: string): OutboxEntry[] {
    return selectPendingEntries(entries.getState()).filter((entry) => entry.chatId === chatId)
  }

  function beginDelay({ chatId }: OutboxEntry): void {
    if (endDelayByChatId.has(chatId)) return
    const handleExpiry = (): void => void options.onExpiring(getPendingEntries(chatId)).catch(reportError)
    endDelayByChatId.set(chatId, backgroundTasks.delaySuspension(handleExpiry))
  }

  async function settleEntry(entry: OutboxEntry): Promise<void> {
    await options.onSettled(entry).catch(reportError)
    if (getPendingEntries(entry.chatId).length > 0) return
    endDelayByChatId.get(entry.chatId)?.()
    endDelayByChatId.delete(entry.chatId)
  }

  selectPendingEntries(entries.getState()).forEach(beginDelay)
  const unsubscribe = entries.subscribe((currentEntries, previousEntries) => {
    selectPendingEntries(currentEntries).forEach(beginDelay)
    for (const entry of selectPendingEntries(previousEntries)) {
      const isStillPending = currentEntries.get(entry.id)?.failureReason === null
      if (!isStillPending) void settleEntry(entry)
    }
  })

  signal.addEventListener('abort', () => {
    unsubscribe()
    endDelayByChatId.forEach((endDelay) => endDelay())
  })
}
