import { messageContentSchema, type Message } from '@/features/messages/schemas/message.schema'
import { compareByCreation } from '@/features/messages/utils/merge-messages'
import { applyReactions } from '@/features/messages/utils/reactions'
import { getTimelineMessage, type TimelineMessage } from '@/features/messages/utils/timeline-message'

import type { OutboxEntry, OutgoingMessage } from '../schemas/outbox.schema'

const RESEND_ID_PREFIX = 'resend-'

export function convertEntryToMessage(entry: OutboxEntry, userId: string): TimelineMessage {
  const { id, content, preview, failureReason } = entry
  return {
    id,
    key: id,
    clientMessageId: id,
    outboxEntryId: id,
    chatId: entry.chatId,
    direction: 'out',
    authorId: userId,
    createdAt: entry.queuedAt,
    status: failureReason === null ? 'pending' : 'failed',
    failureReason,
    errorCode: null,
    type: content.type,
    body: content.body ?? null,
    attachment: entry.attachment,
    mediaId: content.mediaId ?? null,
    media: preview.media ?? null,
    replyToId: content.replyToId ?? null,
    replyTo: preview.replyTo ?? null,
    reactionEmoji: content.reactionEmoji ?? null,
    reactions: [],
    template: preview.template ?? null,
    location: null,
    contactCard: null
  }
}

/** Every teammate's app derives the same ID, so the site sends a message once however many of them retry it. */
function getResendId(undeliveredMessageId: string): string {
  return RESEND_ID_PREFIX + undeliveredMessageId
}

/** Returns the ID of the undelivered message that `entry` sends again; null for any other entry. */
export function getUndeliveredMessageId({ id }: OutboxEntry): string | null {
  return id.startsWith(RESEND_ID_PREFIX) ? id.slice(RESEND_ID_PREFIX.length) : null
}

/** Returns the new message that replaces one which the site accepted but could not deliver. */
export function createResendMessage(message: Message): OutgoingMessage {
  const { media, replyTo, template } = message
  const content = messageContentSchema.parse({ ...message, template: template?.parameters })
  return { clientMessageId: getResendId(message.id), content, preview: { media, replyTo, template } }
}

interface TimelineSources {
  /** Oldest first. */
  messages: Message[]
  /** In send order. */
  entries: OutboxEntry[]
  dismissedMessageIds: ReadonlyMap<string, true>
  userId: string
}

/** Returns one item per bubble, oldest first. Failed entries keep their time; pending ones come last. */
export function buildTimeline({ messages, entries, dismissedMessageIds, userId }: TimelineSources): TimelineMessage[] {
  const acceptedIds = new Set(messages.map((message) => message.clientMessageId))
  const outgoingIds = new Set([...acceptedIds, ...entries.map(({ id }) => id)])
  const siteMessages = messages
    .filter(
      ({ id, status }) => status !== 'failed' || !(dismissedMessageIds.has(id) || outgoingIds.has(getResendId(id)))
    )
    .map(getTimelineMessage)

  const queuedMessages = entries
    .filter((entry) => !acceptedIds.has(entry.id))
    .map((entry) => convertEntryToMessage(entry, userId))

  // A pending message is sent after everything before it, whatever the clock read when it was queued.
  let latestTimestamp = messages.at(-1)?.createdAt ?? ''
  for (const message of queuedMessages.filter(({ status }) => status === 'pending')) {
    if (message.createdAt < latestTimestamp) message.createdAt = latestTimestamp
    latestTimestamp = message.createdAt
  }

  return applyReactions([...siteMessages, ...queuedMessages].sort(compareByCreation))
}
