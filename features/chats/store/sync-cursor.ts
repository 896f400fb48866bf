import * as z from 'zod'

import type { AccountClient } from '@/lib/network/account-client'

import { fetchChatChanges } from '../api/chats.api'

const RECORD_ID = 'cursor'

/** The position in the site's change log up to which the cached chats are known to be current. */
export interface SyncCursor {
  /** Resolves to whether a cursor was stored. */
  restore(): Promise<boolean>
  clear(): void
  /** Fetches the current cursor if there is none. Call it before fetching chats, or a change in between is missed. */
  ensureCursor(): Promise<string>
  advanceCursor(nextCursor: string): Promise<void>
}

export function createSyncCursor(client: AccountClient): SyncCursor {
  const records = client.storage.openCache('sync', z.string())
  let cursor: string | null = null
  let storedCursor: string | null = null

  function storeCursor(): void {
    storedCursor = cursor
    if (cursor !== null) records.write(RECORD_ID, cursor)
  }

  client.storage.onCacheDeleted(storeCursor)

  return {
    async restore() {
      storedCursor = await records.read(RECORD_ID)
      cursor = storedCursor
      return cursor !== null
    },
    clear() {
      cursor = null
    },
    async ensureCursor() {
      // Of concurrent requests, the first answer wins: it predates every chat fetch that follows.
      const fetchedCursor = cursor ?? (await fetchChatChanges(client, null)).cursor
      if (cursor === null) {
        cursor = fetchedCursor
        storeCursor()
      }
      return cursor
    },
    async advanceCursor(nextCursor) {
      if (cursor === null) return
      cursor = nextCursor
      // The data goes first. A cursor stored without it would skip those changes after a restart.
      const isDataStored = await client.storage.flushCache()
      if (isDataStored && cursor === nextCursor && cursor !== storedCursor) storeCursor()
    }
  }
}
