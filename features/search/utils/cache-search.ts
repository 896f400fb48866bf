import type { Chat } from '@/features/chats/schemas/chat.schema'
import { filterChatsByContact, getSortedContacts } from '@/features/contact-directory/utils/cached-contacts'
import type { Message } from '@/features/messages/schemas/message.schema'
import type { Page } from '@/lib/schemas'
import { matchesSearchQuery, normalizeSearchText, type SearchQuery } from '@/lib/text-search'
import { compareTimestamps } from '@/lib/timestamps'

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
    contacts: createGroup(getSortedContacts(matchingChats))
  }
}
