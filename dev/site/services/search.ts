import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import type { SearchResults } from '@/features/search/schemas/search.schema'
import { hasPermission } from '@/lib/permissions'
import { matchesSearchQuery, normalizeSearchText, type SearchQuery } from '@/lib/text/text-search'

import { getPage, type PageQuery, paginateItems } from '../http/pagination'
import { getRecord } from '../http/site-error'
import type { ContactIndexEntry, Site } from '../site'
import { CHAT_ORDER } from './chats'
import { getContactPage } from './contacts'
import { MESSAGE_ORDER } from './message-indexes'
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

export function searchMessages(site: Site, { user, query, pageQuery }: SearchRequest): SearchResults['messages'] {
  const { chats, messagesByBody } = site.state
  const messageLists = Array.from(messagesByBody)
    .filter(([body]) => matchesSearchQuery(normalizeSearchText(body), query))
    .map(([, messages]) => filterVisibleMessages(site, user, messages))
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
