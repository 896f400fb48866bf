import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { AiAvailability } from '@/adapters/local-ai'
import { useAdapters } from '@/context/adapters-context'

import { aiKeys } from '../queries/keys'

const DOWNLOAD_POLL_INTERVAL_MS = 10_000

/** Checked again on every return to the foreground, because the user can switch the model off in the system settings. */
export function useAiAvailability(): UseQueryResult<AiAvailability> {
  const { localAI } = useAdapters()
  return useQuery({
    queryKey: aiKeys.availability,
    queryFn: () => localAI.getAvailability(),
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
    refetchInterval: (query) => query.state.data === 'downloading' && DOWNLOAD_POLL_INTERVAL_MS
  })
}

export function useIsAiAvailable(): boolean {
  return useAiAvailability().data === 'available'
}
