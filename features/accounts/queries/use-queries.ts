import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import type { CurrentUser, TeamMember } from '../schemas/team.schema'
import { getCurrentUserOptions, getTeamOptions } from './options'

export function useCurrentUser(): UseQueryResult<CurrentUser> {
  return useQuery(getCurrentUserOptions(useAccountClient()))
}

export function useTeam(): UseQueryResult<TeamMember[]> {
  return useQuery(getTeamOptions(useAccountClient()))
}

/** Returns undefined while the team loads, and for a null ID or a member who has left. */
export function useTeamMember(memberId: string | null): TeamMember | undefined {
  const options = getTeamOptions(useAccountClient())
  return useQuery({ ...options, select: (team) => team.find((member) => member.id === memberId) }).data
}
