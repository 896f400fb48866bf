import type { MissedPushes, PushPayload } from '@/adapters/push.schema'
import { isCursorExpiredError } from '@/features/sync/store/chat-changes'
import type { AccountClient } from '@/lib/network/account-client'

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
  const requestedCursors = new Set([startCursor])
  let page = await fetchPage(client, startCursor)
  const pushes = [...page.items]
  while (page.hasMore && !requestedCursors.has(page.cursor)) {
    requestedCursors.add(page.cursor)
    page = await fetchPage(client, page.cursor)
    pushes.push(...page.items)
  }
  const pushesById = new Map(pushes.map((push) => [push.id, push]))
  return { pushes: [...pushesById.values()], cursor: page.cursor }
}
