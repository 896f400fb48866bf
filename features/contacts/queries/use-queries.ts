import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult
} from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import { fetchContact, fetchContacts, type ContactListParams } from '../api/contacts.api'
import type { Contact, ContactPage } from '../schemas/contact.schema'
import { contactKeys } from './keys'

function selectContacts(data: InfiniteData<ContactPage>): Contact[] {
  return data.pages.flatMap((page) => page.items)
}

/** Pages in both directions from `params`. The previous list is the placeholder while a new one loads. */
export function useContacts(params: ContactListParams): UseInfiniteQueryResult<Contact[]> {
  const client = useAccountClient()

  function getCursorParams(cursor: string | null): ContactListParams | null {
    return cursor === null ? null : { query: params.query, cursor }
  }

  return useInfiniteQuery({
    queryKey: contactKeys.list(params),
    queryFn: ({ pageParam, signal }) => fetchContacts(client, pageParam, signal),
    initialPageParam: params,
    getNextPageParam: (page) => getCursorParams(page.nextCursor),
    getPreviousPageParam: (page) => getCursorParams(page.previousCursor),
    select: selectContacts,
    placeholderData: keepPreviousData,
    // A list that starts at a letter grows upwards, so a cached copy would no longer start at that letter.
    gcTime: params.startLetter ? 0 : undefined
  })
}

export function useContact(contactId: string): UseQueryResult<Contact> {
  const client = useAccountClient()
  return useQuery({
    queryKey: contactKeys.detail(contactId),
    queryFn: ({ signal }) => fetchContact(client, contactId, signal)
  })
}
