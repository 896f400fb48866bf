import { queryOptions } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'

import type { AccountClient } from '@/lib/network/account-client'

import { fetchCurrentUser, fetchTeam } from '../api/accounts.api'
import { currentUserSchema, teamMemberSchema } from '../schemas/team.schema'
import { accountKeys } from './keys'

const STALE_TIME_MS = 5 * millisecondsInMinute
const teamSchema = teamMemberSchema.array()

export function getCurrentUserOptions(client: AccountClient) {
  return queryOptions({
    queryKey: accountKeys.currentUser,
    queryFn: () => fetchCurrentUser(client),
    staleTime: STALE_TIME_MS,
    ...client.queryPersister.getOptions(accountKeys.currentUser, currentUserSchema)
  })
}

export function getTeamOptions(client: AccountClient) {
  return queryOptions({
    queryKey: accountKeys.team,
    queryFn: () => fetchTeam(client),
    staleTime: STALE_TIME_MS,
    ...client.queryPersister.getOptions(accountKeys.team, teamSchema)
  })
}
