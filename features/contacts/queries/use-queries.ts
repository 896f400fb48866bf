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

/** Pages in both directions from `params`. The previous list is the placeholder while a new one loads. */
export function useContacts(params: ContactListParams): UseInfiniteQueryResult<LoadedContacts> {
  const client = useAccountClient()
  const initialPageParam: PageRequest = { params, cursor: null }

  return useInfiniteQuery({
    queryKey: contactKeys.list(params),
    queryFn: ({ pageParam, signal }) => fetchContacts(client, params, pageParam.cursor, signal),
    initialPageParam,
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { params, cursor: nextCursor }),
    getPreviousPageParam: ({ previousCursor }) => (previousCursor === null ? null : { params, cursor: previousCursor }),
    select: selectContacts,
    placeholderData: keepPreviousData,
    // A list that starts at a letter grows upwards, so a cached copy would no longer start at that letter.
    gcTime: params.startLetter ? 0 : undefined
  })
}

export function useContact(contactId: string, getInitialContact: () => Contact | undefined): UseQueryResult<Contact> {
  const client = useAccountClient()
  return useQuery({
    queryKey: contactKeys.detail(contactId),
    queryFn: ({ signal }) => fetchContact(client, contactId, signal),
    initialData: getInitialContact
  })
}
