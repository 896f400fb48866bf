import type { MissedPushes, PushPayload } from '@/adapters/push.schema'
import { isCursorExpiredError } from '@/features/sync/store/chat-changes'
import type { AccountClient } from '@/lib/network/account-client'
import { followCursors } from '@/lib/network/paging'

import { fetchMissedPushes } from '../api/push.api'

async function fetchPage(client: AccountClient, cursor: string | null): Promise<MissedPushes> {
  try {
    return await fetchMissedPushes(client, cursor)
  } catch (error) {
    if (isCursorExpiredError(error)) return fetchMissedPushes(client, null)
    throw error
  }
}

/** Returns each push after `startCursor`, oldest first, and the cursor after them. A repeated cursor ends paging. */
export async function fetchAllMissedPushes(
  client: AccountClient,
  startCursor: string | null
): Promise<{ pushes: PushPayload[]; cursor: string }> {
  const pushesById = new Map<string, PushPayload>()
  let endCursor = ''
  await followCursors(
    async (cursor) => {
      const page = await fetchPage(client, cursor)
      page.items.forEach((push) => pushesById.set(push.id, push))
      endCursor = page.cursor
      return page.hasMore ? page.cursor : null
    },
    { firstCursor: startCursor }
  )
  return { pushes: [...pushesById.values()], cursor: endCursor }
}
