import type { MessagePageParams } from '../api/messages.api'
import type { Message } from '../schemas/message.schema'
import { findLiveRange, type ChatHistory } from './chat-history'
import { isLastMessageMissing, type ChatState } from './history-freshness'
import { getRangeEnd, getRangeStart, type MessageRange } from './message-ranges'

/** A position in a chat at which messages may be missing. */
export interface MessageGap {
  type: 'gap'
  key: string
  /** Sorts the gap among the messages. */
  createdAt: string
  /** The request that fills the gap upwards, from the message below it. Null at the chat's end. */
  olderPage: MessagePageParams | null
  /** The request that fills the gap downwards, from the message above it. Null at the chat's start. */
  newerPage: MessagePageParams | null
}

function getPageParams(cursor: string | null | undefined, edgeMessage: Message | undefined): MessagePageParams | null {
  if (cursor) return { cursor }
  return edgeMessage ? { aroundMessageId: edgeMessage.id } : null
}

/** Returns the gap before `history.ranges[rangeIndex]`, or after the last range if there is none at that index. */
export function createGap({ ranges }: ChatHistory, rangeIndex: number): MessageGap {
  const olderRange = ranges[rangeIndex - 1]
  const newerRange = ranges[rangeIndex]
  const olderRangeEnd = olderRange ? getRangeEnd(olderRange) : ''
  return {
    type: 'gap',
    key: `gap:${newerRange?.messages[0]?.id ?? ''}`,
    createdAt: newerRange ? getRangeStart(newerRange) : olderRangeEnd,
    olderPage: getPageParams(newerRange?.olderCursor, newerRange?.messages[0]),
    newerPage: getPageParams(olderRange?.newerCursor, olderRange?.messages.at(-1))
  }
}

/** An accepted reply needs no gap row, because the open connection is about to deliver the events that join it. */
function isAwaitingEcho(range: MessageRange, liveRange: MessageRange | undefined): boolean {
  const isAfterLiveRange = liveRange !== undefined && getRangeStart(range) > getRangeStart(liveRange)
  return isAfterLiveRange && range.messages.every(({ direction }) => direction === 'out')
}

/** Returns the loaded messages and the gaps around them, oldest first. */
export function listHistoryItems(
  history: ChatHistory,
  chat: ChatState,
  connectionId: string | null
): (Message | MessageGap)[] {
  const { ranges } = history
  let items: (Message | MessageGap)[] = []
  const liveRange = findLiveRange(history, connectionId)
  ranges.forEach((range, rangeIndex) => {
    if (range.hasOlder && !isAwaitingEcho(range, liveRange)) items.push(createGap(history, rangeIndex))
    items = items.concat(range.messages)
  })
  if (ranges.length === 0 || isLastMessageMissing(history, chat)) items.push(createGap(history, ranges.length))
  return items
}
