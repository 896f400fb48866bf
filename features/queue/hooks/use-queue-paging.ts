import type { ChatListParams } from '@/features/chats/api/chats.api'
import { useChatPaging, type ChatPaging } from '@/features/chats/queries/use-chat-paging'
import { useCachedChats, useChatCounts } from '@/features/chats/queries/use-queries'
import { isWaiting } from '@/features/chats/utils/chat-filters'

const WAITING_PARAMS: ChatListParams = { filter: 'needs_reply', topic: null }

/**
 * Loads the waiting chats, unless the site's count shows that all of them are cached.
 * It waits while `isListPending`, because that list's first page may hold them.
 */
export function useQueuePaging(isListPending: boolean): ChatPaging {
  const counts = useChatCounts()
  const cachedCount = useCachedChats().filter(isWaiting).length
  const hasUncachedChats = counts !== undefined && (counts.needs_reply ?? Infinity) > cachedCount
  return useChatPaging(WAITING_PARAMS, { isEnabled: hasUncachedChats && !isListPending })
}
