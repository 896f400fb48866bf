import type { Message } from '../schemas/message.schema'
import type { ChatHistory } from './chat-history'
import { isHistoryStale, type ChatState } from './history-freshness'
import { getRangeEnd, getRangeStart } from './message-ranges'

/**
 * Returns the messages from the first unread one to the end of its range. The site reports only a count, so the result
 * is empty unless that range holds all of the last `unreadCount` customer messages.
 */
export function findUnreadMessages(history: ChatHistory, chat: ChatState, connectionId: string | null): Message[] {
  const lastInboundAt = chat.lastInboundAt ?? chat.lastMessageAt
  const range = history.ranges.findLast((candidate) => getRangeStart(candidate) <= lastInboundAt)
  if (chat.unreadCount === 0 || !range) return []

  const isCompleteToEnd = range === history.ranges.at(-1) && !isHistoryStale(history, chat, connectionId)
  if (getRangeEnd(range) < lastInboundAt && !isCompleteToEnd) return []

  const { messages, hasOlder } = range
  const firstUnreadMessage = messages
    .filter(({ direction, createdAt }) => direction === 'in' && createdAt <= lastInboundAt)
    .at(-chat.unreadCount)
  if (firstUnreadMessage) return messages.slice(messages.indexOf(firstUnreadMessage))
  // "Mark unread" also raises the count of a chat in which the customer never wrote.
  return hasOlder && chat.lastInboundAt !== null ? [] : messages
}

/** Returns the last of `unreadMessages` that a read mark may name once `seenMessage` has been on screen. */
export function findReadMark(unreadMessages: Message[], seenMessage: Message): Message | undefined {
  return (
    unreadMessages.find(({ id }) => id === seenMessage.id) ??
    unreadMessages.findLast(({ createdAt }) => createdAt < seenMessage.createdAt)
  )
}
