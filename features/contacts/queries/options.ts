import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'
import { getPagedStaleTimeMs } from '@/lib/network/paged-stale-time'
import { getPagingOptions, getUnusedCursor } from '@/lib/network/paging'

import { fetchContact, fetchContacts, type ContactListParams } from '../api/contacts.api'
import type { Contact, ContactPage } from '../schemas/contact.schema'
import { contactKeys } from './keys'

export interface LoadedContacts {
  contacts: Contact[]
  /** The parameters of the request for `contacts`. For placeholder data they differ from the current ones. */
  params: ContactListParams
}

function selectContacts({ pages }: InfiniteData<ContactPage & { params: ContactListParams }>): LoadedContacts {
  // A contact that was renamed between two page requests can be in both pages.
  const contactsById = new Map(pages.flatMap((page) => page.items).map((contact) => [contact.id, contact]))
  return { contacts: [...contactsById.values()], params: pages[0]?.params ?? {} }
}

/** The list pages forwards and backwards from the first page that `params` select. */
export function getContactListOptions(client: AccountClient, params: ContactListParams = {}) {
  return infiniteQueryOptions({
    queryKey: contactKeys.list(params),
    ...getPagingOptions(async (cursor, signal) => ({
      ...(await fetchContacts(client, params, cursor, signal)),
      params
    })),
    getPreviousPageParam: (page, _pages, _cursor, usedCursors) => getUnusedCursor(page.previousCursor, usedCursors),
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
