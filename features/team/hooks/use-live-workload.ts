import { useIsFocused } from '@react-navigation/native'
import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useWorkload } from '@/features/chats/queries/use-workload'
import type { Workload } from '@/features/chats/schemas/workload.schema'
import { useChatCache } from '@/features/chats/store/chat-cache'
import { createThrottledTask } from '@/lib/async/throttle'

/** However many chats change, the screen sends at most two requests in 15 s. */
const REFETCH_DELAY_MS = 8000

/** Returns the workload, and fetches it again after chats change while the screen has the focus. */
export function useLiveWorkload(): UseQueryResult<Workload> {
  const chatCache = useChatCache()
  const isFocused = useIsFocused()
  const query = useWorkload(isFocused)
  const { refetch } = query

  useEffect(() => {
    if (!isFocused) return
    const controller = new AbortController()
    const unsubscribe = chatCache.onChatChanged(
      createThrottledTask(() => void refetch(), REFETCH_DELAY_MS, controller.signal)
    )
    return () => {
      unsubscribe()
      controller.abort()
    }
  }, [chatCache, isFocused, refetch])

  return query
}
