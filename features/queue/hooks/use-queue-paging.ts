import { useEffect } from 'react'
import { useStore } from 'zustand'

import type { ChatListParams } from '@/features/chats/api/chats.api'
import { useChatPaging, type ChatPaging } from '@/features/chats/queries/use-chat-paging'
import { useChatCounts, useUncachedChatCount } from '@/features/chats/queries/use-queries'
import { useChatCache } from '@/features/chats/store/chat-cache'

const WAITING_PARAMS: ChatListParams = { filter: 'needs_reply', topic: null }

/**
 * Loads the waiting chats, unless the site's count shows that only expired ones are not cached. It waits for the counts,
 * and while `isListPending`, because that list's first page may hold them.
 */
export function useQueuePaging(isListPending: boolean): ChatPaging {
  const { expiredChatCount } = useChatCache()
  const expiredCount = useStore(expiredChatCount.state)
  const hasCounts = useChatCounts() !== undefined
  const uncachedCount = useUncachedChatCount(WAITING_PARAMS.filter)

  const isEnabled = hasCounts && uncachedCount > expiredCount && !isListPending
  const paging = useChatPaging(WAITING_PARAMS, { isEnabled })
  const hasLoadedOpenWindows = isEnabled && !paging.isIncomplete

  useEffect(() => {
    if (hasLoadedOpenWindows && Number.isFinite(uncachedCount)) expiredChatCount.setCount(uncachedCount)
  }, [expiredChatCount, hasLoadedOpenWindows, uncachedCount])

  return paging
}
