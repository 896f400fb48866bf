import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult
} from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { useMessageStore } from '@/features/messages/store/message-store'

import type { IndexedMessage } from '../utils/cache-search'
import type { SearchTab } from '../utils/result-items'
import { getMessageIndexOptions, getSiteSearchOptions, type SearchPage } from './options'

/** Searches the site. A change of `searchText` or `tab` aborts the request in flight. */
export function useSiteSearch(searchText: string, tab: SearchTab): UseInfiniteQueryResult<InfiniteData<SearchPage>> {
  return useInfiniteQuery(getSiteSearchOptions(useAccountClient(), searchText, tab))
}

/** Reads and normalises the cached messages once for each run of offline searches. */
export function useMessageIndex(): UseQueryResult<IndexedMessage[]> {
  return useQuery(getMessageIndexOptions(useMessageStore()))
}
