import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import { matchesMessageText } from '@/features/messages/utils/message-search'
import type { SearchResults } from '@/features/search/schemas/search.schema'
import { hasPermission } from '@/lib/permissions'
import { matchesSearchQuery, normalizeSearchText, type SearchQuery } from '@/lib/text/text-search'

import { getPage, type PageQuery, paginateItems } from '../http/pagination'
import { getRecord } from '../http/site-error'
import type { ContactIndexEntry, Site } from '../site'
import { CHAT_ORDER } from './chats'
import { getContactPage } from './contacts'
import { getIndexedText, MESSAGE_ORDER } from './message-indexes'
import { isChatVisible } from './team'

interface SearchRequest {
  user: TeamMember
  query: SearchQuery
  pageQuery: PageQuery
  contactMatches: ContactIndexEntry[]
}

export function searchChats(
  { state }: Site,
  { user, contactMatches, pageQuery }: SearchRequest
): SearchResults['chats'] {
  const chats = contactMatches
    .map(({ contact }) => state.chats.get(contact.lastChatId ?? ''))
    .filter((chat): chat is Chat => chat !== undefined && isChatVisible(user, chat))
  return { ...paginateItems(chats, CHAT_ORDER, pageQuery), totalCount: chats.length }
}

function filterVisibleMessages({ state }: Site, user: TeamMember, messages: Message[]): Message[] {
  if (hasPermission(user.role, 'viewAllChats')) return messages
  return messages.filter(({ chatId }) => isChatVisible(user, getRecord(state.chats, chatId)))
}

/** All `messages` have the text `normalizedText`, so their contacts matter only if it matches a part of `query`. */
function filterMatchingMessages(
  { state }: Site,
  normalizedText: string,
  messages: Message[],
  query: SearchQuery
): Message[] {
  if (matchesSearchQuery(normalizedText, query)) return messages
  if (!query.some((pattern) => pattern.test(normalizedText))) return []
  return messages.filter(({ chatId }) =>
    matchesMessageText(normalizedText, getRecord(state.chats, chatId).contact, query)
  )
}

export function searchChatMessages(
  site: Site,
  { id, contact }: Chat,
  { query, pageQuery }: Pick<SearchRequest, 'query' | 'pageQuery'>
): SearchResults['messages'] {
  const matches = getRecord(site.state.messagesByChatId, id).filter((message) =>
    matchesMessageText(normalizeSearchText(getIndexedText(message)), contact, query)
  )
  const { items, nextCursor } = paginateItems(matches, MESSAGE_ORDER, pageQuery)
  return { items: items.map((message) => ({ ...message, contact })), nextCursor, totalCount: matches.length }
}

export function searchMessages(site: Site, { user, query, pageQuery }: SearchRequest): SearchResults['messages'] {
  const { chats, messagesByText } = site.state
  const messageLists = Array.from(messagesByText, ([text, messages]) =>
    filterVisibleMessages(site, user, filterMatchingMessages(site, normalizeSearchText(text), messages, query))
  )
  // Each list is sorted, so only its own page can reach the merged page. One more item shows if a page follows.
  const candidateQuery = { ...pageQuery, limit: pageQuery.limit + 1 }
  const candidates = messageLists.flatMap((messages) => getPage(messages, MESSAGE_ORDER, candidateQuery).items)
  const { items, nextCursor } = paginateItems(candidates, MESSAGE_ORDER, pageQuery)
  return {
    items: items.map((message) => ({ ...message, contact: getRecord(chats, message.chatId).contact })),
    nextCursor,
    totalCount: messageLists.reduce((count, messages) => count + messages.length, 0)
  }
}

export function searchContacts({ contactMatches, pageQuery }: SearchRequest): SearchResults['contacts'] {
  return { ...getContactPage(contactMatches, pageQuery), totalCount: contactMatches.length }
}
