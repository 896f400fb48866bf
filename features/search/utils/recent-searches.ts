import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { normalizeSearchText } from '@/lib/text/text-search'

import type { RecentSearches } from '../schemas/recent-searches.schema'

const MAX_ENTRY_COUNT = 8

export const NO_RECENT_SEARCHES: RecentSearches = { queries: [], contacts: [] }

function moveToFront<Entry>(entries: Entry[], entry: Entry, getKey: (entry: Entry) => string): Entry[] {
  return [entry, ...entries.filter((other) => getKey(other) !== getKey(entry))].slice(0, MAX_ENTRY_COUNT)
}

/** Records `searchText`, and `contact` if the user opened a result. */
export function addRecentSearch(recents: RecentSearches, searchText: string, contact?: Contact): RecentSearches {
  return {
    queries: searchText === '' ? recents.queries : moveToFront(recents.queries, searchText, normalizeSearchText),
    contacts: contact ? moveToFront(recents.contacts, contact, ({ id }) => id) : recents.contacts
  }
}
