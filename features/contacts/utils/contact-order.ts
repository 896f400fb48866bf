import { normalizeSearchText } from '@/lib/text/text-search'

import type { Contact } from '../schemas/contact.schema'

/** The index entry for every contact after Z: other scripts, then digits and symbols, then no name. */
export const OTHER_LETTER = '#'

/** The values of the `startLetter` parameter, in list order. */
export const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', OTHER_LETTER]

const SORT_KEY_PREFIXES = { latin: '0', otherScript: '1', symbol: '2', unnamed: '3' }
const INITIAL_LETTER_PATTERN = /^\p{L}/u

function getNormalizedName(contact: Contact): string {
  return normalizeSearchText(contact.name ?? '').trim()
}

/** Returns a key whose code unit order (`<`) is the order of `GET /contacts`. It is unique per contact. */
export function getContactSortKey(contact: Contact): string {
  const name = getNormalizedName(contact)
  const key = `${name}\n${contact.phone ?? contact.username}\n${contact.id}`
  if (name === '') return SORT_KEY_PREFIXES.unnamed + key
  if (/^[a-z]/.test(name)) return SORT_KEY_PREFIXES.latin + key
  return (INITIAL_LETTER_PATTERN.test(name) ? SORT_KEY_PREFIXES.otherScript : SORT_KEY_PREFIXES.symbol) + key
}

/** Returns the lower bound of the sort keys at and after `indexLetter`. */
export function getLetterSortKey(indexLetter: string): string {
  if (indexLetter === OTHER_LETTER) return SORT_KEY_PREFIXES.otherScript
  return SORT_KEY_PREFIXES.latin + indexLetter.toLowerCase()
}

/** Returns the section heading of `contact`: the unaccented initial of its name in any script, else "#". */
export function getSectionLetter(contact: Contact): string {
  return INITIAL_LETTER_PATTERN.exec(getNormalizedName(contact))?.[0].toUpperCase() ?? OTHER_LETTER
}
