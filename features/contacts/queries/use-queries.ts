import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult
} from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import { fetchContact, type ContactListParams } from '../api/contacts.api'
import type { Contact } from '../schemas/contact.schema'
import { contactKeys } from './keys'
import { getContactListOptions, type LoadedContacts } from './options'

/** The previous list is the placeholder while the list for new `params` loads. */
export function useContacts(params: ContactListParams): UseInfiniteQueryResult<LoadedContacts> {
  return useInfiniteQuery({ ...getContactListOptions(useAccountClient(), params), placeholderData: keepPreviousData })
}

export function useContact(contactId: string, getInitialContact: () => Contact | undefined): UseQueryResult<Contact> {
  const client = useAccountClient()
  return useQuery({
    queryKey: contactKeys.detail(contactId),
    queryFn: ({ signal }) => fetchContact(client, contactId, signal),
    initialData: getInitialContact
  })
}
