import * as z from 'zod'

import type { AccountClient } from '@/lib/network/account-client'
import { fetchAllPages } from '@/lib/network/paging'

import {
  currentUserSchema,
  teamMemberSchema,
  type Availability,
  type CurrentUser,
  type TeamMember
} from '../schemas/team.schema'

export function fetchCurrentUser(client: AccountClient): Promise<CurrentUser> {
  return client.requestCurrentUser(currentUserSchema)
}

export function fetchTeam(client: AccountClient): Promise<TeamMember[]> {
  return fetchAllPages(client, { path: '/team', itemSchema: teamMemberSchema })
}

export function patchAvailability(client: AccountClient, availability: Availability): Promise<TeamMember> {
  return client.request({ method: 'PATCH', path: '/me', body: availability, schema: teamMemberSchema })
}

export async function revokeDeviceToken(client: AccountClient): Promise<void> {
  await client.request({ method: 'DELETE', path: '/me/device', schema: z.unknown() })
}
