import { millisecondsInDay } from 'date-fns/constants'

import { getContentLines } from '@/features/messages/utils/message-content'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'

/** The messaging platform does not deliver a reaction to an older message. */
const MAX_REACTION_AGE_MS = 30 * millisecondsInDay

/** The customer sees a quote, so only a message that they have too can be quoted. */
export function isQuotable({ type, status, deletedAt }: TimelineMessage): boolean {
  return type !== 'note' && status !== 'pending' && status !== 'failed' && deletedAt === null
}

export function canReactTo({ direction, createdAt, deletedAt }: TimelineMessage, siteTimeMs: number): boolean {
  return direction === 'in' && deletedAt === null && siteTimeMs - Date.parse(createdAt) <= MAX_REACTION_AGE_MS
}

export function requiresOpenWindow({ type }: TimelineMessage): boolean {
  return type !== 'note' && type !== 'template'
}

interface RetryContext {
  isWindowExpired: boolean
  canSendTemplates: boolean
}

/** Whether the site could accept the failed `message` from this user. */
export function canRetryMessage(
  message: TimelineMessage,
  { isWindowExpired, canSendTemplates }: RetryContext
): boolean {
  if (message.failureReason === 'file_deleted' && message.attachment === null) return false
  if (message.type === 'template') return canSendTemplates
  return !isWindowExpired || !requiresOpenWindow(message)
}

/** Returns the text that Translate applies to; null for a note and for a message without letters. */
export function getTranslatableText({ type, body }: TimelineMessage): string | null {
  return type !== 'note' && body !== null && /\p{L}/u.test(body) ? body : null
}

/** Returns the text that Copy writes, with its formatting markers; empty if the message has no text. */
export function getCopyableText(message: TimelineMessage): string {
  return [...getContentLines(message), message.body].filter(Boolean).join('\n')
}
