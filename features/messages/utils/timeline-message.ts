import type { LocalFile } from '@/features/media/schemas/media.schema'

import type { Message } from '../schemas/message.schema'
import { getReasonForErrorCode, type FailureReason } from './failure-reason'

/** What a bubble shows: a message from the site, or one that is still in the outbox. */
export interface TimelineMessage extends Message {
  /** Stays the same when the site accepts a queued message, so its bubble is not remounted. */
  key: string
  /** Null once the site has the message. */
  outboxEntryId: string | null
  attachment: LocalFile | null
  /** Set exactly when `status` is `failed`. */
  failureReason: FailureReason | null
}

// An unchanged message maps to the same object, so its bubble does not render again.
const timelineMessages = new WeakMap<Message, TimelineMessage>()

export function getTimelineMessage(message: Message): TimelineMessage {
  const knownMessage = timelineMessages.get(message)
  if (knownMessage) return knownMessage

  const timelineMessage = {
    key: message.clientMessageId ?? message.id,
    outboxEntryId: null,
    attachment: null,
    failureReason: message.status === 'failed' ? (getReasonForErrorCode(message.errorCode) ?? 'unknown') : null,
    ...message
  }
  timelineMessages.set(message, timelineMessage)
  return timelineMessage
}
