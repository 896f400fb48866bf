import { infiniteQueryOptions } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'
import { getPagedStaleTimeMs } from '@/lib/network/paged-stale-time'

import { fetchActivityPage } from '../api/activity.api'

export function getActivityEventsOptions(client: AccountClient, actorId: string | null) {
  return infiniteQueryOptions({
    queryKey: ['activity', actorId],
    queryFn: ({ pageParam, signal }) => fetchActivityPage(client, { actorId, cursor: pageParam }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: getPagedStaleTimeMs,
    select: ({ pages }) => pages.flatMap((page) => page.items)
  })
}
