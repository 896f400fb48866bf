import type { Chat, ChatFilter } from '../schemas/chat.schema'
import { getRemainingWindowMs } from './reply-window'

/** Whether the chat ends with a failed reply that was sent inside the reply window. Not every site then sets `needsReply`. */
function hasFailedLastReply({ lastMessage, lastMessageAt, lastInboundAt }: Chat): boolean {
  const isFailedReply = lastMessage?.direction === 'out' && lastMessage.status === 'failed'
  return isFailedReply && getRemainingWindowMs(lastInboundAt, Date.parse(lastMessageAt)) > 0
}

/** Whether the chat's customer is waiting for a reply. */
export function isWaiting(chat: Chat): boolean {
  return (chat.needsReply || hasFailedLastReply(chat)) && chat.status === 'open' && !chat.contact.isBlocked
}

export const CHAT_FILTER_PREDICATES: Record<ChatFilter, (chat: Chat, userId: string) => boolean> = {
  all: () => true,
  unread: (chat) => chat.unreadCount > 0,
  mine: (chat, userId) => chat.assigneeId === userId,
  follow_ups: (chat) => chat.followUpAt !== null,
  open: (chat) => chat.status === 'open',
  needs_reply: isWaiting,
  unassigned: (chat) => chat.assigneeId === null && chat.status === 'open'
}
