import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DelayedSpinner } from '@/components/common/delayed-spinner'
import { loadNextPage, PagingFooter } from '@/components/common/paging-footer'
import { QueryContent } from '@/components/common/query-content'
import { ListSkeleton } from '@/components/ui/skeleton'
import { useIsOffline } from '@/hooks/use-is-offline'
import { useIsSiteUnreachable } from '@/hooks/use-is-site-unreachable'
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus'

import { useSiteSearch } from '../queries/use-queries'
import { CachedResults } from './cached-results'
import { ResultList, type ResultsProps } from './result-list'

/** The site's results. The cache answers instead while the site cannot be reached. */
export function SiteResults(props: ResultsProps): ReactElement {
  const searchQuery = useSiteSearch(props.searchText, props.tab)
  const isOffline = useIsOffline()
  const isSiteUnreachable = useIsSiteUnreachable()
  useRefetchOnFocus(searchQuery.refetch)

  if (isOffline || isSiteUnreachable) return <CachedResults {...props} onRetry={() => void searchQuery.refetch()} />

  return (
    <QueryContent query={searchQuery} skeleton={<ListSkeleton />}>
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
