import * as z from 'zod'

import { mediaSchema } from '@/features/media/schemas/media.schema'
import {
  createArraySchema,
  createEnumSchema,
  createLenientNullableSchema,
  numberSchema,
  stringSchema
} from '@/lib/schemas'

const optionalTextSchema = createLenientNullableSchema(stringSchema)

export const contactCardSchema = z.object({
  name: optionalTextSchema,
  phone: optionalTextSchema,
  /** The card's other fields as text, such as its company, email address and street address. */
  details: optionalTextSchema
})
export type ContactCard = z.infer<typeof contactCardSchema>

const orderItemSchema = z.object({
  name: stringSchema,
  quantity: numberSchema,
  /** In the currency's major unit: 12.5 is $12.50. */
  unitPrice: createLenientNullableSchema(numberSchema)
})

/** One invalid item rejects the order, because the others would add up to a wrong total. */
export const orderSchema = z.object({
  items: createArraySchema(orderItemSchema),
  /** An ISO 4217 code. */
  currency: createLenientNullableSchema(z.string().regex(/^[A-Za-z]{3}$/))
})
export type Order = z.infer<typeof orderSchema>

export const formReplySchema = z.object({
  fields: createArraySchema(z.object({ label: stringSchema, value: optionalTextSchema }))
})

/** The ad, post or product from which the customer wrote. */
export const referralSchema = z.object({
  kind: createEnumSchema(['ad', 'post', 'product']).catch('ad'),
  title: optionalTextSchema,
  body: optionalTextSchema,
  url: optionalTextSchema,
  media: createLenientNullableSchema(mediaSchema)
})
export type Referral = z.infer<typeof referralSchema>
