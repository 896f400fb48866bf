import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { getCurrentUserOptions } from '@/features/accounts/queries/options'

import { updateBusinessProfile } from '../api/business-profile.api'
import type { BusinessProfile, BusinessProfileInput } from '../schemas/business-profile.schema'
import { businessProfileKeys } from './keys'

export function useSaveBusinessProfile(): UseMutationResult<BusinessProfile, Error, Partial<BusinessProfileInput>> {
  const client = useAccountClient()
  return useMutation({
    mutationFn: (changes) => updateBusinessProfile(client, changes),
    async onSuccess(profile) {
      await client.queryClient.cancelQueries({ queryKey: businessProfileKeys.profile })
      client.queryClient.setQueryData(businessProfileKeys.profile, profile)
      client.queryClient.setQueryData(
        getCurrentUserOptions(client).queryKey,
        (user) => user && { ...user, location: profile.location }
      )
    }
  })
}
