import { chatSchema, type Chat } from '@/features/chats/schemas/chat.schema'
import { messageSchema, type Message } from '@/features/messages/schemas/message.schema'

/** Returns a timestamp that is `minute` minutes into a fixed day. */
export function createTimestamp(minute: number) {
  return new Date(Date.UTC(2026, 4, 4, 0, minute)).toISOString()
}

export function createChat(fields: Partial<Chat> = {}): Chat {
  return chatSchema.parse({
    id: 'chat-1',
    revision: 1,
    contactId: 'contact-1',
    contact: { id: 'contact-1', name: 'Maya Collins' },
    status: 'open',
    unreadCount: 0,
    lastMessageAt: createTimestamp(0),
    ...fields
  })
}

export function createMessage(fields: Partial<Message> = {}): Message {
  return messageSchema.parse({
    id: 'message-1',
    chatId: 'chat-1',
    direction: 'in',
    type: 'text',
    status: 'sent',
    createdAt: createTimestamp(0),
    ...fields
  })
}

export function getIds(records: { id: string }[]) {
  return records.map(({ id }) => id)
}
