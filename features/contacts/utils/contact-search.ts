import { normalizeSearchText } from '@/lib/text/text-search'

import type { Contact } from '../schemas/contact.schema'

/** Returns the normalised text that `matchesSearchQuery` tests for a contact and for its chat. */
export function getContactSearchText({ name, username, phone }: Contact): string {
  return normalizeSearchText([name, username && `@${username}`, phone].filter(Boolean).join('\n'))
}
