import { useEffect } from 'react'
import { useStore } from 'zustand'

import type { ChatListParams } from '@/features/chats/api/chats.api'
import { useChatPaging, type ChatPaging } from '@/features/chats/queries/use-chat-paging'
import { useCachedChats, useChatCounts } from '@/features/chats/queries/use-queries'
import { useChatCache } from '@/features/chats/store/chat-cache'
import { isWaiting } from '@/features/chats/utils/chat-filters'

const WAITING_PARAMS: ChatListParams = { filter: 'needs_reply', topic: null }

/**
 * Loads the waiting chats, unless the site's count shows that only expired ones are not cached.
 * It waits while `isListPending`, because that list's first page may hold them.
 */
export function useQueuePaging(isListPending: boolean): ChatPaging {
  const { expiredChatCount } = useChatCache()
  const expiredCount = useStore(expiredChatCount.state)
  const counts = useChatCounts()
  const cachedCount = useCachedChats().filter(isWaiting).length
  const uncachedCount = counts ? (counts.needs_reply ?? Infinity) - cachedCount : 0

  const isEnabled = uncachedCount > expiredCount && !isListPending
  const paging = useChatPaging(WAITING_PARAMS, { isEnabled })
  const hasLoadedOpenWindows = isEnabled && !paging.isIncomplete

  useEffect(() => {
    if (hasLoadedOpenWindows && Number.isFinite(uncachedCount)) expiredChatCount.setCount(uncachedCount)
  }, [expiredChatCount, hasLoadedOpenWindows, uncachedCount])

  return paging
}
