import type { Chat } from '../schemas/chat.schema'

export interface PendingChange {
  chatId: string
  fields: Partial<Chat>
}

/** Returns `chat` itself if no change refers to it. */
export function applyPendingChanges(chat: Chat, changes: PendingChange[]): Chat {
  return changes.reduce((result, { chatId, fields }) => (chatId === chat.id ? { ...result, ...fields } : result), chat)
}
