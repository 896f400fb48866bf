import { randomUUID } from 'node:crypto'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { ChatEvent, Message, MessageStatus } from '@/features/messages/schemas/message.schema'
import { isHigherStatus } from '@/features/messages/utils/merge-messages'
import { timestampSchema } from '@/lib/schemas'

import { getRecord, requireRecord } from '../http/site-error'
import type { Site } from '../site'
import { updateChat } from './chats'
import { getNextTimestamp } from './clock'
import { applyMentions } from './mentions'
import { indexMessage } from './message-indexes'
import { getPushBody, sendMessagePushes, sendUserPushes } from './pushes'
import {
  applyNewestMessage,
  createMessagePreview,
  createMessageRecord,
  createQuotedMessage,
  findWaitingSince
} from './records'
import { incrementRevision } from './revisions'
import { emitChatEvent } from './socket-events'

export function getChatMessages(site: Site, chatId: string): Message[] {
  return getRecord(site.state.messagesByChatId, chatId)
}

export function getChatMessage(site: Site, chatId: string, messageId: string): Message {
  const message = getChatMessages(site, chatId).find(({ id }) => id === messageId)
  return requireRecord(message, messageId)
}

function applyReaction(site: Site, { chatId, replyToId, direction, reactionEmoji }: Message): void {
  const target = getChatMessages(site, chatId).find(({ id }) => id === replyToId)
  if (!target) return
  target.reactions = target.reactions.filter((reaction) => reaction.direction !== direction)
  if (reactionEmoji) target.reactions.push({ direction, emoji: reactionEmoji })
}

function appendMessage(site: Site, chat: Chat, message: Message): void {
  getChatMessages(site, chat.id).push(message)
  indexMessage(site.state, message)
  applyMentions(site, chat, message)
  // A control call may store a backdated or invalid `createdAt`, which must not reach the chat.
  const createdAt = timestampSchema.safeParse(message.createdAt).data
  if (createdAt && (chat.lastMessage === null || createdAt >= chat.lastMessageAt)) {
    applyNewestMessage(chat, { ...message, createdAt })
  }
  if (message.direction === 'in') {
    if (createdAt && createdAt > (chat.lastInboundAt ?? '')) chat.lastInboundAt = createdAt
    chat.unreadCount += 1
    chat.status = 'open'
    sendMessagePushes(site, chat, message)
  }
}

/** An event line does not advance `lastMessageAt`. */
function getLatestTimestamp(chat: Chat, messages: Message[]): string {
  const lastEventAt = messages.findLast(({ type }) => type === 'event')?.createdAt ?? ''
  return lastEventAt > chat.lastMessageAt ? lastEventAt : chat.lastMessageAt
}

export function addChatEvent(site: Site, chat: Chat, event: ChatEvent): void {
  if (!site.state.isBaseContract) addMessage(site, chat, { direction: 'out', type: 'event', event })
}

/** Call it before the site itself sets the chat's status to `open`. */
function addReopenedEvent(site: Site, chat: Chat): void {
  if (chat.status === 'closed') addChatEvent(site, chat, { kind: 'reopened', actorId: null, targetUserId: null })
}

/** Stores a message without validating `fields` and emits `message.new`. The default direction is inbound. */
export function addMessage(site: Site, chat: Chat, fields: Partial<Message>): Message {
  if (fields.direction !== 'out' && fields.type !== 'reaction') addReopenedEvent(site, chat)
  const messages = getChatMessages(site, chat.id)
  const quotedMessage = messages.find(({ id }) => id === fields.replyToId)
  const message = createMessageRecord({
    id: randomUUID(),
    chatId: chat.id,
    direction: 'in',
    createdAt: getNextTimestamp(site, getLatestTimestamp(chat, messages)),
    media: site.state.mediaFiles.get(fields.mediaId ?? '')?.media ?? null,
    replyTo: quotedMessage ? createQuotedMessage(quotedMessage) : null,
    ...fields
  })

  if (message.type === 'reaction') applyReaction(site, message)
  else appendMessage(site, chat, message)
  chat.revision = incrementRevision(site)
  emitChatEvent(site, chat, 'message.new', { message, chat })
  return message
}

/** Tells the author, and reopens the chat if the reply answered the customer's latest message. */
function handleFailedReply(site: Site, chat: Chat, message: Message): void {
  const { id: messageId, authorId, errorCode, createdAt } = message
  if (!site.state.isBaseContract && chat.lastInboundAt !== null && createdAt >= chat.lastInboundAt) {
    const waitingSince = findWaitingSince(getChatMessages(site, chat.id)) ?? chat.lastInboundAt
    addReopenedEvent(site, chat)
    updateChat(site, chat, { needsReply: true, waitingSince, status: 'open' })
  }
  if (authorId !== null) {
    sendUserPushes(site, authorId, chat, { kind: 'send_failed', body: getPushBody(message), messageId, errorCode })
  }
}

/** Stores the highest status so far but emits `status` as given, as the platform reports statuses out of order. */
export function reportMessageStatus(site: Site, message: Message, status: MessageStatus, errorCode?: number): void {
  const isNewFailure = status === 'failed' && isHigherStatus(status, message.status)
  if (!isHigherStatus(message.status, status)) {
    message.status = status
    message.errorCode = errorCode ?? null
  }
  const { id: messageId, chatId, clientMessageId } = message
  const chat = getRecord(site.state.chats, chatId)
  emitChatEvent(site, chat, 'message.status', { chatId, messageId, clientMessageId, status, errorCode })
  updateChat(site, chat, chat.lastMessage?.id === messageId ? { lastMessage: createMessagePreview(message) } : {})
  if (isNewFailure) handleFailedReply(site, chat, message)
}
