import type { Chat } from '@/features/chats/schemas/chat.schema'
import { MAX_PARTIAL_SEARCH_CHAT_COUNT } from '@/features/contact-directory/utils/partial-contacts'
import { getSortedContacts, matchesContact } from '@/features/contacts/utils/contact-index'
import type { Message } from '@/features/messages/schemas/message.schema'
import { getSearchableText, matchesMessage, matchesMessageText } from '@/features/messages/utils/message-search'
import type { Page } from '@/lib/schemas'
import { normalizeSearchText, type SearchQuery } from '@/lib/text/text-search'
import { compareTimestamps } from '@/lib/time/timestamps'

import type { SearchResults } from '../schemas/search.schema'

export interface IndexedMessage {
  message: Message
  normalizedText: string
}

/** Returns the messages with their searchable text, newest first. */
export function createMessageIndex(messages: Message[]): IndexedMessage[] {
  return messages
    .map((message) => ({ message, normalizedText: normalizeSearchText(getSearchableText(message)) }))
    .sort((first, second) => compareTimestamps(second.message.createdAt, first.message.createdAt))
}

function filterChatsByContact(chats: Chat[], query: SearchQuery): Chat[] {
  return chats.filter((chat) => matchesContact(chat.contact, query))
}

function createGroup<Item>(items: Item[]): Page<Item> & { totalCount: number } {
  return { items, nextCursor: null, totalCount: items.length }
}

/** Matches `query` by the site's rules. Messages outside `chats`, which holds what the role may see, are dropped. */
export function searchCache(chats: Chat[], messageIndex: IndexedMessage[], query: SearchQuery): SearchResults {
  const matchingChats = filterChatsByContact(chats, query)
  const contactsByChatId = new Map(chats.map((chat) => [chat.id, chat.contact]))
  const messages = messageIndex.flatMap(({ message, normalizedText }) => {
    const contact = contactsByChatId.get(message.chatId)
    return contact && matchesMessageText(normalizedText, contact, query) ? { ...message, contact } : []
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
    messages: createGroup(messages.filter((message) => matchesMessage(message, message.contact, query))),
    contacts: createGroup(contacts.filter((contact) => matchesContact(contact, query)))
  }
}
