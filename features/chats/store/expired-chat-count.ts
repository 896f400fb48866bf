import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { AccountStorage } from '@/lib/storage/account-storage'

const RECORD_ID = 'count'

/**
 * The number of waiting chats that the queue has left unloaded because their reply windows have expired.
 * While no more than these are missing from the cache, a launch need not fetch the waiting chats again, which would
 * cost a request per 50 open windows. The site's counts do not tell expired chats from others.
 */
export interface ExpiredChatCount {
  state: StoreApi<number>
  restore(): Promise<void>
  setCount(count: number): void
}

export function createExpiredChatCount(storage: AccountStorage): ExpiredChatCount {
  const records = storage.openCache('expired-chats', z.number())
  const state = createStore(() => 0)

  return {
    state,
    restore: async () => state.setState((await records.read(RECORD_ID)) ?? 0),
    setCount(count) {
      state.setState(count)
      records.write(RECORD_ID, count)
    }
  }
}
