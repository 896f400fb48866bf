import { startOfDay } from 'date-fns/startOfDay'

import type { ChatListParams } from '@/features/chats/api/chats.api'
import { useChatPaging, type ChatPaging } from '@/features/chats/queries/use-chat-paging'
import { useCachedChats, useUncachedChatCount } from '@/features/chats/queries/use-queries'
import { getChatsDueToday, type FollowUpChat } from '@/features/chats/utils/follow-ups'
import { useClock } from '@/hooks/use-clock'

const FOLLOW_UP_PARAMS: ChatListParams = { filter: 'follow_ups', topic: null }

/** Loads the follow-ups that are not cached, and returns those due today. The result changes at midnight. */
export function useChatsDueToday(): { chats: FollowUpChat[]; paging: ChatPaging } {
  const paging = useChatPaging(FOLLOW_UP_PARAMS, { isEnabled: useUncachedChatCount(FOLLOW_UP_PARAMS.filter) > 0 })
  const chats = useCachedChats()
  const todayMs = useClock((nowMs) => startOfDay(nowMs).getTime())
  return { chats: getChatsDueToday(chats, todayMs), paging }
}
