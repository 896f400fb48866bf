import type { Chat, ChatFilter } from '../schemas/chat.schema'

/** Whether the chat's customer is waiting for a reply. */
export function isWaiting(chat: Chat): boolean {
  return chat.needsReply && chat.status === 'open' && !chat.contact.isBlocked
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
