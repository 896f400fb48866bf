import * as z from 'zod'

import { siteProfileSchema, type SiteProfile } from '@/lib/network/site-profile'
import { createNullableSchema, idSchema, numberSchema, timestampSchema } from '@/lib/schemas'

import { roleSchema } from './team.schema'

/** How many records of each kind exist only on this phone. */
const userDataCountsSchema = z.object({ unsentMessages: z.int(), drafts: z.int(), reminders: z.int() })
export type UserDataCounts = z.infer<typeof userDataCountsSchema>

/** The stored account. Its device token is kept apart, in secure storage. */
export const accountSchema = z.object({
  id: idSchema,
  siteUrl: z.string(),
  label: z.string(),
  role: roleSchema,
  userId: idSchema,
  pushRegistered: z.boolean(),
  addedAt: timestampSchema,
  /** `revoked` is shown as "Reconnect". `removing` marks a removal that the next launch must finish. */
  status: z.enum(['connected', 'revoked', 'removing']),
  /** Absent in a record of version 1.1 until the site has answered `/me`. */
  siteProfile: siteProfileSchema.optional(),
  /** Since when the host has answered 401 in place of the plugin. The account's content is hidden meanwhile. */
  pausedAt: timestampSchema.optional(),
  /** What the revocation deleted. Absent unless `status` is `revoked`, and in a record of version 1.1. */
  deletedCounts: userDataCountsSchema.optional()
})
export type Account = z.infer<typeof accountSchema>

export const SITE_API_VERSION = 1

export const pairingResponseSchema = z.object({
  deviceToken: z.string().min(1),
  role: roleSchema,
  userId: idSchema,
  apiVersion: numberSchema.default(SITE_API_VERSION),
  siteName: createNullableSchema(z.string())
})
export type PairingResponse = z.infer<typeof pairingResponseSchema>

export interface PairingResult extends PairingResponse {
  siteProfile: SiteProfile
}

/** A token that is revoked unless an account holds it. It is kept in secure storage. */
export const trackedTokenSchema = z.object({
  siteUrl: z.string(),
  deviceToken: z.string(),
  siteProfile: siteProfileSchema,
  /** The account under whose ID the token may have been stored. */
  accountId: idSchema.optional(),
  trackedAtMs: z.number()
})
export type TrackedToken = z.infer<typeof trackedTokenSchema>

/** The QR code's payload, with `siteUrl` normalised. */
export interface PairingRequest {
  siteUrl: string
  pairingCode: string
}
