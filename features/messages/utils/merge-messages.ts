import { compareTimestamps } from '@/lib/time/timestamps'

import type { Message, MessageStatus } from '../schemas/message.schema'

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

export function compareByCreation(first: Message, second: Message): number {
  return compareTimestamps(first.createdAt, second.createdAt)
}

/**
 * Returns the union of two lists, oldest first. A message in both keeps its content from `preferred` and the higher
 * status. The sort is stable, so messages of the same second keep the site's order.
 */
export function mergeMessages(preferred: Message[], others: Message[]): Message[] {
  const messagesById = new Map(preferred.map((message) => [message.id, message]))
  for (const message of others) {
    const existing = messagesById.get(message.id)
    messagesById.set(message.id, existing ? mergeDeliveryStatus(existing, message) : message)
  }
  return [...messagesById.values()].sort(compareByCreation)
}
