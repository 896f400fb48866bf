import type { AccountClient } from '@/lib/network/account-client'
import { removeNumberSigns } from '@/lib/text/text-search'

import { searchResultsSchema, type SearchKind, type SearchResults } from '../schemas/search.schema'

const PAGE_SIZE = 20

interface SearchParams {
  query: string
  kind?: SearchKind
  cursor?: string | null
}

export function fetchSearchResults(
  client: AccountClient,
  params: SearchParams,
  signal: AbortSignal
): Promise<SearchResults> {
  return client.request({
    path: '/search',
    params: { ...params, query: removeNumberSigns(params.query), limit: PAGE_SIZE },
    schema: searchResultsSchema,
    signal
  })
}
