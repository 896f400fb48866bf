import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import { patchAvailability } from '../api/accounts.api'
import type { Availability, TeamMember } from '../schemas/team.schema'
import { applyTeamMember } from './team-cache'

export function useSetAvailability(): UseMutationResult<TeamMember, Error, Availability> {
  const client = useAccountClient()
  return useMutation({
    // Two quick changes reach the site in order.
    scope: { id: 'availability' },
    mutationFn: (availability) => patchAvailability(client, availability),
    onSuccess: (member) => applyTeamMember(client, member)
  })
}
