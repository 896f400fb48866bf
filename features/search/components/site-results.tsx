import type { ReactElement } from 'react'

import { loadNextPage, PagingFooter } from '@/components/common/paging-footer'
import { QueryContent } from '@/components/common/query-content'
import { useChatCache } from '@/features/chats/store/chat-cache'
import { useIsOffline } from '@/hooks/use-is-offline'
import { useIsSiteUnreachable } from '@/hooks/use-is-site-unreachable'
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus'
import { parseSearchQuery } from '@/lib/text/text-search'

import { useSiteSearch } from '../queries/use-queries'
import { findPartialResults } from '../utils/cache-search'
import { hasResults } from '../utils/result-items'
import { CachedResults } from './cached-results'
import { ResultList, type ResultsProps } from './result-list'

interface SiteResultsProps extends ResultsProps {
  /** The trimmed text in the field. `searchText` follows it after the debounce delay. */
  inputText: string
}

/** The site's results. Shows cached matches while the request is pending or the site is unreachable. */
export function SiteResults({ inputText, ...props }: SiteResultsProps): ReactElement {
  const chatCache = useChatCache()
  const searchQuery = useSiteSearch(props.searchText, props.tab)
  const isOffline = useIsOffline()
  const isSiteUnreachable = useIsSiteUnreachable()
  useRefetchOnFocus(searchQuery.refetch, searchQuery.isStale)

  if (isOffline || isSiteUnreachable) {
    return <CachedResults {...props} searchText={inputText} onRetry={() => void searchQuery.refetch()} />
  }

  const firstPage = searchQuery.data?.pages[0]
  const partialResults = findPartialResults(chatCache.getChats(), firstPage, parseSearchQuery(inputText))
  const partialList = <ResultList {...props} searchText={inputText} pages={[partialResults]} isPartial />
  // The empty state stays while the user extends a query without results, instead of alternating with the skeleton.
  const isStillEmpty =
    firstPage && inputText.startsWith(firstPage.searchText) && !hasResults([firstPage, partialResults], props.tab)

  return (
    <QueryContent query={searchQuery} skeleton={partialList}>
      {({ pages }) =>
        isStillEmpty || firstPage?.searchText === inputText ? (
          <ResultList
            {...props}
            searchText={firstPage.searchText}
            pages={pages}
            onEndReached={() => loadNextPage(searchQuery)}
            ListFooterComponent={<PagingFooter query={searchQuery} />}
          />
        ) : (
          partialList
        )
      }
    </QueryContent>
  )
}
