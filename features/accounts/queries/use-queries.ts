import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'

import { useAccountClient } from '@/context/account-client-context'

import type { CurrentUser, TeamMember } from '../schemas/team.schema'
import { getCurrentUserOptions, getTeamOptions } from './options'

export function useCurrentUser(): UseQueryResult<CurrentUser> {
  return useQuery(getCurrentUserOptions(useAccountClient()))
}

export function useTeam(): UseQueryResult<TeamMember[]> {
  return useQuery(getTeamOptions(useAccountClient()))
}

/** Fetches the team when `isShown` becomes true and then every minute, because sync replays no `team.updated` event. */
export function usePolledTeam(isShown: boolean): UseQueryResult<TeamMember[]> {
  const options = getTeamOptions(useAccountClient())
  return useQuery({ ...options, enabled: isShown, staleTime: 0, refetchInterval: millisecondsInMinute })
}

/** Returns undefined while the team loads, and for a null ID or a member who has left. */
export function useTeamMember(memberId: string | null): TeamMember | undefined {
  const options = getTeamOptions(useAccountClient())
  return useQuery({ ...options, select: (team) => team.find((member) => member.id === memberId) }).data
}
