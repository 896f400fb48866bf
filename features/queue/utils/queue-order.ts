import type { Chat } from '@/features/chats/schemas/chat.schema'
import { isWaiting } from '@/features/chats/utils/chat-filters'
import { needsFollowUp } from '@/features/chats/utils/follow-ups'
import { getRemainingWindowMs, sortByWindowTime } from '@/features/chats/utils/reply-window'

export interface QueueCriteria {
  userId: string
  canSendTemplates: boolean
  siteTimeMs: number
  /** The chats in which a teammate is typing, or whose reply from this phone is still pending. */
  busyChatIds: ReadonlySet<string>
  /** In the order in which they were skipped. */
  skippedChatIds: string[]
}

/** Whether a future follow-up was set after the customer's last message. Without `followUpSetAt`, that is unknown. */
function isPostponed({ followUpAt, followUpSetAt, lastInboundAt }: Chat, siteTimeMs: number): boolean {
  if (followUpAt === null || followUpSetAt === null) return false
  return Date.parse(followUpAt) > siteTimeMs && followUpSetAt > (lastInboundAt ?? '')
}

function isQueued(chat: Chat, { userId, canSendTemplates, siteTimeMs, busyChatIds }: QueueCriteria): boolean {
  if (!isWaiting(chat) && !needsFollowUp(chat, siteTimeMs)) return false
  if (busyChatIds.has(chat.id) || isPostponed(chat, siteTimeMs)) return false
  if (chat.assigneeId !== null && chat.assigneeId !== userId) return false
  return canSendTemplates || getRemainingWindowMs(chat.lastInboundAt, siteTimeMs) > 0
}

/** Returns the chats that wait for the user: least window time first, then the expired ones, then the skipped ones. */
export function selectQueuedChats(chats: Chat[], criteria: QueueCriteria): Chat[] {
  const { siteTimeMs, skippedChatIds } = criteria
  const queuedChats = chats.filter((chat) => isQueued(chat, criteria))
  const unskippedChats = queuedChats.filter(({ id }) => !skippedChatIds.includes(id))
  const skippedChats = skippedChatIds.flatMap((chatId) => queuedChats.find(({ id }) => id === chatId) ?? [])
  return [...sortByWindowTime(unskippedChats, siteTimeMs), ...skippedChats]
}
