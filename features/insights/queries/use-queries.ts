import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import { fetchInsights } from '../api/insights.api'
import type { Insights } from '../schemas/insights.schema'

export function useInsights(dayCount: number): UseQueryResult<Insights> {
  const client = useAccountClient()
  return useQuery({
    queryKey: ['insights', dayCount],
    queryFn: ({ signal }) => fetchInsights(client, dayCount, signal)
  })
}
