import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import type { BusinessProfile } from '../schemas/business-profile.schema'
import { getBusinessProfileOptions } from './options'

export function useBusinessProfile(): UseQueryResult<BusinessProfile> {
  return useQuery(getBusinessProfileOptions(useAccountClient()))
}
