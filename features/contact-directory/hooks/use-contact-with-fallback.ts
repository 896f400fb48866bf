import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { useChatCache } from '@/features/chats/store/chat-cache'
import { getContactOptions } from '@/features/contacts/queries/options'
import type { Contact } from '@/features/contacts/schemas/contact.schema'

/** Starts from the copy in the contact's cached chat, so the contact shows at once and offline. */
export function useContactWithFallback(contactId: string): UseQueryResult<Contact> {
  const chatCache = useChatCache()
  return useQuery({
    ...getContactOptions(useAccountClient(), contactId),
    initialData: () => chatCache.getChats().find((chat) => chat.contactId === contactId)?.contact
  })
}
