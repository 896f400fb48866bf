import type { Chat } from '@/features/chats/schemas/chat.schema'
import { needsFollowUp } from '@/features/chats/utils/follow-ups'
import type { Message } from '@/features/messages/schemas/message.schema'
import { isTeamOnly } from '@/features/messages/utils/message-audience'
import type { OutboxEntry } from '@/features/outbox/schemas/outbox.schema'
import { hasBubble, isPending } from '@/features/outbox/utils/outbox-entry'
import type { TimelineContent } from '@/features/outbox/utils/timeline'

import type { CloseRequest } from '../schemas/deferred-close.schema'

export function isPendingReply(entry: OutboxEntry): boolean {
  return isPending(entry) && hasBubble(entry) && !isTeamOnly(entry.content)
}

/** Returns the team's replies after the customer's last message, including pending and failed ones. */
function findLatestReplies<Item extends Message>(messages: Item[]): Item[] {
  const lastInboundIndex = messages.findLastIndex(({ direction }) => direction === 'in')
  return messages.slice(lastInboundIndex + 1).filter((message) => !isTeamOnly(message))
}

function isNewerThanChat(reply: Message, chat: Chat): boolean {
  return reply.status === 'pending' || reply.createdAt > chat.lastMessageAt
}

/** Whether `messages` end with a reply that has not failed and that answers the chat's customer. */
export function isAnswered(chat: Chat, messages: Message[], userId: string): boolean {
  const reply = findLatestReplies(messages).at(-1)
  if (reply === undefined || reply.status === 'failed') return false
  // `needsReply` lags behind the user's own reply. In any other case, `messages` lack the customer's newest message.
  return !chat.needsReply || (reply.authorId === userId && isNewerThanChat(reply, chat))
}

/** Like `needsFollowUp`, but false as soon as `messages` hold a reply that `chat` does not reflect yet. */
export function isFollowUpUnanswered(chat: Chat, messages: Message[], siteTimeMs: number): boolean {
  return needsFollowUp(chat, siteTimeMs) && !findLatestReplies(messages).some((reply) => isNewerThanChat(reply, chat))
}

/** Returns the time up to which the customer's messages are shown. */
function getShownInboundAt(
  chat: Chat,
  { items, messages }: Pick<TimelineContent, 'items' | 'messages'>
): string | null {
  const lastInboundIndex = items.findLastIndex((item) => item.type !== 'gap' && item.direction === 'in')
  const shownAt = items[lastInboundIndex]?.createdAt
  if (shownAt === undefined) return chat.lastInboundAt

  const hasLaterGap = items.slice(lastInboundIndex).some(({ type }) => type === 'gap')
  const isComplete = !hasLaterGap && messages.some(({ id }) => id === chat.lastMessage?.id)
  // A site may also advance `lastInboundAt` for something without a bubble, such as a reaction.
  return isComplete && (chat.lastInboundAt ?? '') > shownAt ? chat.lastInboundAt : shownAt
}

/** Captures the newest shown inbound message and the replies after it, against which the close is later checked. */
export function createCloseRequest(chat: Chat, timeline: Pick<TimelineContent, 'items' | 'messages'>): CloseRequest {
  const replies = findLatestReplies(timeline.messages).filter(({ status }) => status !== 'failed')
  return {
    chatId: chat.id,
    shownInboundAt: getShownInboundAt(chat, timeline),
    pendingEntryIds: replies.flatMap(({ outboxEntryId }) => outboxEntryId ?? []),
    acceptedMessageIds: replies.filter(({ outboxEntryId }) => outboxEntryId === null).map(({ id }) => id)
  }
}
