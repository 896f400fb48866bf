import type { Message } from '../schemas/message.schema'
import { mergeMessages } from './merge-messages'

/** Consecutive messages of one chat. None is missing between the first and the last. */
export interface MessageRange {
  /** Oldest first. It is empty only for a chat that had no message. */
  messages: Message[]
  /** False if the range starts at the chat's first message. */
  hasOlder: boolean
  /** The site's cursors for the adjacent pages. Null at an end that did not come from a page. */
  olderCursor: string | null
  newerCursor: string | null
  /** The socket connection that delivers every message after this range, for as long as it stays open. */
  connectionId: string | null
}

export function createRange(messages: Message[], fields?: Partial<MessageRange>): MessageRange {
  return { messages, hasOlder: true, olderCursor: null, newerCursor: null, connectionId: null, ...fields }
}

/** An empty string sorts before every timestamp. */
export function getRangeStart({ hasOlder, messages }: MessageRange): string {
  return (hasOlder && messages[0]?.createdAt) || ''
}

export function getRangeEnd({ messages }: MessageRange): string {
  return messages.at(-1)?.createdAt ?? ''
}

/** Equal timestamps prove nothing, because a site may store several messages in one second. */
export function areRangesOverlapping(first: MessageRange, second: MessageRange): boolean {
  const isDisjoint = getRangeEnd(first) < getRangeStart(second) || getRangeEnd(second) < getRangeStart(first)
  if (isDisjoint) return false
  if (!first.hasOlder && !second.hasOlder) return true
  if (getRangeStart(first) < getRangeEnd(second) && getRangeStart(second) < getRangeEnd(first)) return true
  const secondIds = new Set(second.messages.map(({ id }) => id))
  return first.messages.some(({ id }) => secondIds.has(id))
}

function joinRanges(existingRanges: MessageRange[], addedRange: MessageRange): MessageRange {
  const existingMessages = ([] as Message[]).concat(...existingRanges.map((range) => range.messages))
  const messages = mergeMessages(existingMessages, addedRange.messages)
  const parts = [addedRange, ...existingRanges]
  const oldestPart = parts.find((part) => part.olderCursor && part.messages[0]?.id === messages[0]?.id)
  const newestPart = parts.find((part) => part.newerCursor && part.messages.at(-1)?.id === messages.at(-1)?.id)
  return {
    messages,
    hasOlder: parts.every((part) => part.hasOlder),
    olderCursor: oldestPart?.olderCursor ?? null,
    newerCursor: newestPart?.newerCursor ?? null,
    connectionId: addedRange.connectionId ?? existingRanges.at(-1)?.connectionId ?? null
  }
}

/** Adds `addedRange` to the sorted `ranges`. It absorbs those for which `isJoined` holds, and any between them. */
export function insertRange(
  ranges: MessageRange[],
  addedRange: MessageRange,
  isJoined: (range: MessageRange) => boolean
): MessageRange[] {
  const firstIndex = ranges.findIndex(isJoined)
  if (firstIndex === -1) {
    const index = ranges.findLastIndex((range) => getRangeEnd(range) <= getRangeStart(addedRange)) + 1
    return [...ranges.slice(0, index), addedRange, ...ranges.slice(index)]
  }
  const endIndex = ranges.findLastIndex(isJoined) + 1
  const joinedRange = joinRanges(ranges.slice(firstIndex, endIndex), addedRange)
  return [...ranges.slice(0, firstIndex), joinedRange, ...ranges.slice(endIndex)]
}

/** Returns the newest `messageCount` messages in their ranges, without cursors, which may expire. */
export function trimRanges(ranges: MessageRange[], messageCount: number): MessageRange[] {
  const trimmedRanges: MessageRange[] = []
  let remainingCount = messageCount
  for (const { messages, hasOlder, connectionId } of [...ranges].reverse()) {
    if (remainingCount <= 0) break
    const isCut = messages.length > remainingCount
    trimmedRanges.unshift(createRange(messages.slice(-remainingCount), { hasOlder: hasOlder || isCut, connectionId }))
    remainingCount -= messages.length
  }
  return trimmedRanges
}
