import * as z from 'zod'

import { shopLocationSchema } from '@/lib/location'
import { siteDeclarationSchema } from '@/lib/network/site-profile'
import { ROLES } from '@/lib/permissions'
import {
  booleanSchema,
  createArraySchema,
  createFallbackSchema,
  createLenientNullableSchema,
  createNullableSchema,
  idSchema,
  timestampSchema
} from '@/lib/schemas'

/** An unknown role gets the fewest permissions. */
export const roleSchema = z.string().toLowerCase().pipe(z.enum(ROLES).catch('support'))

/** The body of `PATCH /me`. A null `awayUntil` lasts until the user changes it. */
export const availabilitySchema = z.object({ isAway: booleanSchema, awayUntil: createNullableSchema(timestampSchema) })
export type Availability = z.infer<typeof availabilitySchema>

const optionalAvailabilityFields = {
  isAway: createFallbackSchema(booleanSchema, false),
  awayUntil: createLenientNullableSchema(timestampSchema)
}

export const teamMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  role: roleSchema,
  ...optionalAvailabilityFields
})
export type TeamMember = z.infer<typeof teamMemberSchema>

export const currentUserSchema = siteDeclarationSchema.extend({
  name: z.string(),
  role: roleSchema,
  siteName: createNullableSchema(z.string()),
  location: createLenientNullableSchema(shopLocationSchema),
  acceptedAudioTypes: createArraySchema(z.string()).default([]),
  /** The MIME types of the documents that the site can send besides those that the messaging platform lists. */
  extraFileTypes: createFallbackSchema(createArraySchema(z.string()), []),
  ...optionalAvailabilityFields
})
export type CurrentUser = z.infer<typeof currentUserSchema>
