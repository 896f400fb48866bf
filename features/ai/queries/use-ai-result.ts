import { type QueryKey, useQuery } from '@tanstack/react-query'

import type { LocalAI } from '@/adapters/local-ai'
import { useAdapters } from '@/context/adapters-context'

/** The tool is running while `data` is undefined and `error` is null. */
export interface AiResult<Data> {
  data: Data | undefined
  error: Error | null
  retry: () => void
}

/** Runs a tool once per `queryKey` and caches its result in memory. Unmounting or changing the key cancels it. */
export function useAiResult<Data>(
  queryKey: QueryKey,
  runTool: (localAI: LocalAI, signal: AbortSignal) => Promise<Data>
): AiResult<Data> {
  const { localAI } = useAdapters()
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => runTool(localAI, signal),
    staleTime: Infinity,
    retry: false,
    refetchOnReconnect: false
  })
  return { data, error, retry: () => void refetch() }
}
