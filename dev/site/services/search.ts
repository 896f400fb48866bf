import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { SearchResults } from '@/features/search/schemas/search.schema'
import { matchesSearchQuery, normalizeSearchText, type SearchQuery } from '@/lib/text-search'

import { type PageQuery, paginateItems } from '../http/pagination'
import { getRecord } from '../http/site-error'
import type { ContactIndexEntry, Site } from '../site'
import { CHAT_ORDER } from './chats'
import { getContactPage } from './contacts'
import { MESSAGE_ORDER } from './messages'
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
    .flatMap(({ contact }) => state.chats.get(contact.lastChatId ?? '') ?? [])
    .filter((chat) => isChatVisible(user, chat))
  return { ...paginateItems(chats, CHAT_ORDER, pageQuery), totalCount: chats.length }
}

export function searchMessages({ state }: Site, { user, query, pageQuery }: SearchRequest): SearchResults['messages'] {
  const messages = Array.from(state.messagesByBody)
    .flatMap(([body, bodyMessages]) => (matchesSearchQuery(normalizeSearchText(body), query) ? bodyMessages : []))
    .filter(({ chatId }) => isChatVisible(user, getRecord(state.chats, chatId)))
  const { items, nextCursor } = paginateItems(messages, MESSAGE_ORDER, pageQuery)
  return {
    items: items.map((message) => ({ ...message, contact: getRecord(state.chats, message.chatId).contact })),
    nextCursor,
    totalCount: messages.length
  }
}

export function searchContacts({ contactMatches, pageQuery }: SearchRequest): SearchResults['contacts'] {
  return { ...getContactPage(contactMatches, pageQuery), totalCount: contactMatches.length }
}
