import type { AccountClient } from '@/lib/network/account-client'

import {
  type BusinessProfile,
  type BusinessProfileInput,
  businessProfileSchema
} from '../schemas/business-profile.schema'

export function fetchBusinessProfile(client: AccountClient, signal: AbortSignal): Promise<BusinessProfile> {
  return client.request({ path: '/business-profile', schema: businessProfileSchema, signal })
}

export function saveBusinessProfile(client: AccountClient, body: BusinessProfileInput): Promise<BusinessProfile> {
  return client.request({ method: 'PUT', path: '/business-profile', body, schema: businessProfileSchema })
}
