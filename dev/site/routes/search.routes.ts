import { Router } from 'express'
import * as z from 'zod'

import { SEARCH_KINDS } from '@/features/search/schemas/search.schema'
import { MAX_QUERY_LENGTH, parseSearchQuery } from '@/lib/text/text-search'

import { authorizeUser } from '../http/authorization'
import { pageQuerySchema } from '../http/pagination'
import { searchContactIndex } from '../services/contacts'
import { searchChats, searchContacts, searchMessages } from '../services/search'
import type { Site } from '../site'

const EMPTY_GROUP = { items: [], nextCursor: null, totalCount: 0 }

export const searchQuerySchema = pageQuerySchema.extend({
  query: z.string().max(MAX_QUERY_LENGTH),
  kind: z.enum(SEARCH_KINDS).optional()
})

export function createSearchRouter(site: Site): Router {
  return Router().get('/search', (request, response) => {
    const user = authorizeUser(site, request)
    const { query: queryText, kind, ...pageQuery } = searchQuerySchema.parse(request.query)
    const query = parseSearchQuery(queryText)
    const searchRequest = { user, query, pageQuery, contactMatches: searchContactIndex(site, query) }
    const kinds = kind ? [kind] : SEARCH_KINDS
    response.json({
      chats: kinds.includes('chats') ? searchChats(site, searchRequest) : EMPTY_GROUP,
      messages: kinds.includes('messages') ? searchMessages(site, searchRequest) : EMPTY_GROUP,
      contacts: kinds.includes('contacts') ? searchContacts(searchRequest) : EMPTY_GROUP
    })
  })
}
