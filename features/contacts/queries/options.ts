import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'
import { getPagedStaleTimeMs } from '@/lib/network/paged-stale-time'

import { fetchContact, fetchContacts, type ContactListParams } from '../api/contacts.api'
import type { Contact, ContactPage } from '../schemas/contact.schema'
import { contactKeys } from './keys'

export interface LoadedContacts {
  contacts: Contact[]
  /** The parameters that `contacts` answer. For placeholder data they differ from the requested ones. */
  params: ContactListParams
}

interface PageRequest {
  params: ContactListParams
  cursor: string | null
}

function selectContacts({ pages, pageParams }: InfiniteData<ContactPage, PageRequest>): LoadedContacts {
  return { contacts: pages.flatMap((page) => page.items), params: pageParams[0]?.params ?? {} }
}

/** Pages in both directions from `params`. */
export function getContactListOptions(client: AccountClient, params: ContactListParams = {}) {
  const initialPageParam: PageRequest = { params, cursor: null }

  return infiniteQueryOptions({
    queryKey: contactKeys.list(params),
    queryFn: ({ pageParam, signal }) => fetchContacts(client, params, pageParam.cursor, signal),
    initialPageParam,
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { params, cursor: nextCursor }),
    getPreviousPageParam: ({ previousCursor }) => (previousCursor === null ? null : { params, cursor: previousCursor }),
    select: selectContacts,
    staleTime: getPagedStaleTimeMs,
    // A list that starts at a letter grows upwards, so a cached copy would no longer start at that letter.
    gcTime: params.startLetter ? 0 : undefined
  })
}

export function getContactOptions(client: AccountClient, contactId: string) {
  return queryOptions({
    queryKey: contactKeys.detail(contactId),
    queryFn: ({ signal }) => fetchContact(client, contactId, signal)
  })
}
