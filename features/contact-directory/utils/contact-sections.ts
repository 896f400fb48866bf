import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getSectionLetter, INDEX_LETTERS, OTHER_LETTER } from '@/features/contacts/utils/contact-order'

export type ContactListItem =
  | { type: 'heading'; key: string; letter: string }
  | { type: 'contact'; key: string; letter: string; contact: Contact; hasSeparator: boolean }

/** Keeps the order of `contacts` and inserts a heading wherever the section letter changes. */
export function createContactListItems(contacts: Contact[]): ContactListItem[] {
  const items: ContactListItem[] = []
  for (const contact of contacts) {
    const letter = getSectionLetter(contact)
    const isSectionStart = letter !== items.at(-1)?.letter
    // A heading takes its first contact's key. The list anchors its scroll position to a key, and this one still
    // exists after an earlier page moves the heading up.
    if (isSectionStart) items.push({ type: 'heading', key: contact.id, letter })
    const key = isSectionStart ? `${contact.id}:first` : contact.id
    items.push({ type: 'contact', key, letter, contact, hasSeparator: !isSectionStart })
  }
  return items
}

function getLetterIndex(letter: string): number {
  return INDEX_LETTERS.indexOf(INDEX_LETTERS.includes(letter) ? letter : OTHER_LETTER)
}

interface LoadedRange {
  hasPreviousPage: boolean
  hasNextPage: boolean
}

/** Returns the index of the first item at or after `letter`; null if that item may be in a page that is not loaded. */
export function findSectionIndex(items: ContactListItem[], letter: string, range: LoadedRange): number | null {
  const index = items.findIndex((item) => getLetterIndex(item.letter) >= getLetterIndex(letter))
  if (index === -1) return range.hasNextPage ? null : items.length - 1
  return index === 0 && range.hasPreviousPage ? null : index
}
