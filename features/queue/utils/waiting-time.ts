import { differenceInHours } from 'date-fns/differenceInHours'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import { isWaiting } from '@/features/chats/utils/chat-filters'
import { getRemainingWindowMs } from '@/features/chats/utils/reply-window'

/** Returns the whole hours for which the customer has waited; 0 if they are not waiting or the window has expired. */
export function getWaitingHours(chat: Chat, siteTimeMs: number): number {
  const { waitingSince, lastInboundAt } = chat
  if (!isWaiting(chat) || lastInboundAt === null || getRemainingWindowMs(lastInboundAt, siteTimeMs) === 0) return 0
  return Math.max(0, differenceInHours(siteTimeMs, waitingSince ?? lastInboundAt))
}
