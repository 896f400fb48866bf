import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import { saveBusinessProfile } from '../api/business-profile.api'
import type { BusinessProfile, BusinessProfileInput } from '../schemas/business-profile.schema'
import { businessProfileKeys } from './keys'

export function useSaveBusinessProfile(): UseMutationResult<BusinessProfile, Error, BusinessProfileInput> {
  const client = useAccountClient()
  return useMutation({
    mutationFn: (input) => saveBusinessProfile(client, input),
    async onSuccess(profile) {
      await client.queryClient.cancelQueries({ queryKey: businessProfileKeys.profile })
      client.queryClient.setQueryData(businessProfileKeys.profile, profile)
    }
  })
}
