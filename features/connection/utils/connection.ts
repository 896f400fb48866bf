import type { Outbox } from '@/features/outbox/store/outbox'
import type { Sync } from '@/features/sync/store/sync'
import type { AccountClient } from '@/lib/network/account-client'

/** The services of one account that talk to its site. */
export interface Connection {
  client: AccountClient
  sync: Sync
  outbox: Outbox
}

export function countReplies(outbox: Outbox): { queuedCount: number; failedCount: number } {
  const entries = [...outbox.entries.getState().values()]
  const queuedCount = entries.filter(({ failureReason }) => failureReason === null).length
  return { queuedCount, failedCount: entries.length - queuedCount }
}
