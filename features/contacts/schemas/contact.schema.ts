import * as z from 'zod'

import { createNullableSchema, createPageSchema, idSchema } from '@/lib/schemas'

export const contactSchema = z.object({
  id: idSchema,
  name: createNullableSchema(z.string()),
  /** E.164. Null only for a contact that has a `username`. */
  phone: createNullableSchema(z.string()),
  username: createNullableSchema(z.string()),
  lastChatId: createNullableSchema(idSchema)
})
export type Contact = z.infer<typeof contactSchema>

/** `previousCursor` leads to the contacts before a page that `startLetter` selected. */
export const contactPageSchema = createPageSchema(contactSchema).extend({
  previousCursor: createNullableSchema(idSchema)
})
export type ContactPage = z.infer<typeof contactPageSchema>

export const MAX_CONTACT_NAME_LENGTH = 100

/** Collapses whitespace; a blank name parses as null. */
export const contactNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .max(MAX_CONTACT_NAME_LENGTH)
  .transform((name) => name || null)

/** The body of `PATCH /contacts/:id`. */
export const contactPatchSchema = z.object({ name: contactNameSchema.nullable() })
export type ContactPatch = z.infer<typeof contactPatchSchema>

/** The body of `POST /contacts`. */
export const newContactSchema = contactPatchSchema.extend({ phone: z.e164() })
export type NewContact = z.infer<typeof newContactSchema>

/** The `code` of the 409 response to `POST /contacts` when a contact already has the phone number. */
export const DUPLICATE_CONTACT_CODE = 'duplicate_contact'

export const duplicateContactErrorSchema = z.object({ code: z.literal(DUPLICATE_CONTACT_CODE), contact: contactSchema })
