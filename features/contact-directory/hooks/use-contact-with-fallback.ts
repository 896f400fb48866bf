import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useAccountClient } from '@/context/account-client-context'
import { useChatCache } from '@/features/chats/store/chat-cache'
import { contactKeys } from '@/features/contacts/queries/keys'
import { getContactOptions } from '@/features/contacts/queries/options'
import type { Contact } from '@/features/contacts/schemas/contact.schema'

/** Starts from the copy in the contact's cached chat, so it shows at once and offline, and follows that copy. */
export function useContactWithFallback(contactId: string): UseQueryResult<Contact> {
  const chatCache = useChatCache()
  const client = useAccountClient()

  useEffect(
    () =>
      chatCache.onChatChanged(({ contact }) => {
        if (contact.id === contactId) client.queryClient.setQueryData(contactKeys.detail(contactId), contact)
      }),
    [chatCache, client, contactId]
  )

  return useQuery({
    ...getContactOptions(client, contactId),
    initialData: () => chatCache.getChats().find((chat) => chat.contactId === contactId)?.contact
  })
}
