import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CacheNotice } from '@/components/common/cache-notice'
import { QueryContent } from '@/components/common/query-content'
import { ListSkeleton } from '@/components/ui/skeleton'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import { parseSearchQuery } from '@/lib/text/text-search'

import { useMessageIndex } from '../queries/use-queries'
import { searchCache } from '../utils/cache-search'
import { ResultList, type ResultsProps } from './result-list'

/** Searches the cached chats and messages, for when the site cannot be reached. */
export function CachedResults({ searchText, onRetry, ...props }: ResultsProps & { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('search')
  const messageIndexQuery = useMessageIndex()
  const results = searchCache(useCachedChats(), messageIndexQuery.data ?? [], parseSearchQuery(searchText))

  return (
    <>
      <CacheNotice message={t('cachedNotice')} onRetry={onRetry} />
      <QueryContent query={messageIndexQuery} skeleton={<ListSkeleton />}>
        {() => <ResultList {...props} searchText={searchText} pages={[results]} />}
      </QueryContent>
    </>
  )
}
