import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import type { Message, MessagePreview, QuotedMessage } from '@/features/messages/schemas/message.schema'
import { isTeamOnly } from '@/features/messages/utils/message-audience'
import { EMPTY_CONTENT } from '@/features/messages/utils/message-edits'
import { type Template, templateSchema } from '@/features/templates/schemas/template.schema'

type MessageFields = Pick<Message, 'id' | 'chatId' | 'direction' | 'createdAt'> & Partial<Message>

export function createContactRecord(fields: Pick<Contact, 'id'> & Partial<Contact>): Contact {
  return {
    name: null,
    phone: null,
    username: null,
    lastChatId: null,
    note: null,
    createdAt: null,
    isBlocked: false,
    isMarketingOptedOut: false,
    ...fields
  }
}

export function createChatRecord(id: string, contact: Contact, revision: number, createdAt: string): Chat {
  return {
    id,
    revision,
    contactId: contact.id,
    contact,
    status: 'open',
    assigneeId: null,
    unreadCount: 0,
    needsReply: false,
    waitingSince: null,
    mentionedUserIds: [],
    lastMessage: null,
    lastMessageAt: createdAt,
    lastInboundAt: null,
    topic: null,
    followUpAt: null,
    followUpSetAt: null,
    language: null
  }
}

export function createMessageRecord(fields: MessageFields): Message {
  return {
    ...EMPTY_CONTENT,
    type: 'text',
    status: fields.direction === 'in' ? 'delivered' : 'sent',
    authorId: null,
    clientMessageId: null,
    errorCode: null,
    mediaId: null,
    reactionEmoji: null,
    mentionedUserIds: [],
    event: null,
    deletedAt: null,
    ...fields
  }
}

export function createTemplateRecord(fields: object): Template {
  return templateSchema.parse({
    language: 'en_US',
    category: 'utility',
    status: 'approved',
    headerType: 'none',
    variableCount: 0,
    ...fields
  })
}

export function createMessagePreview(message: Message): MessagePreview {
  const { id, direction, type, body, status, authorId, editedAt, deletedAt } = message
  return { id, direction, type, body, status, authorId, editedAt, deletedAt }
}

export function createQuotedMessage(message: Message): QuotedMessage {
  return { ...createMessagePreview(message), media: message.media }
}

/** Updates the fields that `chat` derives from its newest message. */
export function applyNewestMessage(chat: Chat, message: Message): void {
  if (message.type === 'event') return
  chat.lastMessage = createMessagePreview(message)
  chat.lastMessageAt = message.createdAt
  if (message.direction === 'in') chat.lastInboundAt = message.createdAt
  if (isTeamOnly(message)) return
  chat.needsReply = message.direction === 'in' || (chat.needsReply && message.status === 'failed')
  const earlierWaitingSince = chat.status === 'open' ? chat.waitingSince : null
  chat.waitingSince = chat.needsReply ? (earlierWaitingSince ?? message.createdAt) : null
}

export function isAcceptedReply(message: Message): boolean {
  return message.direction === 'out' && !isTeamOnly(message) && message.status !== 'failed'
}

/** Closing a chat says that its messages need no answer. */
export function isEndOfWait(message: Message): boolean {
  return isAcceptedReply(message) || message.event?.kind === 'closed'
}

/** Returns the time of the first customer message of the current wait. `messages` are oldest first. */
export function findWaitingSince(messages: Message[]): string | null {
  const unansweredMessages = messages.slice(messages.findLastIndex(isEndOfWait) + 1)
  return unansweredMessages.find(({ direction }) => direction === 'in')?.createdAt ?? null
}
