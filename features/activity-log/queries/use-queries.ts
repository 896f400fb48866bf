import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import type { ActivityEvent } from '../schemas/activity-event.schema'
import { getActivityEventsOptions } from './options'

/** The loaded events, newest first. */
export function useActivityEvents(actorId: string | null): UseInfiniteQueryResult<ActivityEvent[]> {
  return useInfiniteQuery(getActivityEventsOptions(useAccountClient(), actorId))
}
