import { queryOptions } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'

import { fetchBusinessProfile } from '../api/business-profile.api'
import { businessProfileSchema } from '../schemas/business-profile.schema'
import { businessProfileKeys } from './keys'

export function getBusinessProfileOptions(client: AccountClient) {
  return queryOptions({
    queryKey: businessProfileKeys.profile,
    queryFn: ({ signal }) => fetchBusinessProfile(client, signal),
    ...client.queryPersister.getOptions(businessProfileKeys.profile, businessProfileSchema)
  })
}
