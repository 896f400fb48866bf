import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { getPagedStaleTimeMs } from '@/lib/network/paged-stale-time'

import { fetchActivityPage } from '../api/activity.api'
import type { ActivityEvent } from '../schemas/activity-event.schema'

/** The loaded events, newest first. */
export function useActivityEvents(actorId: string | null): UseInfiniteQueryResult<ActivityEvent[]> {
  const client = useAccountClient()
  return useInfiniteQuery({
    queryKey: ['activity', actorId],
    queryFn: ({ pageParam, signal }) => fetchActivityPage(client, { actorId, cursor: pageParam }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: getPagedStaleTimeMs,
    select: ({ pages }) => pages.flatMap((page) => page.items)
  })
}
