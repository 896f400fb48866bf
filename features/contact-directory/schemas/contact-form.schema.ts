import type { TFunction } from 'i18next'
import * as z from 'zod'

import {
  contactNameSchema,
  contactNoteSchema,
  MAX_CONTACT_NAME_LENGTH,
  MAX_CONTACT_NOTE_LENGTH,
  type ContactPatch,
  type NewContact
} from '@/features/contacts/schemas/contact.schema'
import { normalizePhoneNumber } from '@/features/contacts/utils/phone-number'

type Translate = TFunction<'contact-directory'>

function createNameSchema(t: Translate): z.ZodType<string | null, string> {
  const message = t('form.tooLong', { maxLength: MAX_CONTACT_NAME_LENGTH })
  return z.string().trim().max(MAX_CONTACT_NAME_LENGTH, message).pipe(contactNameSchema)
}

export function createNameFormSchema(t: Translate): z.ZodType<ContactPatch, { name: string }> {
  return z.object({ name: createNameSchema(t) })
}

export function createNoteFormSchema(t: Translate): z.ZodType<ContactPatch, { note: string }> {
  const message = t('form.tooLong', { maxLength: MAX_CONTACT_NOTE_LENGTH })
  return z.object({ note: z.string().trim().max(MAX_CONTACT_NOTE_LENGTH, message).pipe(contactNoteSchema) })
}

export function createNewContactFormSchema(
  t: Translate,
  defaultCountry: string | null
): z.ZodType<NewContact, { name: string; phone: string }> {
  return z.object({
    name: createNameSchema(t),
    phone: z
      .string()
      .trim()
      .min(1, t('form.phoneRequired'))
      .transform((input) => normalizePhoneNumber(input, defaultCountry))
      .pipe(z.string(t('form.phoneInvalid')))
  })
}
