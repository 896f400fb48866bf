import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'
import { getPagingOptions } from '@/lib/network/paging'

import { fetchChatCounts, fetchChatPage, type ChatListParams } from '../api/chats.api'
import { chatCountsSchema, type Chat } from '../schemas/chat.schema'
import type { ChatCache } from '../store/chat-cache'
import { addUnreportedWaitingChats } from '../utils/chat-counts'
import { chatKeys } from './keys'

/** A page's chats go to the chat cache. The query keeps only where each page ends. */
export function getChatPagingOptions(client: AccountClient, chatCache: ChatCache, params: ChatListParams) {
  return infiniteQueryOptions({
    queryKey: chatKeys.paging(params),
    ...getPagingOptions(async (cursor, signal) => {
      await chatCache.syncCursor.ensureCursor()
      const { items, nextCursor } = await fetchChatPage(client, { ...params, cursor }, signal)
      chatCache.addPage(items)
      return { nextCursor, oldestMessageAt: items.at(-1)?.lastMessageAt ?? null }
    }),
    // Events and sync keep loaded chats current, so a page is fetched once.
    staleTime: Infinity,
    gcTime: Infinity
  })
}

export function getChatCountsOptions(client: AccountClient) {
  return queryOptions({
    queryKey: chatKeys.counts,
    async queryFn({ signal }) {
      const counts = await fetchChatCounts(client, signal)
      return addUnreportedWaitingChats(counts, client.queryClient.getQueryData<Chat[]>(chatKeys.all) ?? [])
    },
    // `watchChatCounts` adjusts the counts, and decides when to fetch them again.
    staleTime: Infinity,
    ...client.queryPersister.getOptions(chatKeys.counts, chatCountsSchema)
  })
}
