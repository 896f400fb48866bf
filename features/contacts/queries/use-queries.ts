import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import type { ContactListParams } from '../api/contacts.api'
import { getContactListOptions, type LoadedContacts } from './options'

/** The previous list is the placeholder while the list for new `params` loads. */
export function useContacts(params: ContactListParams): UseInfiniteQueryResult<LoadedContacts> {
  return useInfiniteQuery({ ...getContactListOptions(useAccountClient(), params), placeholderData: keepPreviousData })
}
