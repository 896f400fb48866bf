import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { AssigneeWorkload, Workload } from '@/features/chats/schemas/workload.schema'
import { isWaiting } from '@/features/chats/utils/chat-filters'
import { getRemainingWindowMs, getReplyWindowState, REPLY_WINDOW_MS } from '@/features/chats/utils/reply-window'
import type { Message } from '@/features/messages/schemas/message.schema'

import type { Site } from '../site'
import { getSiteTimeMs } from './clock'
import { isAcceptedReply, isEndOfWait } from './records'
import { sortItems, type SortOrder } from './sorting'

/** Longer than any calendar day. Formatting a date is slow, so older replies are dropped first. */
const MAX_REPLY_AGE_MS = 2 * millisecondsInDay
const WAITING_ORDER: SortOrder<Chat> = {
  getKey: (chat) => chat.waitingSince ?? chat.lastMessageAt,
  isDescending: false
}

/** A reply that ended a customer's wait. */
interface TimedReply {
  authorId: string
  sentAtMs: number
  waitMs: number
}

/**
 * A customer who writes after their reply window has expired starts a new wait, so last week's "Thanks" does not count.
 * An automation's reply ends a wait, but is no part of the team's reply time.
 */
function findTimedReplies(messages: Message[]): TimedReply[] {
  const replies: TimedReply[] = []
  let waitingSinceMs: number | null = null
  let windowEndsAtMs = -Infinity
  for (const message of messages) {
    const { authorId, direction } = message
    const sentAtMs = Date.parse(message.createdAt)
    if (direction === 'in') {
      if (waitingSinceMs === null || sentAtMs > windowEndsAtMs) waitingSinceMs = sentAtMs
      windowEndsAtMs = sentAtMs + REPLY_WINDOW_MS
    } else if (waitingSinceMs !== null && isEndOfWait(message)) {
      if (authorId !== null && isAcceptedReply(message))
        replies.push({ authorId, sentAtMs, waitMs: sentAtMs - waitingSinceMs })
      waitingSinceMs = null
    }
  }
  return replies
}

function findTodaysReplies(site: Site, timeZone: string): TimedReply[] {
  const nowMs = getSiteTimeMs(site)
  const dateFormat = new Intl.DateTimeFormat('en', { timeZone })
  const today = dateFormat.format(nowMs)
  return Array.from(site.state.messagesByChatId.values())
    .flatMap(findTimedReplies)
    .filter(({ sentAtMs }) => nowMs - sentAtMs < MAX_REPLY_AGE_MS && dateFormat.format(sentAtMs) === today)
}

function getMeanWaitSeconds(replies: TimedReply[]): number | null {
  if (replies.length === 0) return null
  const totalMs = replies.reduce((sum, { waitMs }) => sum + waitMs, 0)
  return Math.round(totalMs / replies.length / millisecondsInSecond)
}

export function computeWorkload(site: Site, timeZone: string): Workload {
  const openChats = Array.from(site.state.chats.values()).filter(({ status }) => status === 'open')
  const waitingChats = sortItems(openChats.filter(isWaiting), WAITING_ORDER)
  const [longestWaitingChat] = waitingChats
  const replies = findTodaysReplies(site, timeZone)

  function computeAssigneeWorkload(userId: string | null): AssigneeWorkload {
    const ownWaitingChats = waitingChats.filter(({ assigneeId }) => assigneeId === userId)
    return {
      userId,
      openCount: openChats.filter(({ assigneeId }) => assigneeId === userId).length,
      waitingCount: ownWaitingChats.length,
      oldestWaitingAt: ownWaitingChats[0]?.waitingSince ?? null,
      responseSeconds: getMeanWaitSeconds(replies.filter(({ authorId }) => authorId === userId))
    }
  }

  function isExpiring({ lastInboundAt }: Chat): boolean {
    return getReplyWindowState(getRemainingWindowMs(lastInboundAt, getSiteTimeMs(site))) === 'expiring'
  }

  return {
    items: [null, ...site.state.team.map(({ id }) => id)].map(computeAssigneeWorkload),
    responseSeconds: getMeanWaitSeconds(replies),
    expiringCount: waitingChats.filter(isExpiring).length,
    longestWaitingChat: longestWaitingChat ? { id: longestWaitingChat.id, contact: longestWaitingChat.contact } : null
  }
}
