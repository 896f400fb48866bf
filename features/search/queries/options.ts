import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query'

import type { MessageStore } from '@/features/messages/store/message-store'
import type { AccountClient } from '@/lib/network/account-client'
import { getPagedStaleTimeMs } from '@/lib/network/paged-stale-time'
import { getPagingOptions } from '@/lib/network/paging'

import { fetchSearchResults } from '../api/search.api'
import type { SearchResults } from '../schemas/search.schema'
import { createMessageIndex } from '../utils/cache-search'
import type { SearchTab } from '../utils/result-items'
import { searchKeys } from './keys'

export interface SearchPage extends SearchResults {
  /** The query that the page was requested for. For placeholder data it differs from the current query. */
  searchText: string
  /** The cursor of the requested tab's group. The All tab has only one page. */
  nextCursor: string | null
}

type SearchPages = InfiniteData<SearchPage, string | null>

export function getSiteSearchOptions(client: AccountClient, searchText: string, tab: SearchTab) {
  const kind = tab === 'all' ? undefined : tab

  return infiniteQueryOptions({
    queryKey: searchKeys.results(searchText, tab),
    ...getPagingOptions(async (cursor, signal): Promise<SearchPage> => {
      const results = await fetchSearchResults(client, { query: searchText, kind, cursor }, signal)
      return { ...results, searchText, nextCursor: kind ? results[kind].nextCursor : null }
    }),
    enabled: searchText !== '',
    staleTime: getPagedStaleTimeMs,
    // The All tab holds the first page of every other tab. While typing, a tab keeps its previous results.
    placeholderData: (previousData, previousQuery) =>
      client.queryClient.getQueryData<SearchPages>(searchKeys.results(searchText, 'all')) ??
      (previousQuery?.queryKey.at(-1) === tab ? previousData : undefined)
  })
}

export function getMessageIndexOptions(messageStore: MessageStore) {
  return queryOptions({
    queryKey: searchKeys.messageIndex,
    queryFn: async () => createMessageIndex(await messageStore.readAllMessages()),
    structuralSharing: false,
    gcTime: 0
  })
}
