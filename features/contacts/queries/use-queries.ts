import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import type { ContactListParams } from '../api/contacts.api'
import type { Contact } from '../schemas/contact.schema'
import { getContactListOptions, type LoadedContacts } from './options'

/** The previous list is the placeholder while the list for new `params` loads. */
export function useContacts(params: ContactListParams): UseInfiniteQueryResult<LoadedContacts> {
  return useInfiniteQuery({ ...getContactListOptions(useAccountClient(), params), placeholderData: keepPreviousData })
}

/** Returns the contacts in the loaded pages of the unfiltered list, without a request. */
export function useLoadedContacts(): Contact[] {
  return useInfiniteQuery({ ...getContactListOptions(useAccountClient()), enabled: false }).data?.contacts ?? []
}
