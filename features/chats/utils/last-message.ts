import type { MessagePreview } from '@/features/messages/schemas/message.schema'
import { isHigherStatus } from '@/features/messages/utils/merge-messages'

import type { Chat } from '../schemas/chat.schema'

/** Returns `chat` itself unless `known` is its last message with a higher status. */
export function mergeLastMessageStatus(chat: Chat, known?: Pick<MessagePreview, 'id' | 'status'> | null): Chat {
  const { lastMessage } = chat
  if (!known || lastMessage?.id !== known.id || !isHigherStatus(known.status, lastMessage.status)) return chat
  return { ...chat, lastMessage: { ...lastMessage, status: known.status } }
}
