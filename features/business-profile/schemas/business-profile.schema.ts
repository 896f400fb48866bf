import * as z from 'zod'

import { mediaSchema } from '@/features/media/schemas/media.schema'
import { shopLocationSchema } from '@/lib/location'
import { createArraySchema, createLenientNullableSchema, createNullableSchema, idSchema } from '@/lib/schemas'

export const MAX_ABOUT_LENGTH = 139
export const MAX_DESCRIPTION_LENGTH = 512
export const MAX_EMAIL_LENGTH = 128
export const MAX_WEBSITE_LENGTH = 256
export const MAX_ADDRESS_LENGTH = 256
const MAX_WEBSITE_COUNT = 2

const optionalTextSchema = createNullableSchema(z.string()).transform((text) => text ?? '')

export const businessProfileSchema = z.object({
  about: optionalTextSchema,
  description: optionalTextSchema,
  email: optionalTextSchema,
  websites: createNullableSchema(createArraySchema(z.string())).transform((websites) => websites ?? []),
  photoMediaId: createNullableSchema(idSchema),
  photo: createLenientNullableSchema(mediaSchema),
  location: createLenientNullableSchema(shopLocationSchema)
})
export type BusinessProfile = z.infer<typeof businessProfileSchema>

/** The body of `PUT /business-profile`. */
export const businessProfileInputSchema = z.object({
  about: z.string().min(1).max(MAX_ABOUT_LENGTH),
  description: z.string().max(MAX_DESCRIPTION_LENGTH),
  email: z.string().max(MAX_EMAIL_LENGTH),
  websites: z.array(z.url({ protocol: /^https?$/ }).max(MAX_WEBSITE_LENGTH)).max(MAX_WEBSITE_COUNT),
  photoMediaId: idSchema.nullable(),
  /** Only for a site with the `locations` capability. Without it, the site keeps the stored location. */
  location: shopLocationSchema.nullish()
})
export type BusinessProfileInput = z.infer<typeof businessProfileInputSchema>
