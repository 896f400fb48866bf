import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import { chatAssignmentSchema } from '@/features/chats/schemas/chat.schema'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import { statusUpdateSchema, type Message, type StatusUpdate } from '@/features/messages/schemas/message.schema'
import type { MessageStore } from '@/features/messages/store/message-store'

import {
  chatUpdatedEventSchema,
  newMessageEventSchema,
  teamUpdatedEventSchema,
  typingEventSchema
} from '../schemas/event.schema'
import type { TypingStore } from './typing-store'

export interface EventTargets {
  userId: string
  chatCache: ChatCache
  messageStore: MessageStore
  typing: TypingStore
  /** Receives each new message before the message store does. */
  onMessage(message: Message): void
  /** Receives each status after the message store has applied it. */
  onStatus(update: StatusUpdate): Promise<void>
  onTeamMember(member: TeamMember): void
  /** Fetches what an event did not carry. */
  schedulePull(): void
}

/** Applies one Socket.IO event. Ignores an unknown `eventName`, and rejects if `payload` is malformed. */
export async function applySiteEvent(targets: EventTargets, eventName: string, payload: unknown): Promise<void> {
  const { chatCache, messageStore, typing } = targets

  switch (eventName) {
    case 'message.new': {
      const { message, chat } = newMessageEventSchema.parse(payload)
      targets.onMessage(message)
      chatCache.upsertChats([chat])
      typing.stopTyping(chat.id, message.authorId)
      return messageStore.receiveMessage(message, chat)
    }
    case 'message.updated': {
      const { message, chat } = newMessageEventSchema.parse(payload)
      // The message goes first: the chat's `lastMessage` reports the same edit, but without its `mediaId`.
      await messageStore.receiveUpdate(message)
      return chatCache.upsertChats([chat])
    }
    case 'message.status': {
      const update = statusUpdateSchema.parse(payload)
      chatCache.applyMessageStatus(update)
      await messageStore.receiveStatus(update)
      return targets.onStatus(update)
    }
    case 'chat.updated':
      return chatCache.upsertChats([chatUpdatedEventSchema.parse(payload).chat])
    case 'chat.assigned':
      if (chatCache.applyAssignment(chatAssignmentSchema.parse(payload)).isChatMissing) targets.schedulePull()
      return
    case 'team.updated':
      return targets.onTeamMember(teamUpdatedEventSchema.parse(payload).member)
    case 'chat.typing': {
      const { chatId, userId } = typingEventSchema.parse(payload)
      if (userId !== targets.userId) typing.startTyping(chatId, userId)
    }
  }
}
