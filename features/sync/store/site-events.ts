import { chatAssignmentSchema } from '@/features/chats/schemas/chat.schema'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import { statusUpdateSchema } from '@/features/messages/schemas/message.schema'
import type { MessageCache } from '@/features/messages/store/message-cache'

import { chatUpdatedEventSchema, newMessageEventSchema, typingEventSchema } from '../schemas/event.schema'
import type { TypingStore } from './typing-store'

export interface EventTargets {
  userId: string
  chatCache: ChatCache
  messageCache: MessageCache
  typing: TypingStore
}

/** Applies one Socket.IO event. Ignores an unknown `eventName`, and rejects if `payload` is malformed. */
export async function applySiteEvent(targets: EventTargets, eventName: string, payload: unknown): Promise<void> {
  const { chatCache, messageCache, typing } = targets

  switch (eventName) {
    case 'message.new': {
      const { message, chat } = newMessageEventSchema.parse(payload)
      chatCache.upsertChats([chat])
      typing.stopTyping(chat.id, message.authorId)
      if (messageCache.isChatCached(chat.id)) await messageCache.addMessage(message)
      return
    }
    case 'message.status': {
      const update = statusUpdateSchema.parse(payload)
      chatCache.applyMessageStatus(update)
      if (messageCache.isChatCached(update.chatId)) await messageCache.updateStatus(update)
      return
    }
    case 'chat.updated':
      return chatCache.upsertChats([chatUpdatedEventSchema.parse(payload).chat])
    case 'chat.assigned':
      return chatCache.applyAssignment(chatAssignmentSchema.parse(payload))
    case 'chat.typing': {
      const { chatId, userId } = typingEventSchema.parse(payload)
      if (userId !== targets.userId) typing.startTyping(chatId, userId)
    }
  }
}
