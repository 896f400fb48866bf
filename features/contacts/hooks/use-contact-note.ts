import { useCapability } from '@/hooks/use-capability'

import type { Contact } from '../schemas/contact.schema'

/** Returns the team's note on `contact`; null if it is blank or the site lacks `contact_details`. */
export function useContactNote(contact: Pick<Contact, 'note'>): string | null {
  return (useCapability('contact_details') && contact.note?.trim()) || null
}
