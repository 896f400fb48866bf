import type { AccountClient } from '@/lib/account-client'
import { ApiError } from '@/lib/api-error'
import { encodePath } from '@/lib/url-path'

import {
  contactPageSchema,
  contactSchema,
  duplicateContactErrorSchema,
  type Contact,
  type ContactPage,
  type ContactPatch,
  type NewContact
} from '../schemas/contact.schema'

const PAGE_SIZE = 50

export interface ContactListParams {
  query?: string
  startLetter?: string
  cursor?: string
}

export function fetchContacts(
  client: AccountClient,
  params: ContactListParams,
  signal: AbortSignal
): Promise<ContactPage> {
  return client.request({
    path: '/contacts',
    params: { ...params, limit: PAGE_SIZE },
    schema: contactPageSchema,
    signal
  })
}

export function fetchContact(client: AccountClient, contactId: string, signal: AbortSignal): Promise<Contact> {
  return client.request({ path: encodePath`/contacts/${contactId}`, schema: contactSchema, signal })
}

export function createContact(client: AccountClient, contact: NewContact): Promise<Contact> {
  return client.request({ method: 'POST', path: '/contacts', body: contact, schema: contactSchema })
}

export function updateContact(client: AccountClient, contactId: string, patch: ContactPatch): Promise<Contact> {
  return client.request({
    method: 'PATCH',
    path: encodePath`/contacts/${contactId}`,
    body: patch,
    schema: contactSchema
  })
}

/** Returns the existing contact if `error` is the site's refusal of a duplicate phone number; otherwise null. */
export function getDuplicateContact(error: unknown): Contact | null {
  return error instanceof ApiError ? (duplicateContactErrorSchema.safeParse(error.body).data?.contact ?? null) : null
}
