import type { ChatListParams } from '@/features/chats/api/chats.api'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { CHAT_FILTER_PREDICATES } from '@/features/chats/utils/chat-filters'
import type { Topic } from '@/types/topic'

export interface ChatListCriteria extends ChatListParams {
  userId: string
  /** Chats whose last message is older are left out. */
  oldestLoadedMessageAt: string | null
  /** Topics from the on-device model by chat ID. The site's topic wins. */
  aiTopics: Record<string, Topic | undefined>
}

/** Returns the matching chats in their given order. */
export function filterChats(
  chats: Chat[],
  { filter, topic, assigneeId, userId, oldestLoadedMessageAt, aiTopics }: ChatListCriteria
): Chat[] {
  const matchesFilter = CHAT_FILTER_PREDICATES[filter]
  return chats.filter(
    (chat) =>
      matchesFilter(chat, userId) &&
      (assigneeId === undefined || chat.assigneeId === assigneeId) &&
      (topic === null || (chat.topic ?? aiTopics[chat.id]) === topic) &&
      (oldestLoadedMessageAt === null || chat.lastMessageAt >= oldestLoadedMessageAt)
  )
}

/** Adds the chats that only the on-device model has labelled to the site's count of each topic. */
export function countTopics(
  siteCounts: Partial<Record<Topic, number>>,
  chats: Chat[],
  aiTopics: ChatListCriteria['aiTopics']
): Partial<Record<Topic, number>> {
  const counts = { ...siteCounts }
  for (const chat of chats) {
    const aiTopic = chat.topic === null ? aiTopics[chat.id] : undefined
    if (aiTopic) counts[aiTopic] = (counts[aiTopic] ?? 0) + 1
  }
  return counts
}
