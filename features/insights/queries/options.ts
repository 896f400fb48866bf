import { queryOptions } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'

import { fetchInsights } from '../api/insights.api'

export function getInsightsOptions(client: AccountClient, dayCount: number) {
  return queryOptions({
    queryKey: ['insights', dayCount],
    queryFn: ({ signal }) => fetchInsights(client, dayCount, signal)
  })
}
