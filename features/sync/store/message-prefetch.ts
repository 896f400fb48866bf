import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { MessageStore } from '@/features/messages/store/message-store'

const PREFETCHED_CHAT_COUNT = 3

/** Fetches the messages of `chats`, one chat at a time. A chat whose history is current costs no request. */
export async function prefetchChats(messageStore: MessageStore, chats: Chat[]): Promise<void> {
  for (const { id } of chats) {
    // A failure is not reported: opening the chat fetches it again and shows any error.
    await Promise.allSettled([messageStore.prefetchChat(id)])
  }
}

export function prefetchUnreadChats(chatCache: ChatCache, messageStore: MessageStore): Promise<void> {
  const unreadChats = chatCache.getChats().filter(({ unreadCount }) => unreadCount > 0)
  return prefetchChats(messageStore, unreadChats.slice(0, PREFETCHED_CHAT_COUNT))
}
