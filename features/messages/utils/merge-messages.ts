import { replaceEqualDeep } from '@tanstack/react-query'

import { compareTimestamps } from '@/lib/time/timestamps'

import type { Message, MessageStatus } from '../schemas/message.schema'
import { isNewerVersion } from './message-edits'

/** Responses, echoes and status events arrive in any order, so the highest rank wins. */
const STATUS_RANKS: Record<MessageStatus, number> = { pending: 0, sent: 1, failed: 2, delivered: 3, read: 4 }

type DeliveryState = Pick<Message, 'status' | 'errorCode'>

export function isHigherStatus(candidate: MessageStatus, current: MessageStatus): boolean {
  return STATUS_RANKS[candidate] > STATUS_RANKS[current]
}

/** Returns `current` itself unless `update` has a higher status. */
export function mergeDeliveryStatus<State extends DeliveryState>(
  current: State,
  update: DeliveryState | undefined
): State {
  if (!update || !isHigherStatus(update.status, current.status)) return current
  return { ...current, status: update.status, errorCode: update.errorCode }
}

/** Returns the content of `added`, unless it is an older version, with the higher status; `existing` if that is equal. */
export function mergeCopies(existing: Message, added: Message): Message {
  if (isNewerVersion(existing, added)) return mergeDeliveryStatus(existing, added)
  return replaceEqualDeep(existing, mergeDeliveryStatus(added, existing))
}

export function compareByCreation(first: { createdAt: string }, second: { createdAt: string }): number {
  return compareTimestamps(first.createdAt, second.createdAt)
}

/**
 * Returns the union of two sorted lists, of which `addedMessages` is consecutive. `mergeCopies` combines a message that
 * is in both. `isAddedOlder` orders the two lists where neither a timestamp nor a shared message does.
 */
export function mergeMessages(existingMessages: Message[], addedMessages: Message[], isAddedOlder: boolean): Message[] {
  const firstAddedId = addedMessages[0]?.id
  const addedStart = addedMessages[0]?.createdAt ?? ''
  // Nearly every event appends a new message, which needs no sort.
  const isAfterExisting = addedStart > (existingMessages.at(-1)?.createdAt ?? '')
  if (addedMessages.length === 1 && isAfterExisting && !existingMessages.some(({ id }) => id === firstAddedId)) {
    return existingMessages.concat(addedMessages)
  }

  const addedById = new Map(addedMessages.map((message) => [message.id, message]))
  const messages: Message[] = []
  let firstSharedIndex: number | undefined

  for (const existing of existingMessages) {
    const added = addedById.get(existing.id)
    if (added) {
      addedById.set(added.id, mergeCopies(existing, added))
      firstSharedIndex ??= messages.length
    } else {
      messages.push(existing)
    }
  }

  const hasSingleTimestamp = addedStart === addedMessages.at(-1)?.createdAt
  const insertionIndex = hasSingleTimestamp
    ? (firstSharedIndex ?? (isAddedOlder ? 0 : messages.length))
    : messages.findLastIndex(({ createdAt }) => createdAt <= addedStart) + 1
  messages.splice(insertionIndex, 0, ...addedById.values())
  return messages.sort(compareByCreation)
}
