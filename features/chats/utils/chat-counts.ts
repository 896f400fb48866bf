import { TOPICS } from '@/types/topic'

import { CHAT_FILTERS, type Chat, type ChatCounts } from '../schemas/chat.schema'
import { CHAT_FILTER_PREDICATES, isWaiting } from './chat-filters'

/** The old and the new copy of a chat that has changed on the site. */
export interface ChatTransition {
  /** Undefined if the chat was not cached. It may then be new, or an old chat that the counts already include. */
  previous: Chat | undefined
  /** Undefined if the user has lost the chat. */
  current: Chat | undefined
}

/** Adds to the site's `counts` the `cachedChats` that are waiting although the site has not set their `needsReply`. */
export function addUnreportedWaitingChats(counts: ChatCounts, cachedChats: Chat[]): ChatCounts {
  if (counts.needs_reply === undefined) return counts
  const unreportedChats = cachedChats.filter((chat) => isWaiting(chat) && !chat.needsReply)
  return { ...counts, needs_reply: counts.needs_reply + unreportedChats.length }
}

/** Whether the chat may have entered or left a filter or a topic. */
export function mayChangeCounts({ previous, current }: ChatTransition, userId: string): boolean {
  if (!previous || !current || previous.topic !== current.topic) return true
  return Object.values(CHAT_FILTER_PREDICATES).some(
    (isCounted) => isCounted(previous, userId) !== isCounted(current, userId)
  )
}

/**
 * Applies `transitions` to each count that the site reports. Without a previous copy the change is unknown, so a count
 * is only raised to the number of matches in `cachedChats`, which it cannot be below.
 */
export function adjustCounts(
  counts: ChatCounts,
  transitions: ChatTransition[],
  cachedChats: Chat[],
  userId: string
): ChatCounts {
  function adjustCount(count: number, isCounted: (chat: Chat, userId: string) => boolean): number {
    let adjustedCount = count
    let hasUnknownChange = false
    for (const { previous, current } of transitions) {
      const isCountedNow = current !== undefined && isCounted(current, userId)
      if (previous) adjustedCount += Number(isCountedNow) - Number(isCounted(previous, userId))
      else hasUnknownChange ||= isCountedNow
    }
    const minCount = hasUnknownChange ? cachedChats.filter((chat) => isCounted(chat, userId)).length : 0
    return Math.max(adjustedCount, minCount)
  }

  const adjustedCounts = { ...counts }
  for (const filter of CHAT_FILTERS) {
    const count = counts[filter]
    if (count !== undefined) adjustedCounts[filter] = adjustCount(count, CHAT_FILTER_PREDICATES[filter])
  }
  if (!counts.topics) return adjustedCounts

  const topics = { ...counts.topics }
  for (const topic of TOPICS) topics[topic] = adjustCount(topics[topic] ?? 0, (chat) => chat.topic === topic)
  return { ...adjustedCounts, topics }
}
