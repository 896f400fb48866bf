import { millisecondsInDay } from 'date-fns/constants'

import type { OutboxEntry } from '../schemas/outbox.schema'

const PENDING_TIMEOUT_MS = millisecondsInDay

export function isPending({ failureReason }: OutboxEntry): boolean {
  return failureReason === null
}

/** A reaction has no bubble of its own from which to retry or delete it. */
export function hasBubble({ content }: OutboxEntry): boolean {
  return content.type !== 'reaction'
}

export function isUploadRequired({ attachment, content }: OutboxEntry): boolean {
  return attachment !== null && !content.mediaId
}

/** Returns the milliseconds until a pending entry fails; 0 if it is overdue. */
export function getRemainingPendingMs({ queuedAt }: OutboxEntry, nowMs: number): number {
  return Math.max(0, Date.parse(queuedAt) + PENDING_TIMEOUT_MS - nowMs)
}
