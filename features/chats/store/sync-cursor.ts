import * as z from 'zod'

import type { AccountClient } from '@/lib/network/account-client'

import { fetchChatChanges } from '../api/chats.api'

const RECORD_ID = 'cursor'

/** The position in the site's change log up to which the cached chats are known to be current. */
export interface SyncCursor {
  /** Resolves to whether a cursor was stored. */
  restore(): Promise<boolean>
  /** Fetches the current cursor if there is none. Call it before fetching chats, or a change in between is missed. */
  ensureCursor(): Promise<string>
  advanceCursor(nextCursor: string): Promise<void>
}

export function createSyncCursor(client: AccountClient): SyncCursor {
  const records = client.storage.openCache('sync', z.string())
  let cursor: string | null = null
  let storedCursor: string | null = null
  /** Concurrent callers share one request. */
  let cursorRequest: Promise<string> | null = null

  function storeCursor(): void {
    storedCursor = cursor
    if (cursor !== null) records.write(RECORD_ID, cursor)
  }

  async function fetchFirstCursor(): Promise<string> {
    const changes = await fetchChatChanges(client, null)
    cursor ??= changes.cursor
    storeCursor()
    return cursor
  }

  client.storage.onCacheDeleted(storeCursor)

  return {
    async restore() {
      storedCursor = await records.read(RECORD_ID)
      cursor = storedCursor
      return cursor !== null
    },
    async ensureCursor() {
      if (cursor !== null) return cursor
      cursorRequest ??= fetchFirstCursor().finally(() => (cursorRequest = null))
      return cursorRequest
    },
    async advanceCursor(nextCursor) {
      cursor = nextCursor
      // The data goes first. A cursor stored without it would skip those changes after a restart.
      const isDataStored = await client.storage.flushCache()
      if (isDataStored && cursor === nextCursor && cursor !== storedCursor) storeCursor()
    }
  }
}
