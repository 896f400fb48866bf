import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getSortedContacts, matchesContact } from '@/features/contacts/utils/contact-index'
import type { SearchQuery } from '@/lib/text/text-search'

/** Bounds the work of one keystroke, however many chats are loaded. */
export const MAX_PARTIAL_SEARCH_CHAT_COUNT = 300
/** More rows than fit above the keyboard. */
const MAX_PARTIAL_CONTACT_COUNT = 10

/** Returns the first matches that are known before the site answers, among `contacts` and the newest `chats`. */
export function findPartialContacts(contacts: Contact[], chats: Chat[], query: SearchQuery): Contact[] {
  const chatContacts = chats.slice(0, MAX_PARTIAL_SEARCH_CHAT_COUNT).map((chat) => chat.contact)
  const matches = [...chatContacts, ...contacts].filter((contact) => matchesContact(contact, query))
  return getSortedContacts(matches).slice(0, MAX_PARTIAL_CONTACT_COUNT)
}
