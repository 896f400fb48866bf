import { startOfMinute } from 'date-fns/startOfMinute'

import { useAccountClient } from '@/context/account-client-context'
import { useAiTopics } from '@/features/ai/hooks/use-ai-topics'
import type { ChatListParams } from '@/features/chats/api/chats.api'
import { useChatPaging, type ChatPaging } from '@/features/chats/queries/use-chat-paging'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { sortByWindowTime } from '@/features/chats/utils/reply-window'
import { useClock } from '@/hooks/use-clock'
import { useClockOffsetMs } from '@/hooks/use-clock-offset'

import { filterChats } from '../utils/chat-list'
import { useTopicClassification } from './use-topic-classification'

export function useChatList(params: ChatListParams): { chats: Chat[]; paging: ChatPaging } {
  const { userId } = useAccountClient()
  const paging = useChatPaging(params)
  const cachedChats = useCachedChats()
  useTopicClassification(cachedChats)
  const aiTopics = useAiTopics()
  const clockOffsetMs = useClockOffsetMs()
  // Only Needs reply depends on the time, so no other list renders again on a minute tick.
  const sortTimeMs = useClock((nowMs) => (params.filter === 'needs_reply' ? startOfMinute(nowMs).getTime() : null))

  const chats = filterChats(cachedChats, {
    ...params,
    userId,
    aiTopics,
    oldestLoadedMessageAt: paging.oldestLoadedMessageAt
  })
  return { paging, chats: sortTimeMs === null ? chats : sortByWindowTime(chats, sortTimeMs + clockOffsetMs) }
}
