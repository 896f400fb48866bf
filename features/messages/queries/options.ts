import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query'

import { isApiError } from '@/lib/network/api-error'

import type { MessagePageParams } from '../api/messages.api'
import type { MessagePage } from '../schemas/message.schema'
import type { MessageCache } from '../store/message-cache'
import { messageKeys } from './keys'

const RETRY_INTERVAL_MS = 15_000

/** Pages run newest first, so the next page is older and the previous page is newer. */
export function getMessageHistoryOptions(
  messageCache: MessageCache,
  chatId: string,
  aroundMessageId?: string
): UseInfiniteQueryOptions<MessagePage, Error, InfiniteData<MessagePage>, QueryKey, MessagePageParams> {
  return {
    queryKey: messageKeys.history(chatId, aroundMessageId),
    queryFn: ({ pageParam, signal }) => messageCache.fetchPage(chatId, pageParam, signal),
    initialPageParam: { aroundMessageId },
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
    getPreviousPageParam: ({ previousCursor }) => (previousCursor ? { cursor: previousCursor } : null),
    // Sync invalidates an open chat that changed. A closed chat's pages are dropped, so opening it fetches again.
    staleTime: Infinity,
    gcTime: 0,
    // Sync reports each change once, and repeats only the fetches that could not reach the site.
    refetchInterval: ({ state }) => isApiError(state.error, 'server', 'rate_limited') && RETRY_INTERVAL_MS,
    // Structural sharing compares by index, so one new message would copy every other.
    structuralSharing: false
  }
}
