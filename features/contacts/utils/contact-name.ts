import type { Contact } from '../schemas/contact.schema'
import { formatPhoneNumber } from './phone-number'

/** Returns the saved name, or null if it is missing or blank. */
export function getSavedName(contact: Pick<Contact, 'name'>): string | null {
  return contact.name?.trim() || null
}

export function formatUsername(username: string): string {
  return username.replace(/^@?/, '@')
}

/** Returns the formatted phone number, else `@username`, else null. */
function getContactHandle(contact: Contact): string | null {
  if (contact.phone) return formatPhoneNumber(contact.phone)
  return contact.username ? formatUsername(contact.username) : null
}

/** Returns the display name: the saved name, else the handle, else the ID. */
export function getContactName(contact: Contact): string {
  return getSavedName(contact) ?? getContactHandle(contact) ?? contact.id
}

/** Returns the handle to show under the display name; null if the display name is already the handle. */
export function getContactSubtitle(contact: Contact): string | null {
  return getSavedName(contact) === null ? null : getContactHandle(contact)
}
