import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { useAccountClient } from '@/context/account-client-context'
import { isApiError } from '@/lib/api-error'

import type { ChatListParams } from '../api/chats.api'
import type { Chat, ChatCounts } from '../schemas/chat.schema'
import { useChatCache } from '../store/chat-cache'
import { applyPendingChanges } from '../utils/pending-changes'
import { chatKeys } from './keys'
import { getChatCountsOptions, getChatPagingOptions } from './options'

const NO_CHATS: Chat[] = []

/** Returns every loaded chat, newest first, with optimistic changes applied. */
export function useCachedChats(): Chat[] {
  const changes = useStore(useChatCache().pendingChanges)
  const chats = useQuery<Chat[]>({ queryKey: chatKeys.all, queryFn: skipToken }).data ?? NO_CHATS
  return changes.length === 0 ? chats : chats.map((chat) => applyPendingChanges(chat, changes))
}

export interface ChatResult {
  chat: Chat | undefined
  error: Error | null
  isAccessLost: boolean
  refetch(): void
}

/** Returns a chat from the cache, and fetches it if it is not there. */
export function useChat(chatId: string): ChatResult {
  const chatCache = useChatCache()
  const changes = useStore(chatCache.pendingChanges)
  const { data: chat } = useQuery({
    queryKey: chatKeys.all,
    queryFn: skipToken,
    select: (chats: Chat[]) => chats.find(({ id }) => id === chatId)
  })
  const lookup = useQuery({
    queryKey: chatKeys.lookup(chatId),
    queryFn: () => chatCache.loadChat(chatId),
    enabled: chat === undefined,
    gcTime: 0
  })
  const error = chat ? null : lookup.error

  return {
    chat: chat && applyPendingChanges(chat, changes),
    error,
    isAccessLost: isApiError(error, 'forbidden', 'not_found'),
    refetch: () => void lookup.refetch()
  }
}

export interface ChatPaging {
  /** Chats older than this may have unloaded neighbours in the list. Null if no chat needs to be held back. */
  boundary: string | null
  isPending: boolean
  error: Error | null
  hasMore: boolean
  /** Fetches the next page, or repeats the request that failed. */
  loadMore(): void
}

/** Pages a filter's chats into the chat cache. */
export function useChatPaging(params: ChatListParams): ChatPaging {
  const query = useInfiniteQuery(getChatPagingOptions(useAccountClient(), useChatCache(), params))
  const isPartial = query.hasNextPage && !isApiError(query.error, 'offline')

  return {
    boundary: isPartial ? (query.data?.pages.at(-1)?.oldestMessageAt ?? null) : null,
    isPending: query.isPending,
    error: query.isFetching ? null : query.error,
    hasMore: query.hasNextPage,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false })
  }
}

export function useChatCounts(): ChatCounts | undefined {
  return useQuery({ ...getChatCountsOptions(useAccountClient()), refetchOnMount: false }).data
}
