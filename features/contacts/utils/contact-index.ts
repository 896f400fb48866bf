import { matchesSearchQuery, type SearchQuery } from '@/lib/text/text-search'

import type { Contact } from '../schemas/contact.schema'
import { getContactSortKey } from './contact-order'
import { getContactSearchText } from './contact-search'

interface IndexEntry {
  searchText: string
  sortKey: string
}

/** Normalising thousands of names on each keystroke would drop frames, so each contact object is indexed once. */
const indexEntries = new WeakMap<Contact, IndexEntry>()

function getIndexEntry(contact: Contact): IndexEntry {
  let entry = indexEntries.get(contact)
  if (entry === undefined) {
    entry = { searchText: getContactSearchText(contact), sortKey: getContactSortKey(contact) }
    indexEntries.set(contact, entry)
  }
  return entry
}

export function matchesContact(contact: Contact, query: SearchQuery): boolean {
  return matchesSearchQuery(getIndexEntry(contact).searchText, query)
}

/** Returns `contacts` in the order of the contact list. Of several with the same ID, the last is kept. */
export function getSortedContacts(contacts: Contact[]): Contact[] {
  const distinctContacts = [...new Map(contacts.map((contact) => [contact.id, contact])).values()]
  return distinctContacts.sort((first, second) =>
    getIndexEntry(first).sortKey < getIndexEntry(second).sortKey ? -1 : 1
  )
}
