import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'

/**
 * Returns the oldest of the last `unreadCount` customer messages up to `lastInboundAt`; null if `messages` does not
 * hold all of them, which includes a cached page that ends before `lastInboundAt`.
 */
export function findFirstUnreadMessage(
  messages: Message[],
  { unreadCount, lastInboundAt }: Pick<Chat, 'unreadCount' | 'lastInboundAt'>
): Message | null {
  if (unreadCount === 0 || lastInboundAt === null) return null
  if (!messages.some((message) => message.createdAt >= lastInboundAt)) return null

  const inboundMessages = messages.filter((message) => message.direction === 'in' && message.createdAt <= lastInboundAt)
  return inboundMessages.at(-unreadCount) ?? null
}
