import { fetchChatChanges } from '@/features/chats/api/chats.api'
import type { Chat, ChatChanges } from '@/features/chats/schemas/chat.schema'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { Message } from '@/features/messages/schemas/message.schema'
import type { MessageCache } from '@/features/messages/store/message-cache'
import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { ApiError } from '@/lib/network/api-error'

/** `hasEventGap` is whether a socket event may have been lost since the previous pull started. */
type PullChatChanges = (options: { hasEventGap: boolean }) => Promise<void>

/** Returns a function that applies every change since the sync cursor and fetches the messages that events missed. */
export function createChatChangePuller(
  client: AccountClient,
  chatCache: ChatCache,
  messageCache: MessageCache
): PullChatChanges {
  /**
   * Changed chats whose messages were left to the socket. A known revision does not prove that the events before it
   * have arrived, so these chats are fetched after all once the socket has had a gap.
   */
  const deferredChatIds = new Set<string>()

  function isRevisionKnown({ id, revision }: Chat): boolean {
    return revision <= (chatCache.getChat(id)?.revision ?? -Infinity)
  }

  async function applyChanges({ items, removals }: ChatChanges, hasEventGap: boolean): Promise<void> {
    const staleChats = hasEventGap ? items : items.filter((chat) => !isRevisionKnown(chat))
    chatCache.upsertChats(items)
    removals.forEach(chatCache.removeChat)

    items.forEach(({ id }) => deferredChatIds.add(id))
    const staleChatIds = new Set(hasEventGap ? deferredChatIds : staleChats.map(({ id }) => id))
    staleChatIds.forEach((chatId) => deferredChatIds.delete(chatId))
    await messageCache.refetchOpenChats(staleChatIds)
    fetchMissedMessages(messageCache, staleChats).catch(reportBackgroundError)
  }

  return async ({ hasEventGap }) => {
    let hasMore = true
    while (hasMore) {
      const cursor = await chatCache.syncCursor.ensureCursor()
      const changes = await fetchChatChanges(client, cursor)
      await applyChanges(changes, hasEventGap)
      await chatCache.syncCursor.advanceCursor(changes.cursor)
      hasMore = changes.hasMore && changes.cursor !== cursor
    }
  }
}

/** The last message alone is not enough: a queued reply can be stored after an unread message that was missed. */
function hasNewestMessages({ lastMessage, lastInboundAt, unreadCount }: Chat, messages: Message[]): boolean {
  const hasLastMessage = lastMessage === null || messages.some(({ id }) => id === lastMessage.id)
  const hasLastUnread = unreadCount === 0 || messages.some(({ createdAt }) => createdAt === lastInboundAt)
  return hasLastMessage && hasLastUnread
}

/** Updates the stored messages of closed chats, where the next live message would otherwise hide a gap. */
async function fetchMissedMessages(messageCache: MessageCache, chats: Chat[]): Promise<void> {
  for (const chat of chats) {
    if (!messageCache.isChatCached(chat.id)) continue
    if (hasNewestMessages(chat, await messageCache.readMessages(chat.id))) continue
    await messageCache.fetchPage(chat.id, {}).catch(reportBackgroundError)
  }
}

export function isCursorExpiredError(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode === 410
}
