import type { Chat } from '@/features/chats/schemas/chat.schema'
import { MAX_PARTIAL_SEARCH_CHAT_COUNT } from '@/features/contact-directory/utils/partial-contacts'
import { getSortedContacts, matchesContact } from '@/features/contacts/utils/contact-index'
import type { Message } from '@/features/messages/schemas/message.schema'
import type { Page } from '@/lib/schemas'
import { matchesSearchQuery, normalizeSearchText, type SearchQuery } from '@/lib/text/text-search'
import { compareTimestamps } from '@/lib/time/timestamps'

import type { SearchResults } from '../schemas/search.schema'

export interface IndexedMessage {
  message: Message
  normalizedBody: string
}

/** Returns the messages that have text, newest first. */
export function createMessageIndex(messages: Message[]): IndexedMessage[] {
  return messages
    .flatMap((message) => (message.body ? { message, normalizedBody: normalizeSearchText(message.body) } : []))
    .sort((first, second) => compareTimestamps(second.message.createdAt, first.message.createdAt))
}

function filterChatsByContact(chats: Chat[], query: SearchQuery): Chat[] {
  return chats.filter((chat) => matchesContact(chat.contact, query))
}

function createGroup<Item>(items: Item[]): Page<Item> & { totalCount: number } {
  return { items, nextCursor: null, totalCount: items.length }
}

/** Answers `query` as the site would. `chats` holds only what the role may see, so other chats' messages are dropped. */
export function searchCache(chats: Chat[], messageIndex: IndexedMessage[], query: SearchQuery): SearchResults {
  const matchingChats = filterChatsByContact(chats, query)
  const contactsByChatId = new Map(chats.map((chat) => [chat.id, chat.contact]))
  const messages = messageIndex.flatMap(({ message, normalizedBody }) => {
    const contact = matchesSearchQuery(normalizedBody, query) && contactsByChatId.get(message.chatId)
    return contact ? { ...message, contact } : []
  })

  return {
    chats: createGroup(matchingChats),
    messages: createGroup(messages),
    contacts: createGroup(getSortedContacts(matchingChats.map((chat) => chat.contact)))
  }
}

/** Returns the matches that are known before the site answers: those among the newest `chats` and `previousResults`. */
export function findPartialResults(
  chats: Chat[],
  previousResults: SearchResults | undefined,
  query: SearchQuery
): SearchResults {
  const knownChats = [...chats.slice(0, MAX_PARTIAL_SEARCH_CHAT_COUNT), ...(previousResults?.chats.items ?? [])]
  const chatsById = new Map(filterChatsByContact(knownChats, query).map((chat) => [chat.id, chat]))
  const messages = previousResults?.messages.items ?? []
  const contacts = previousResults?.contacts.items ?? []

  return {
    chats: createGroup([...chatsById.values()]),
    messages: createGroup(messages.filter(({ body }) => matchesSearchQuery(normalizeSearchText(body ?? ''), query))),
    contacts: createGroup(contacts.filter((contact) => matchesContact(contact, query)))
  }
}
