import { millisecondsInDay } from 'date-fns/constants'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { OutboxEntry } from '@/features/outbox/schemas/outbox.schema'

import type { DeferredClose } from '../schemas/deferred-close.schema'

/** For this long after a close, a reply that fails still reopens the chat. */
const FAILURE_WATCH_MS = millisecondsInDay

export type CancelReason = 'undone' | 'replyFailed' | 'customerWrote'

/** `cancel` leaves or makes the chat open. `finish` only deletes the record. */
export type CloseStep = { type: 'wait' | 'close' | 'finish' } | { type: 'cancel'; reason: CancelReason }

export interface CloseContext {
  /** Undefined if the chat is not cached. */
  chat: Chat | undefined
  entries: ReadonlyMap<string, Pick<OutboxEntry, 'failureReason'>>
  undeliveredReplies: ReadonlyMap<string, unknown>
  siteTimeMs: number
}

/** An accepted entry leaves `pendingEntryIds`, so one that is missing from `entries` was cancelled. */
function hasFailedReply(close: DeferredClose, { chat, entries, undeliveredReplies }: CloseContext): boolean {
  const failedLastMessageId = chat?.lastMessage?.status === 'failed' ? chat.lastMessage.id : null
  return (
    close.pendingEntryIds.some((entryId) => entries.get(entryId)?.failureReason !== null) ||
    close.acceptedMessageIds.some((messageId) => undeliveredReplies.has(messageId) || messageId === failedLastMessageId)
  )
}

export function getCloseStep(close: DeferredClose, context: CloseContext): CloseStep {
  if (close.isUndone) return { type: 'cancel', reason: 'undone' }
  if (hasFailedReply(close, context)) return { type: 'cancel', reason: 'replyFailed' }

  const hasCustomerWritten = (context.chat?.lastInboundAt ?? '') > (close.shownInboundAt ?? '')
  if (close.stage === 'closed') {
    // The site itself reopens a chat for a message that arrives after the close.
    const isWatchEnded = hasCustomerWritten || context.siteTimeMs - Date.parse(close.requestedAt) > FAILURE_WATCH_MS
    return { type: isWatchEnded ? 'finish' : 'wait' }
  }
  if (hasCustomerWritten) return { type: 'cancel', reason: 'customerWrote' }
  return { type: close.pendingEntryIds.length > 0 ? 'wait' : 'close' }
}
