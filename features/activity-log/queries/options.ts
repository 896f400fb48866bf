import { infiniteQueryOptions } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'
import { getPagedStaleTimeMs } from '@/lib/network/paged-stale-time'
import { getPagingOptions } from '@/lib/network/paging'

import { fetchActivityPage } from '../api/activity.api'

export function getActivityEventsOptions(client: AccountClient, actorId: string | null) {
  return infiniteQueryOptions({
    queryKey: ['activity', actorId],
    ...getPagingOptions((cursor, signal) => fetchActivityPage(client, { actorId, cursor }, signal)),
    staleTime: getPagedStaleTimeMs,
    select: ({ pages }) => pages.flatMap((page) => page.items)
  })
}
