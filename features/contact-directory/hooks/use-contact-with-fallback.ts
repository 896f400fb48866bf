import type { UseQueryResult } from '@tanstack/react-query'

import { useChatCache } from '@/features/chats/store/chat-cache'
import { useContact } from '@/features/contacts/queries/use-queries'
import type { Contact } from '@/features/contacts/schemas/contact.schema'

/** Starts from the copy in the contact's cached chat, so the contact shows at once and offline. */
export function useContactWithFallback(contactId: string): UseQueryResult<Contact> {
  const chatCache = useChatCache()
  return useContact(contactId, () => chatCache.getChats().find((chat) => chat.contactId === contactId)?.contact)
}
