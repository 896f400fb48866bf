import { skipToken, useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { useAccountClient } from '@/context/account-client-context'

import type { Chat, ChatCounts, ChatFilter } from '../schemas/chat.schema'
import { useChatCache } from '../store/chat-cache'
import { isAccessLostError } from '../utils/chat-access'
import { CHAT_FILTER_PREDICATES } from '../utils/chat-filters'
import { applyPendingChanges } from '../utils/pending-changes'
import { chatKeys } from './keys'
import { getChatCountsOptions } from './options'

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

/** Returns a chat from the cache, and fetches it if it is not there. A reload keeps the chats that this observes. */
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
    isAccessLost: isAccessLostError(error),
    refetch: () => void lookup.refetch()
  }
}

export function useChatCounts(): ChatCounts | undefined {
  return useQuery(getChatCountsOptions(useAccountClient())).data
}

/** Returns how many of the chats that the site counts for `filter` are not cached; Infinity without that count. */
export function useUncachedChatCount(filter: ChatFilter): number {
  const { userId } = useAccountClient()
  const siteCount = useChatCounts()?.[filter] ?? Infinity
  const { data: cachedCount = 0 } = useQuery({
    queryKey: chatKeys.all,
    queryFn: skipToken,
    select: (chats: Chat[]) => chats.filter((chat) => CHAT_FILTER_PREDICATES[filter](chat, userId)).length
  })
  return siteCount - cachedCount
}

/** Returns the number of unread chats other than `chatId`. Like the counts, it ignores optimistic changes. */
export function useOtherUnreadChatCount(chatId: string): number {
  const unreadChatCount = useChatCounts()?.unread ?? 0
  const { data: isUnread = false } = useQuery({
    queryKey: chatKeys.all,
    queryFn: skipToken,
    select: (chats: Chat[]) => chats.some(({ id, unreadCount }) => id === chatId && unreadCount > 0)
  })
  return Math.max(0, unreadChatCount - Number(isUnread))
}
