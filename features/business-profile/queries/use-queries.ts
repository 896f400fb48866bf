import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import { fetchBusinessProfile } from '../api/business-profile.api'
import { type BusinessProfile, businessProfileSchema } from '../schemas/business-profile.schema'
import { businessProfileKeys } from './keys'

export function useBusinessProfile(): UseQueryResult<BusinessProfile> {
  const client = useAccountClient()
  return useQuery({
    queryKey: businessProfileKeys.profile,
    queryFn: ({ signal }) => fetchBusinessProfile(client, signal),
    ...client.queryPersister.getOptions(businessProfileKeys.profile, businessProfileSchema)
  })
}
