import { useMutation, type QueryClient, type UseMutationResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { reportError } from '@/lib/error-reporter'

import { createContact, getDuplicateContact } from '../api/contacts.api'
import type { Contact, NewContact } from '../schemas/contact.schema'
import { contactKeys } from './keys'

export async function cacheSavedContact(queryClient: QueryClient, contact: Contact): Promise<void> {
  // A read that started before the save would otherwise overwrite it.
  await queryClient.cancelQueries({ queryKey: contactKeys.detail(contact.id) })
  queryClient.setQueryData(contactKeys.detail(contact.id), contact)
  void queryClient.invalidateQueries({ queryKey: contactKeys.lists })
}

/** Reports every failure except a duplicate, which the caller reads with `getDuplicateContact`. */
export function useCreateContact(): UseMutationResult<Contact, Error, NewContact> {
  const client = useAccountClient()
  return useMutation({
    mutationFn: (contact) => createContact(client, contact),
    onSuccess: (contact) => cacheSavedContact(client.queryClient, contact),
    onError(error) {
      if (getDuplicateContact(error) === null) reportError(error)
    },
    meta: { hasInlineError: true }
  })
}
