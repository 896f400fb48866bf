import { fetchChatChanges } from '@/features/chats/api/chats.api'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { MessageCache } from '@/features/messages/store/message-cache'
import type { AccountClient } from '@/lib/account-client'
import { ApiError } from '@/lib/api-error'
import { reportBackgroundError } from '@/lib/error-reporter'

/** Applies every change since the sync cursor, and refetches the messages of open chats that changed. */
export async function pullChatChanges(
  client: AccountClient,
  chatCache: ChatCache,
  messageCache: MessageCache
): Promise<void> {
  let hasMore = true
  while (hasMore) {
    const cursor = await chatCache.syncCursor.ensureCursor()
    const changes = await fetchChatChanges(client, cursor)
    chatCache.upsertChats(changes.items)
    changes.removals.forEach(chatCache.removeChat)
    await messageCache.refetchOpenChats(new Set(changes.items.map(({ id }) => id)))
    fetchMissedMessages(messageCache, changes.items).catch(reportBackgroundError)
    await chatCache.syncCursor.advanceCursor(changes.cursor)
    hasMore = changes.hasMore && changes.cursor !== cursor
  }
}

/** Updates the stored messages of closed chats, where the next live message would otherwise hide a gap. */
async function fetchMissedMessages(messageCache: MessageCache, chats: Chat[]): Promise<void> {
  for (const { id, lastMessage } of chats) {
    if (!lastMessage || !messageCache.isChatCached(id)) continue
    const messages = await messageCache.readMessages(id)
    if (!messages.some((message) => message.id === lastMessage.id)) await messageCache.fetchPage(id, {})
  }
}

export function isCursorExpiredError(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode === 410
}
