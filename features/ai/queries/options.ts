import { queryOptions } from '@tanstack/react-query'

import type { LocalAI } from '@/adapters/local-ai'

import { aiKeys } from './keys'

const DOWNLOAD_POLL_INTERVAL_MS = 10_000

/** Checked again on every return to the foreground, because the user can switch the model off in the system settings. */
export function getAiAvailabilityOptions(localAI: LocalAI) {
  return queryOptions({
    queryKey: aiKeys.availability,
    queryFn: () => localAI.getAvailability(),
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
    refetchInterval: (query) => query.state.data === 'downloading' && DOWNLOAD_POLL_INTERVAL_MS
  })
}
