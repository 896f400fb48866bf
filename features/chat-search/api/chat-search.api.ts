import type { AccountClient } from '@/lib/network/account-client'
import { encodePath } from '@/lib/network/url-path'
import { removeNumberSigns } from '@/lib/text/text-search'

import {
  chatSearchResultsSchema,
  matchPageSchema,
  type ContentKind,
  type MatchPage
} from '../schemas/chat-search.schema'

const PAGE_SIZE = 30

export async function fetchChatMatches(
  client: AccountClient,
  chatId: string,
  { query, cursor }: { query: string; cursor: string | null },
  signal: AbortSignal
): Promise<MatchPage> {
  const params = { query: removeNumberSigns(query), kind: 'messages', chatId, cursor, limit: PAGE_SIZE }
  return (await client.request({ path: '/search', params, schema: chatSearchResultsSchema, signal })).messages
}

export function fetchChatContent(
  client: AccountClient,
  chatId: string,
  params: { content: ContentKind; cursor: string | null },
  signal: AbortSignal
): Promise<MatchPage> {
  return client.request({
    path: encodePath`/chats/${chatId}/messages`,
    params: { ...params, limit: PAGE_SIZE },
    schema: matchPageSchema,
    signal
  })
}
