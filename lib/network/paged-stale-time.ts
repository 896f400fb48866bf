import type { InfiniteData } from '@tanstack/react-query'

const MAX_SHORT_LIST_PAGE_COUNT = 4
const STALE_TIME_PER_PAGE_MS = 5000

/** A `staleTime` for paged lists. A refetch requests every loaded page again, so a long list is refetched less often. */
export function getPagedStaleTimeMs(query: { state: { data?: InfiniteData<unknown> } }): number {
  const pageCount = query.state.data?.pages.length ?? 0
  return pageCount <= MAX_SHORT_LIST_PAGE_COUNT ? 0 : pageCount * STALE_TIME_PER_PAGE_MS
}
