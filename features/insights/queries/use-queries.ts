import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import type { ComparableInsights } from '../schemas/insights.schema'
import { getInsightsOptions } from './options'

export function useInsights(dayCount: number): UseQueryResult<ComparableInsights> {
  return useQuery(getInsightsOptions(useAccountClient(), dayCount))
}
