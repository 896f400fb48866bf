import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DelayedSpinner } from '@/components/common/delayed-spinner'
import { loadNextPage, PagingFooter } from '@/components/common/paging-footer'
import { QueryContent } from '@/components/common/query-content'
import { useIsOffline } from '@/hooks/use-is-offline'
import { useIsSiteUnreachable } from '@/hooks/use-is-site-unreachable'
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus'

import { useSiteSearch } from '../queries/use-queries'
import { CachedResults } from './cached-results'
import { PendingResults } from './pending-results'
import { ResultList, type ResultsProps } from './result-list'

interface SiteResultsProps extends ResultsProps {
  /** The text in the field. `searchText` follows it after the debounce delay, and starts empty. */
  inputText: string
}

/** The site's results. The cache answers instead while the site cannot be reached. */
export function SiteResults({ inputText, ...props }: SiteResultsProps): ReactElement {
  const searchQuery = useSiteSearch(props.searchText, props.tab)
  const isOffline = useIsOffline()
  const isSiteUnreachable = useIsSiteUnreachable()
  useRefetchOnFocus(searchQuery.refetch, searchQuery.isStale)

  if (props.searchText !== '' && (isOffline || isSiteUnreachable)) {
    return <CachedResults {...props} onRetry={() => void searchQuery.refetch()} />
  }

  return (
    <QueryContent query={searchQuery} skeleton={<PendingResults {...props} searchText={inputText} />}>
      {({ pages }) => (
        <View className='flex-1'>
          <ResultList
            {...props}
            pages={pages}
            searchText={pages[0]?.searchText ?? ''}
            onEndReached={() => loadNextPage(searchQuery)}
            ListFooterComponent={<PagingFooter query={searchQuery} />}
          />
          {pages[0]?.searchText !== props.searchText && <DelayedSpinner />}
        </View>
      )}
    </QueryContent>
  )
}
