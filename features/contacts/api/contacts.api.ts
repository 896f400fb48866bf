import type { AccountClient } from '@/lib/network/account-client'
import { ApiError } from '@/lib/network/api-error'
import { encodePath } from '@/lib/network/url-path'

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
}

export async function fetchContacts(
  client: AccountClient,
  { query, startLetter }: ContactListParams,
  cursor: string | null,
  signal: AbortSignal
): Promise<ContactPage> {
  const params = { query, limit: PAGE_SIZE, ...(cursor === null ? { startLetter } : { cursor }) }
  const page = await client.request({ path: '/contacts', params, schema: contactPageSchema, signal })
  // No contact follows `startLetter`, so the nearest ones are on the last page.
  const isPastEnd = cursor === null && page.items.length === 0 && page.previousCursor !== null
  return isPastEnd ? fetchContacts(client, { query }, page.previousCursor, signal) : page
}

export function fetchContact(client: AccountClient, contactId: string, signal: AbortSignal): Promise<Contact> {
  return client.request({ path: encodePath`/contacts/${contactId}`, schema: contactSchema, signal })
}

/** A duplicate with the same name counts as created, so that a retry after a lost response succeeds. */
export async function createContact(client: AccountClient, contact: NewContact): Promise<Contact> {
  try {
    return await client.request({ method: 'POST', path: '/contacts', body: contact, schema: contactSchema })
  } catch (error) {
    const duplicate = getDuplicateContact(error)
    if (duplicate?.name === contact.name) return duplicate
    throw error
  }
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
