import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { MessageStore } from '@/features/messages/store/message-store'

const PREFETCHED_CHAT_COUNT = 3

/** Fetches the top unread chats' messages, one chat at a time. A chat whose history is current costs no request. */
export async function prefetchUnreadChats(chatCache: ChatCache, messageStore: MessageStore): Promise<void> {
  const unreadChats = chatCache.getChats().filter(({ unreadCount }) => unreadCount > 0)
  for (const { id } of unreadChats.slice(0, PREFETCHED_CHAT_COUNT)) {
    // A failure is not reported: opening the chat fetches it again and shows any error.
    await Promise.allSettled([messageStore.prefetchChat(id)])
  }
}
