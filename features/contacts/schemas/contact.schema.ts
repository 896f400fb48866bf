import * as z from 'zod'

import {
  booleanSchema,
  createFallbackSchema,
  createLenientNullableSchema,
  createNullableSchema,
  createPageSchema,
  idSchema,
  stringSchema,
  timestampSchema
} from '@/lib/schemas'
import { countCharacters } from '@/lib/text/text-length'

export const contactSchema = z.object({
  id: idSchema,
  name: createNullableSchema(z.string()),
  /** E.164. Null only for a contact that has a `username`. */
  phone: createNullableSchema(z.string()),
  username: createNullableSchema(z.string()),
  lastChatId: createNullableSchema(idSchema),
  /** Shared by the team, and never sent to the customer. */
  note: createLenientNullableSchema(stringSchema),
  createdAt: createLenientNullableSchema(timestampSchema),
  isBlocked: createFallbackSchema(booleanSchema, false),
  isMarketingOptedOut: createFallbackSchema(booleanSchema, false)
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

export const MAX_CONTACT_NOTE_LENGTH = 1000

/** A blank note parses as null. */
export const contactNoteSchema = z
  .string()
  .trim()
  .refine(
    (note) => countCharacters(note) <= MAX_CONTACT_NOTE_LENGTH,
    `Expected at most ${MAX_CONTACT_NOTE_LENGTH} characters`
  )
  .transform((note) => note || null)

/** The body of `PATCH /contacts/:id`. `note` needs the capability `contact_details`, and `isBlocked` needs `blocking`. */
export const contactPatchSchema = z
  .object({ name: contactNameSchema.nullable(), note: contactNoteSchema.nullable(), isBlocked: z.boolean() })
  .partial()
export type ContactPatch = z.infer<typeof contactPatchSchema>

/** The body of `POST /contacts`. */
export const newContactSchema = z.object({ name: contactNameSchema.nullable(), phone: z.e164() })
export type NewContact = z.infer<typeof newContactSchema>

/** The `code` of the 409 response to `POST /contacts` when a contact already has the phone number. */
export const DUPLICATE_CONTACT_CODE = 'duplicate_contact'

export const duplicateContactErrorSchema = z.object({ code: z.literal(DUPLICATE_CONTACT_CODE), contact: contactSchema })
