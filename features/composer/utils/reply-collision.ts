import { isTeamOnly } from '@/features/messages/utils/message-audience'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'

interface CollisionCriteria {
  userId: string
  /** The chat's `lastMessageAt` when the user opened it. */
  lastMessageAtOnOpen: string
  /** The chat's `lastMessageAt` when the user started the draft; null without a draft. */
  lastMessageAtOnDraft: string | null
}

/**
 * Returns the teammate's reply that the user's next reply may duplicate, or null. It is the team's latest reply, if it
 * arrived during the draft, or arrived while the chat was open and the customer has not written since.
 */
export function findCollidingReply(messages: TimelineMessage[], criteria: CollisionCriteria): TimelineMessage | null {
  const latestReply = messages.findLast(isTeamReply)
  if (latestReply === undefined || latestReply.authorId === criteria.userId) return null

  const { createdAt } = latestReply
  const isDuringDraft = criteria.lastMessageAtOnDraft !== null && createdAt > criteria.lastMessageAtOnDraft
  const isAfterOpening = createdAt > criteria.lastMessageAtOnOpen
  const hasCustomerAnswered = messages.some((message) => message.direction === 'in' && message.createdAt > createdAt)
  return isDuringDraft || (isAfterOpening && !hasCustomerAnswered) ? latestReply : null
}

/** A message without an author was sent by an automation. */
function isTeamReply({ direction, type, status, authorId }: TimelineMessage): boolean {
  return direction === 'out' && authorId !== null && !isTeamOnly({ type }) && status !== 'failed'
}
