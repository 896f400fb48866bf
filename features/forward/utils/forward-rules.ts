import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getRemainingWindowMs } from '@/features/chats/utils/reply-window'
import { MEDIA_TYPES } from '@/features/media/utils/media-type'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'

/** Each recipient needs its own copy and upload of a file of up to 100 MB. */
export const MAX_RECIPIENT_COUNT = 5

/** Whether `message` is a text or a file that the site has. A note or a template never is. */
export function isForwardable({ type, body, media, outboxEntryId }: TimelineMessage): boolean {
  if (outboxEntryId !== null) return false
  if (type === 'text') return Boolean(body?.trim())
  return media !== null && MEDIA_TYPES.some((mediaType) => mediaType === type)
}

/** Returns why `chat` cannot receive a forwarded message, or null if it can. */
export function getRecipientRestriction(chat: Chat, siteTimeMs: number): 'blocked' | 'expired' | null {
  if (chat.contact.isBlocked) return 'blocked'
  return getRemainingWindowMs(chat.lastInboundAt, siteTimeMs) === 0 ? 'expired' : null
}
