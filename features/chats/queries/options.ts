import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'

import { fetchChatCounts, fetchChatPage, type ChatListParams } from '../api/chats.api'
import { chatCountsSchema, type ChatCounts } from '../schemas/chat.schema'
import type { ChatCache } from '../store/chat-cache'
import { chatKeys } from './keys'

/** What remains of a page after its chats have gone to the chat cache. */
export interface PageBoundary {
  nextCursor: string | null
  oldestMessageAt: string | null
}

export function getChatPagingOptions(
  client: AccountClient,
  chatCache: ChatCache,
  params: ChatListParams
): UseInfiniteQueryOptions<PageBoundary, Error, InfiniteData<PageBoundary>, QueryKey, string | null> {
  return {
    queryKey: chatKeys.paging(params),
    async queryFn({ pageParam, signal }) {
      await chatCache.syncCursor.ensureCursor()
      const { items, nextCursor } = await fetchChatPage(client, { ...params, cursor: pageParam }, signal)
      chatCache.upsertChats(items)
      return { nextCursor, oldestMessageAt: items.at(-1)?.lastMessageAt ?? null }
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Events and sync keep loaded chats current, so a page is fetched once.
    staleTime: Infinity,
    gcTime: Infinity
  }
}

export function getChatCountsOptions(client: AccountClient): UseQueryOptions<ChatCounts> {
  return {
    queryKey: chatKeys.counts,
    queryFn: ({ signal }) => fetchChatCounts(client, signal),
    ...client.queryPersister.getOptions(chatKeys.counts, chatCountsSchema)
  }
}
