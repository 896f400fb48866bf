import { useInfiniteQuery, useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query'

import { MESSAGE_PAGE_SIZE } from '../api/messages.api'
import type { Message, MessagePage } from '../schemas/message.schema'
import { useMessageCache } from '../store/message-cache'
import { combineMessages } from '../utils/recent-messages'
import { messageKeys } from './keys'
import { getMessageHistoryOptions } from './options'

export interface MessageList<Item> {
  /** Oldest first. */
  messages: Item[]
  /** Whether there is nothing to show yet. */
  isLoading: boolean
  /** Whether the site has answered. Until then, `messages` comes from storage. */
  isFetched: boolean
  /** The latest failure, which may accompany cached messages. */
  error: Error | null
  hasOlder: boolean
  hasNewer: boolean
  isLoadingOlder: boolean
  isLoadingNewer: boolean
  loadOlder(): void
  loadNewer(): void
  /** Repeats the request that failed, or else fetches the loaded pages again. */
  refetch(): void
}

/** Loads a chat's newest messages, or those around `aroundMessageId`. Live reactions are separate items. */
export function useMessages(chatId: string, aroundMessageId?: string): MessageList<Message> {
  const messageCache = useMessageCache()
  const { data: recent } = useQuery(messageCache.getRecentOptions(chatId))
  const history = useInfiniteQuery(getMessageHistoryOptions(messageCache, chatId, aroundMessageId))
  const pages = history.data?.pages
  const knownMessages = recent ? combineMessages(pages ?? [], recent) : []
  // A longer list would shrink when the newest page arrives, which shifts its scroll position.
  const messages = pages ? knownMessages : knownMessages.slice(-MESSAGE_PAGE_SIZE)
  const loadOlder = (): void => void history.fetchNextPage({ cancelRefetch: false })
  const loadNewer = (): void => void history.fetchPreviousPage({ cancelRefetch: false })

  function refetchMessages(): void {
    if (history.isFetchNextPageError) loadOlder()
    else if (history.isFetchPreviousPageError) loadNewer()
    else void history.refetch()
  }

  return {
    messages,
    isLoading: messages.length === 0 && history.isPending,
    isFetched: pages !== undefined,
    error: history.error,
    hasOlder: history.hasNextPage,
    hasNewer: history.hasPreviousPage,
    isLoadingOlder: history.isFetchingNextPage,
    isLoadingNewer: history.isFetchingPreviousPage,
    loadOlder,
    loadNewer,
    refetch: refetchMessages
  }
}

/** Fetches the page around `messageId` ahead of `useMessages`. Without a `messageId` it makes no request. */
export function useSurroundingPage(
  chatId: string,
  messageId: string | undefined
): Pick<MessageList<Message>, 'isFetched' | 'error'> {
  const isEnabled = messageId !== undefined
  const options = getMessageHistoryOptions(useMessageCache(), chatId, messageId)
  const { data, error } = useInfiniteQuery({ ...options, enabled: isEnabled })
  return isEnabled ? { isFetched: data !== undefined, error } : { isFetched: false, error: null }
}

/** Finds a message among those already loaded or stored, without a request. */
export function useCachedMessage(chatId: string, messageId: string): Message | undefined {
  const { data: recent } = useQuery(useMessageCache().getRecentOptions(chatId))
  const histories = useQueryClient().getQueriesData<InfiniteData<MessagePage>>({
    queryKey: messageKeys.chatHistories(chatId)
  })
  const fetchedMessages = histories.flatMap(([, history]) => history?.pages.flatMap((page) => page.items) ?? [])
  return [...fetchedMessages, ...(recent?.messages ?? [])].find(({ id }) => id === messageId)
}
