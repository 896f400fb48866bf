import * as z from 'zod'

import {
  booleanSchema,
  createArraySchema,
  createFallbackSchema,
  createLenientNullableSchema,
  createNumberSchema,
  idSchema
} from '../schemas'
import { ApiError } from './api-error'
import { parseResponse } from './parse-response'
import { hasApiHeader, type SiteResponse } from './site-response'

/** The optional parts of the site API. docs/site-api.md defines each. */
export const CAPABILITIES = [
  'method_override',
  'mentions',
  'availability',
  'workload',
  'assign_on_reply',
  'contact_details',
  'blocking',
  'chat_search',
  'media_sources',
  'saved_reply_media',
  'waveforms',
  'locations'
] as const
export type Capability = (typeof CAPABILITIES)[number]

/** The fields of `GET /me` that the account client itself reads. */
export const siteDeclarationSchema = z.object({
  userId: idSchema,
  /** Unknown names are kept, so a later version of the app finds them in storage. */
  capabilities: createFallbackSchema(createArraySchema(z.string()), []),
  maxUploadBytes: createLenientNullableSchema(createNumberSchema(z.number().positive()))
})

/** What a site supports, as of its latest successful `/pair` or `/me`. It is stored with the account. */
export const siteProfileSchema = siteDeclarationSchema.omit({ userId: true }).extend({ hasApiHeader: booleanSchema })
export type SiteProfile = z.infer<typeof siteProfileSchema>

/** The profile of a site that implements nothing optional. */
export const BASE_SITE_PROFILE: SiteProfile = { hasApiHeader: false, capabilities: [], maxUploadBytes: null }

/** Reads a response to `GET /me`. Throws an `ApiError` if it is an error, or if it describes another user. */
export function readSiteProfile(
  response: SiteResponse,
  expectedUserId: string,
  isApiHeaderExpected: boolean
): SiteProfile {
  const { userId, ...declaration } = parseResponse(response, siteDeclarationSchema, isApiHeaderExpected)
  if (userId !== expectedUserId) throw new ApiError('invalid_response', { defect: { type: 'other_user' } })
  return { ...declaration, hasApiHeader: hasApiHeader(response) }
}
