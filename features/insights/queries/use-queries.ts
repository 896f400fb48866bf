import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import type { Insights } from '../schemas/insights.schema'
import { getInsightsOptions } from './options'

export function useInsights(dayCount: number): UseQueryResult<Insights> {
  return useQuery(getInsightsOptions(useAccountClient(), dayCount))
}
