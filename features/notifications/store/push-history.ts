import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { idSchema, timestampSchema } from '@/lib/schemas'
import type { AccountStorage } from '@/lib/storage/account-storage'

import { PUSH_COUNT_PER_CURSOR_UPDATE } from '../push/push-connection'

const RECORD_ID = 'current'
/** After a restart the gateway repeats only the pushes since its cursor, so older IDs need no storage. */
const MAX_STORED_ID_COUNT = 4 * PUSH_COUNT_PER_CURSOR_UPDATE

const pushHistorySchema = z.object({ pushIds: z.array(idSchema), lastReceivedAt: timestampSchema })

/** The pushes that one account has already handled. */
interface PushHistory {
  lastReceivedAt: StoreApi<string | null>
  restore(): Promise<void>
  hasPush(pushId: string): boolean
  recordPushes(newPushIds: string[]): Promise<void>
}

export function createPushHistory(storage: AccountStorage): PushHistory {
  const records = storage.openUserData('push-history', pushHistorySchema)
  const lastReceivedAt = createStore<string | null>(() => null)
  let pushIds = new Set<string>()

  return {
    lastReceivedAt,
    async restore() {
      const history = await records.read(RECORD_ID)
      pushIds = new Set(history?.pushIds)
      lastReceivedAt.setState(history?.lastReceivedAt ?? null)
    },
    hasPush: (pushId) => pushIds.has(pushId),
    async recordPushes(newPushIds) {
      const receivedAt = new Date().toISOString()
      newPushIds.forEach((pushId) => pushIds.add(pushId))
      lastReceivedAt.setState(receivedAt)
      await records.write(RECORD_ID, { pushIds: [...pushIds].slice(-MAX_STORED_ID_COUNT), lastReceivedAt: receivedAt })
    }
  }
}
