import { useInfiniteQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useAccountClient } from '@/context/account-client-context'
import { isApiError } from '@/lib/network/api-error'

import type { ChatListParams } from '../api/chats.api'
import { useChatCache } from '../store/chat-cache'
import { getRemainingWindowMs } from '../utils/reply-window'
import { getChatPagingOptions } from './options'

export interface ChatPaging {
  /** Cached chats older than this may have unloaded neighbours, so the list holds them back. Null disables the cutoff. */
  oldestLoadedMessageAt: string | null
  isPending: boolean
  error: Error | null
  hasMore: boolean
  /** Whether a page that is not loaded may hold chats that belong above the loaded ones. */
  isIncomplete: boolean
  /** Fetches the next page, or repeats the request that failed. */
  loadMore(): void
}

interface ChatPagingOptions {
  isEnabled?: boolean
  /** Loads ahead until every chat with an open reply window is cached. By default, only Needs reply does. */
  shouldLoadOpenWindows?: boolean
}

/** Pages a filter's chats into the chat cache. It requests nothing unless `isEnabled`. */
export function useChatPaging(
  params: ChatListParams,
  { isEnabled = true, shouldLoadOpenWindows = params.filter === 'needs_reply' }: ChatPagingOptions = {}
): ChatPaging {
  const client = useAccountClient()
  const options = { ...getChatPagingOptions(client, useChatCache(), params), enabled: isEnabled }
  const { data, error, isPending, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery(options)
  const lastPage = data?.pages.at(-1)
  const mayHaveMoreOpenWindows = getRemainingWindowMs(lastPage?.oldestMessageAt ?? null, client.getSiteTimeMs()) > 0
  // The site sorts by last message. A list with another order is correct only once the relevant pages are loaded.
  const needsNextPage =
    hasNextPage && (params.filter === 'follow_ups' || (shouldLoadOpenWindows && mayHaveMoreOpenWindows))
  const shouldFetchNextPage = isEnabled && needsNextPage && !isFetching && error === null

  // `lastPage` is a dependency because a fast response can arrive before `isFetching` has rendered.
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage({ cancelRefetch: false })
  }, [shouldFetchNextPage, lastPage, fetchNextPage])

  // Without a connection, the cached chats are all that can be shown.
  const isPartial = hasNextPage && !isApiError(error, 'offline', 'unreachable')
  return {
    oldestLoadedMessageAt: isPartial ? (lastPage?.oldestMessageAt ?? null) : null,
    isPending,
    error,
    hasMore: hasNextPage,
    isIncomplete: isEnabled && (lastPage === undefined || needsNextPage),
    loadMore: () => void fetchNextPage({ cancelRefetch: false })
  }
}
