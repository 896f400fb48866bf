import type { Message } from '../schemas/message.schema'
import type { ChatHistory } from './chat-history'
import { isHistoryStale, type ChatState } from './history-freshness'
import { getRangeEnd, getRangeStart, type MessageRange } from './message-ranges'

function findLastMessageIndex({ messages }: MessageRange, { lastMessage }: ChatState): number {
  return messages.findLastIndex(({ id }) => id === lastMessage?.id)
}

/**
 * Returns the messages from the first unread one to the end of its range. The site reports only a count, so the result
 * is empty unless that range holds all of the last `unreadCount` customer messages.
 */
export function findUnreadMessages(history: ChatHistory, chat: ChatState, connectionId: string | null): Message[] {
  const lastInboundAt = chat.lastInboundAt ?? chat.lastMessageAt
  // A range that starts in the second of `lastInboundAt` may hold only messages that `chat` does not count yet.
  const range = history.ranges.findLast(
    (candidate) =>
      getRangeStart(candidate) < lastInboundAt ||
      (getRangeStart(candidate) === lastInboundAt && findLastMessageIndex(candidate, chat) !== -1)
  )
  if (chat.unreadCount === 0 || !range) return []

  const isCompleteToEnd = range === history.ranges.at(-1) && !isHistoryStale(history, chat, connectionId)
  if (getRangeEnd(range) < lastInboundAt && !isCompleteToEnd) return []

  const { messages, hasOlder } = range
  const lastMessageIndex = findLastMessageIndex(range, chat)
  const countedMessages = lastMessageIndex === -1 ? messages : messages.slice(0, lastMessageIndex + 1)
  let remainingCount = chat.unreadCount
  const firstUnreadIndex = countedMessages.findLastIndex(({ direction, createdAt }) => {
    if (direction === 'in' && createdAt <= lastInboundAt) remainingCount -= 1
    return remainingCount === 0
  })
  if (firstUnreadIndex !== -1) return messages.slice(firstUnreadIndex)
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
