import * as z from 'zod'

import { missedPushesSchema, type MissedPushes, type PushRegistration } from '@/adapters/push.schema'
import type { AccountClient } from '@/lib/network/account-client'

export async function putPushRegistration(client: AccountClient, registration: PushRegistration): Promise<void> {
  await client.request({ method: 'PUT', path: '/me/push', body: registration, schema: z.unknown() })
}

export async function deletePushRegistration(client: AccountClient): Promise<void> {
  await client.request({ method: 'DELETE', path: '/me/push', schema: z.unknown() })
}

/** With a null `cursor`, the site returns only the current cursor. */
export function fetchMissedPushes(client: AccountClient, cursor: string | null): Promise<MissedPushes> {
  return client.request({ path: '/me/pushes', params: { cursor }, schema: missedPushesSchema })
}

export async function requestTestPush(client: AccountClient): Promise<void> {
  await client.request({ method: 'POST', path: '/me/pushes/test', schema: z.unknown() })
}
