import type { AccountClient } from '@/lib/network/account-client'

import {
  type BusinessProfile,
  type BusinessProfileInput,
  businessProfileSchema
} from '../schemas/business-profile.schema'

export function fetchBusinessProfile(client: AccountClient, signal?: AbortSignal): Promise<BusinessProfile> {
  return client.request({ path: '/business-profile', schema: businessProfileSchema, signal })
}

/** `PUT` replaces the whole profile, so `changes` are merged into the site's current one. */
export async function updateBusinessProfile(
  client: AccountClient,
  changes: Partial<BusinessProfileInput>
): Promise<BusinessProfile> {
  const profile = { ...(await fetchBusinessProfile(client)), ...changes }
  const { about, description, email, websites, photoMediaId } = profile
  const location = client.hasCapability('locations') ? profile.location : undefined
  const body: BusinessProfileInput = { about, description, email, websites, photoMediaId, location }
  return client.request({ method: 'PUT', path: '/business-profile', body, schema: businessProfileSchema })
}
