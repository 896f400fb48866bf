import { fetchChatChanges, fetchChatPage } from '@/features/chats/api/chats.api'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { AccountClient } from '@/lib/network/account-client'
import { ApiError } from '@/lib/network/api-error'
import { followCursors } from '@/lib/network/paging'

/** Past this many pages of changes, reloading the chats costs less than replaying the rest. */
const MAX_PAGE_COUNT = 4

export function isCursorExpiredError(error: unknown): boolean {
  return error instanceof ApiError && error.source === 'plugin' && error.statusCode === 410
}

/** Applies the changes since the sync cursor. Any result but `current` means that the chats must be reloaded. */
export async function replayChatChanges(
  client: AccountClient,
  chatCache: ChatCache
): Promise<'current' | 'too_many_changes' | 'cursor_expired'> {
  const { syncCursor } = chatCache

  async function replayPage(cursor: string | null, pageIndex: number): Promise<string | null> {
    const changes = await fetchChatChanges(client, cursor)
    chatCache.upsertChats(changes.items)
    changes.removals.forEach(chatCache.removeChat)
    await syncCursor.advanceCursor(changes.cursor)
    if (!changes.hasMore) return null

    // Changes come oldest first, but the user is waiting for the newest.
    if (pageIndex === 0) {
      const newestPage = await fetchChatPage(client, { filter: 'all', topic: null, cursor: null }, client.signal)
      chatCache.upsertChats(newestPage.items)
    }
    return changes.cursor
  }

  try {
    const firstCursor = await syncCursor.ensureCursor()
    const pagingEnd = await followCursors(replayPage, { firstCursor, maxPageCount: MAX_PAGE_COUNT })
    if (pagingEnd === 'repeated_cursor') throw new ApiError('invalid_response')
    return pagingEnd === 'last_page' ? 'current' : 'too_many_changes'
  } catch (error) {
    if (isCursorExpiredError(error)) return 'cursor_expired'
    throw error
  }
}
