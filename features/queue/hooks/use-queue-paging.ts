import type { ChatListParams } from '@/features/chats/api/chats.api'
import { useChatPaging, type ChatPaging } from '@/features/chats/queries/use-chat-paging'
import { useChatCounts, useIsFilterCached } from '@/features/chats/queries/use-queries'

const WAITING_PARAMS: ChatListParams = { filter: 'needs_reply', topic: null }

/**
 * Loads the waiting chats, unless all are cached. It waits for the counts, and while `isListPending`, because that
 * list's first page may hold them.
 */
export function useQueuePaging(isListPending: boolean): ChatPaging {
  const hasCounts = useChatCounts() !== undefined
  const isCached = useIsFilterCached(WAITING_PARAMS.filter)
  return useChatPaging(WAITING_PARAMS, { isEnabled: hasCounts && !isCached && !isListPending })
}
