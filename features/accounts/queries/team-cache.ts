import type { AccountClient } from '@/lib/network/account-client'

import type { CurrentUser, TeamMember } from '../schemas/team.schema'
import { accountKeys } from './keys'

/** Applies a change of one member to the cached team and, if it is the user's own, to the cached `/me`. */
export function applyTeamMember({ queryClient, userId }: AccountClient, member: TeamMember): void {
  const { id, isAway, awayUntil } = member
  queryClient.setQueryData<TeamMember[]>(
    accountKeys.team,
    (team) => team?.map((other) => (other.id === id ? member : other)),
    {
      // The other members are no fresher than before.
      updatedAt: queryClient.getQueryState(accountKeys.team)?.dataUpdatedAt
    }
  )
  if (id === userId) {
    queryClient.setQueryData<CurrentUser>(accountKeys.currentUser, (user) => user && { ...user, isAway, awayUntil })
  }
}
