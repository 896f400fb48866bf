import { compareTimestamps } from '@/lib/time/timestamps'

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
function areRangesOverlapping(first: MessageRange, second: MessageRange): boolean {
  const isDisjoint = getRangeEnd(first) < getRangeStart(second) || getRangeEnd(second) < getRangeStart(first)
  if (isDisjoint) return false
  if (!first.hasOlder && !second.hasOlder) return true
  if (getRangeStart(first) < getRangeEnd(second) && getRangeStart(second) < getRangeEnd(first)) return true
  const secondIds = new Set(second.messages.map(({ id }) => id))
  return first.messages.some(({ id }) => secondIds.has(id))
}

function joinRanges(existingRanges: MessageRange[], addedRange: MessageRange, isAddedOlder: boolean): MessageRange {
  const existingMessages = ([] as Message[]).concat(...existingRanges.map((range) => range.messages))
  const messages = mergeMessages(existingMessages, addedRange.messages, isAddedOlder)
  const parts = [addedRange, ...existingRanges]
  const oldestPart = parts.find((part) => part.olderCursor && part.messages[0]?.id === messages[0]?.id)
  const newestPart = parts.find((part) => part.newerCursor && part.messages.at(-1)?.id === messages.at(-1)?.id)
  return {
    messages,
    // A page corrects a range that seemed to start the chat, because its first event was overtaken.
    hasOlder: oldestPart === addedRange || parts.every((part) => part.hasOlder),
    olderCursor: oldestPart?.olderCursor ?? null,
    newerCursor: newestPart?.newerCursor ?? null,
    connectionId: [...existingRanges, addedRange].findLast((part) => part.connectionId)?.connectionId ?? null
  }
}

function compareRanges(first: MessageRange, second: MessageRange): number {
  return (
    compareTimestamps(getRangeStart(first), getRangeStart(second)) ||
    compareTimestamps(getRangeEnd(first), getRangeEnd(second))
  )
}

/** Ranges that are known to border an added range, although they share no message with it. */
export interface Neighbors {
  older?: MessageRange[]
  newer?: MessageRange[]
}

/** Adds `addedRange` to the sorted `ranges`, joined with its neighbors and with the ranges that it overlaps. */
export function insertRange(
  ranges: MessageRange[],
  addedRange: MessageRange,
  { older = [], newer = [] }: Neighbors = {}
): MessageRange[] {
  const joinedRanges = ranges.filter(
    (range) => older.includes(range) || newer.includes(range) || areRangesOverlapping(range, addedRange)
  )
  const result = ranges.filter((range) => !joinedRanges.includes(range))
  // The sort is stable, so ranges within one second keep their order of arrival.
  const index = joinedRanges[0] ? ranges.indexOf(joinedRanges[0]) : ranges.length
  result.splice(index, 0, joinRanges(joinedRanges, addedRange, newer.length > 0))
  return result.sort(compareRanges)
}

/** Cuts `range` after each of its messages that is in `lastMessages`. */
export function splitRange(range: MessageRange, lastMessages: ReadonlySet<Message>): MessageRange[] {
  const ranges: MessageRange[] = []
  let remainder = range
  for (const message of range.messages.slice(0, -1).filter((candidate) => lastMessages.has(candidate))) {
    const { messages } = remainder
    const endIndex = messages.indexOf(message) + 1
    ranges.push({ ...remainder, messages: messages.slice(0, endIndex), newerCursor: null, connectionId: null })
    remainder = { ...remainder, messages: messages.slice(endIndex), olderCursor: null, hasOlder: true }
  }
  return [...ranges, remainder]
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
