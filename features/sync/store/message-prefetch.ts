import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { MessageStore } from '@/features/messages/store/message-store'

const PREFETCHED_CHAT_COUNT = 3

/** Calls `prefetchChat` for each of `chats`, one chat at a time. */
export async function prefetchChats(chats: Chat[], prefetchChat: MessageStore['prefetchChat']): Promise<void> {
  for (const { id } of chats) {
    // A failure is not reported: opening the chat fetches it again and shows any error.
    await Promise.allSettled([prefetchChat(id)])
  }
}

export function prefetchUnreadChats(chatCache: ChatCache, messageStore: MessageStore): Promise<void> {
  const unreadChats = chatCache.getChats().filter(({ unreadCount }) => unreadCount > 0)
  return prefetchChats(unreadChats.slice(0, PREFETCHED_CHAT_COUNT), messageStore.prefetchChat)
}
