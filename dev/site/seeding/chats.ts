import { addMinutes } from 'date-fns/addMinutes'
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants'
import { endOfDay } from 'date-fns/endOfDay'
import { min } from 'date-fns/min'
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'

import type { ChatFixture, MessageFixture } from '../fixtures/site-fixture'
import { getRecord } from '../http/site-error'
import {
  applyNewestMessage,
  createChatRecord,
  createContactRecord,
  createMessageRecord,
  createQuotedMessage
} from '../services/records'
import type { MediaFile } from '../site'

interface SeedContext {
  nowMs: number
  revision: number
  mediaFiles: Map<string, MediaFile>
}

export interface SeededChat {
  chat: Chat
  messages: Message[]
}

function getFollowUpTimestamp(minuteCount: number, nowMs: number): string {
  const dueAt = roundToNearestMinutes(addMinutes(nowMs, minuteCount), { nearestTo: 30 })
  return (minuteCount < minutesInDay ? min([dueAt, endOfDay(nowMs)]) : dueAt).toISOString()
}

function seedMessages(fixtures: MessageFixture[], chatNumber: number, context: SeedContext): Message[] {
  const messages: Message[] = []
  for (const [minutesAgo, author, body, { change, referralMediaId, ...fields } = {}] of fixtures) {
    const quotedMessage = fields.replyToId && messages.find(({ id }) => id === fields.replyToId)
    const message = createMessageRecord({
      id: `message-${chatNumber}-${messages.length + 1}`,
      chatId: `chat-${chatNumber}`,
      direction: author === 'customer' ? 'in' : 'out',
      authorId: author === 'customer' ? null : author,
      createdAt: new Date(context.nowMs - minutesAgo * millisecondsInMinute).toISOString(),
      status: fields.type === 'note' ? 'sent' : 'read',
      body,
      media: fields.mediaId ? getRecord(context.mediaFiles, fields.mediaId).media : null,
      replyTo: quotedMessage ? createQuotedMessage(quotedMessage) : null,
      ...fields
    })
    if (change) message[`${change}At`] = message.createdAt
    if (message.referral && referralMediaId) {
      message.referral = { ...message.referral, media: getRecord(context.mediaFiles, referralMediaId).media }
    }
    messages.push(message)
  }
  return messages
}

export function seedChat(fixture: ChatFixture, chatNumber: number, context: SeedContext): SeededChat {
  const { contact: contactFields, messages: messageFixtures, followUpInMinutes, ...chatFields } = fixture
  const chatId = `chat-${chatNumber}`
  const contact = createContactRecord({ id: `contact-${chatNumber}`, lastChatId: chatId, ...contactFields })
  const chat = createChatRecord(chatId, contact, context.revision, new Date(context.nowMs).toISOString())
  Object.assign(chat, { language: 'en' }, chatFields)
  if (followUpInMinutes !== undefined) {
    chat.followUpAt = getFollowUpTimestamp(followUpInMinutes, context.nowMs)
    chat.followUpSetAt = new Date(context.nowMs).toISOString()
  }
  const messages = seedMessages(messageFixtures, chatNumber, context)
  contact.createdAt ??= messages[0]?.createdAt ?? null
  for (const message of messages) applyNewestMessage(chat, message)
  return { chat, messages }
}
