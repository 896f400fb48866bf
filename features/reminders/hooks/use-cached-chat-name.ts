import { useSyncExternalStore } from 'react'

import { useChatCache } from '@/features/chats/store/chat-cache'
import { getContactName } from '@/features/contacts/utils/contact-name'

/** Returns the current name of a cached chat, or null. Unlike `useChat`, it never makes a request. */
export function useCachedChatName(chatId: string): string | null {
  const chatCache = useChatCache()
  const contact = useSyncExternalStore(chatCache.onChatChanged, () => chatCache.getChat(chatId)?.contact)
  return contact ? getContactName(contact) : null
}
