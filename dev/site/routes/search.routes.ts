import { Router } from 'express'
import * as z from 'zod'

import { SEARCH_KINDS } from '@/features/search/schemas/search.schema'
import { idSchema } from '@/lib/schemas'
import { MAX_QUERY_LENGTH, parseSearchQuery } from '@/lib/text/text-search'

import { authorizeUser } from '../http/authorization'
import { assertCapability } from '../http/capabilities'
import { pageQuerySchema } from '../http/pagination'
import { getVisibleChat } from '../services/chats'
import { searchContactIndex } from '../services/contacts'
import { searchChatMessages, searchChats, searchContacts, searchMessages } from '../services/search'
import type { Site } from '../site'

const EMPTY_GROUP = { items: [], nextCursor: null, totalCount: 0 }

export const searchQuerySchema = pageQuerySchema.extend({
  query: z.string().max(MAX_QUERY_LENGTH),
  kind: z.enum(SEARCH_KINDS).optional(),
  chatId: idSchema.optional()
})

export function createSearchRouter(site: Site): Router {
  return Router().get('/search', (request, response) => {
    const user = authorizeUser(site, request)
    const { query: queryText, kind, chatId, ...pageQuery } = searchQuerySchema.parse(request.query)
    const query = parseSearchQuery(queryText)
    if (chatId !== undefined) {
      assertCapability(site, request, 'chat_search')
      const messages = searchChatMessages(site, getVisibleChat(site, user, chatId), { query, pageQuery })
      return response.json({ chats: EMPTY_GROUP, messages, contacts: EMPTY_GROUP })
    }

    const searchRequest = { user, query, pageQuery, contactMatches: searchContactIndex(site, query) }
    const kinds = kind ? [kind] : SEARCH_KINDS
    return response.json({
      chats: kinds.includes('chats') ? searchChats(site, searchRequest) : EMPTY_GROUP,
      messages: kinds.includes('messages') ? searchMessages(site, searchRequest) : EMPTY_GROUP,
      contacts: kinds.includes('contacts') ? searchContacts(searchRequest) : EMPTY_GROUP
    })
  })
}
