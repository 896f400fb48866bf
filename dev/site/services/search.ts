import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { SearchResults } from '@/features/search/schemas/search.schema'
import { matchesSearchQuery, normalizeSearchText, type SearchQuery } from '@/lib/text-search'

import { type PageQuery, paginateItems } from '../http/pagination'
import { getRecord } from '../http/site-error'
import type { Site } from '../site'
import { CHAT_ORDER, getVisibleChats } from './chats'
import { getContactPage, searchContactIndex } from './contacts'
import { getChatMessages, MESSAGE_ORDER } from './messages'

interface SearchRequest {
  user: TeamMember
  query: SearchQuery
  pageQuery: PageQuery
}

/** Generated chats repeat a few bodies many times, so each distinct body is tested once. */
function createBodyMatcher(query: SearchQuery): (body: string) => boolean {
  const results = new Map<string, boolean>()
  return (body) => {
    if (!results.has(body)) results.set(body, matchesSearchQuery(normalizeSearchText(body), query))
    return results.get(body) === true
  }
}

export function searchChats(site: Site, { user, query, pageQuery }: SearchRequest): SearchResults['chats'] {
  const contactIds = new Set(searchContactIndex(site, query).map(({ id }) => id))
  const chats = getVisibleChats(site, user).filter(({ contactId }) => contactIds.has(contactId))
  return { ...paginateItems(chats, CHAT_ORDER, pageQuery), totalCount: chats.length }
}

export function searchMessages(site: Site, { user, query, pageQuery }: SearchRequest): SearchResults['messages'] {
  const isMatchingBody = createBodyMatcher(query)
  const messages = getVisibleChats(site, user).flatMap((chat) =>
    getChatMessages(site, chat.id).filter(({ body }) => typeof body === 'string' && isMatchingBody(body))
  )
  const { items, nextCursor } = paginateItems(messages, MESSAGE_ORDER, pageQuery)
  return {
    items: items.map((message) => ({ ...message, contact: getRecord(site.state.chats, message.chatId).contact })),
    nextCursor,
    totalCount: messages.length
  }
}

export function searchContacts(site: Site, { query, pageQuery }: SearchRequest): SearchResults['contacts'] {
  const entries = searchContactIndex(site, query)
  return { ...getContactPage(entries, pageQuery), totalCount: entries.length }
}
