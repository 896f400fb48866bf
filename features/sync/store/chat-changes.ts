import { fetchChatChanges } from '@/features/chats/api/chats.api'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { AccountClient } from '@/lib/network/account-client'
import { ApiError } from '@/lib/network/api-error'

/** Applies every change since the sync cursor. */
export async function pullChatChanges(client: AccountClient, chatCache: ChatCache): Promise<void> {
  let hasMore = true
  while (hasMore) {
    const cursor = await chatCache.syncCursor.ensureCursor()
    const changes = await fetchChatChanges(client, cursor)
    chatCache.upsertChats(changes.items)
    changes.removals.forEach(chatCache.removeChat)
    await chatCache.syncCursor.advanceCursor(changes.cursor)
    hasMore = changes.hasMore && changes.cursor !== cursor
  }
}

export function isCursorExpiredError(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode === 410
}
