import { messageContentSchema, type Message } from '@/features/messages/schemas/message.schema'
import type { ChatHistory } from '@/features/messages/utils/chat-history'
import type { ChatState } from '@/features/messages/utils/history-freshness'
import { compareByCreation } from '@/features/messages/utils/merge-messages'
import { EMPTY_CONTENT } from '@/features/messages/utils/message-edits'
import { listHistoryItems, type MessageGap } from '@/features/messages/utils/message-gaps'
import { applyReaction } from '@/features/messages/utils/reactions'
import { getTimelineMessage, type TimelineMessage } from '@/features/messages/utils/timeline-message'
import { findUnreadMessages } from '@/features/messages/utils/unread-messages'

import type { OutboxEntry, OutgoingMessage } from '../schemas/outbox.schema'

const RESEND_ID_PREFIX = 'resend-'

export function convertEntryToMessage(entry: OutboxEntry, userId: string): TimelineMessage {
  const { id, content, preview, failureReason } = entry
  return {
    ...EMPTY_CONTENT,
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
    errorCode: entry.errorCode ?? null,
    type: content.type,
    body: content.body ?? null,
    attachment: entry.attachment,
    mediaId: content.mediaId ?? null,
    media: preview.media ?? null,
    replyToId: content.replyToId ?? null,
    replyTo: preview.replyTo ?? null,
    reactionEmoji: content.reactionEmoji ?? null,
    reactions: [],
    mentionedUserIds: content.mentionedUserIds ?? [],
    event: null,
    template: preview.template ?? null,
    location: content.location ?? null,
    deletedAt: null
  }
}

/** Every teammate's app derives the same ID, so the site sends a message once however many of them retry it. */
export function getResendId(undeliveredMessageId: string): string {
  return RESEND_ID_PREFIX + undeliveredMessageId
}

/** Returns the ID of the undelivered message that `entry` sends again; null for any other entry. */
export function getUndeliveredMessageId({ id }: OutboxEntry): string | null {
  return id.startsWith(RESEND_ID_PREFIX) ? id.slice(RESEND_ID_PREFIX.length) : null
}

/** Returns the new message that replaces one which the site accepted but could not deliver. */
export function createResendMessage(message: Message): OutgoingMessage {
  const { media, replyTo, template } = message
  const content = messageContentSchema.parse({
    ...message,
    template: template?.parameters,
    location: message.location ?? undefined
  })
  return { clientMessageId: getResendId(message.id), content, preview: { media, replyTo, template } }
}

interface TimelineSources {
  chat: ChatState
  history: ChatHistory
  connectionId: string | null
  /** In send order. */
  entries: OutboxEntry[]
  dismissedMessageIds: ReadonlyMap<string, true>
  userId: string
}

export type TimelineItem = TimelineMessage | MessageGap

export interface TimelineContent {
  /** One item per bubble or gap, oldest first. Failed entries keep their time; pending ones come last. */
  items: TimelineItem[]
  /** `items` without the gaps and event lines. */
  messages: TimelineMessage[]
  /** See `findUnreadMessages`. */
  unreadMessages: Message[]
}

function addQueuedMessage(items: TimelineItem[], message: TimelineMessage): TimelineItem[] {
  if (message.type === 'reaction') {
    return items.map((item) =>
      item.type !== 'gap' && item.id === message.replyToId ? applyReaction(item, message) : item
    )
  }
  if (message.status === 'failed') return [...items, message].sort(compareByCreation)
  // A pending message is sent after everything before it, whatever the clock read when it was queued.
  const latestTimestamp = items.at(-1)?.createdAt ?? ''
  return [...items, message.createdAt < latestTimestamp ? { ...message, createdAt: latestTimestamp } : message]
}

/** Combines the site's messages with the queued ones. */
export function buildTimeline(sources: TimelineSources): TimelineContent {
  const { chat, history, connectionId, entries, dismissedMessageIds, userId } = sources
  const siteItems = listHistoryItems(history, chat, connectionId).map((item) =>
    item.type === 'gap' ? item : getTimelineMessage(item)
  )

  function isAccepted(clientMessageId: string): boolean {
    return siteItems.some(({ key }) => key === clientMessageId)
  }

  function isReplaced({ id }: Message): boolean {
    const resendId = getResendId(id)
    return dismissedMessageIds.has(id) || isAccepted(resendId) || entries.some((entry) => entry.id === resendId)
  }

  const visibleItems = siteItems.filter((item) => item.type === 'gap' || item.status !== 'failed' || !isReplaced(item))
  const items = entries
    .filter((entry) => !isAccepted(entry.id))
    .map((entry) => convertEntryToMessage(entry, userId))
    .reduce(addQueuedMessage, visibleItems)

  return {
    items,
    messages: items.filter((item): item is TimelineMessage => item.type !== 'gap' && item.type !== 'event'),
    unreadMessages: findUnreadMessages(history, chat, connectionId)
  }
}
