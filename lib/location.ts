import * as z from 'zod'

import { createLenientNullableSchema, createNullableSchema, createNumberSchema } from './schemas'

export const coordinatesSchema = z.object({
  latitude: createNumberSchema(z.number().min(-90).max(90)),
  longitude: createNumberSchema(z.number().min(-180).max(180))
})
export type Coordinates = z.infer<typeof coordinatesSchema>

/** The `location` of the business profile and of `/me`. */
export const shopLocationSchema = coordinatesSchema.extend({ address: createLenientNullableSchema(z.string()) })

/** The `location` of a message. */
export const locationSchema = shopLocationSchema.extend({ name: createNullableSchema(z.string()) })
export type MessageLocation = z.infer<typeof locationSchema>

/** Six decimal digits locate a point within about 11 centimetres. */
export const COORDINATE_DIGIT_COUNT = 6

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(COORDINATE_DIGIT_COUNT)}, ${longitude.toFixed(COORDINATE_DIGIT_COUNT)}`
}
