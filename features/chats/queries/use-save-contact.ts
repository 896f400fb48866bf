import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { updateContact } from '@/features/contacts/api/contacts.api'
import { cacheSavedContact } from '@/features/contacts/queries/use-mutations'
import type { Contact, ContactPatch } from '@/features/contacts/schemas/contact.schema'
import { reportBackgroundError } from '@/lib/error-reporter'

import { useChatCache } from '../store/chat-cache'

/** Changes a contact. Its cached chat holds a copy, and is fetched again because the socket may be down. */
export function useSaveContact(contactId: string): UseMutationResult<Contact, Error, ContactPatch> {
  const client = useAccountClient()
  const chatCache = useChatCache()

  return useMutation({
    mutationFn: (patch) => updateContact(client, contactId, patch),
    onSuccess(contact) {
      const chat = contact.lastChatId !== null && chatCache.getChat(contact.lastChatId)
      if (chat) chatCache.loadChat(chat.id).catch(reportBackgroundError)
      return cacheSavedContact(client.queryClient, contact)
    }
  })
}
