import type { AccountStorage } from '@/lib/storage/account-storage'

import { chatSchema, type Chat } from '../schemas/chat.schema'

const MAX_STORED_CHAT_COUNT = 1000

export interface ChatRecords {
  readChats(): Promise<Chat[]>
  /** `sortedIndex` is the chat's index among all loaded chats, newest first. */
  writeChat(chat: Chat, sortedIndex: number): void
  removeChat(chatId: string): void
  /** Removes the chats that newer ones have pushed past the limit. */
  evictOldChats(sortedChats: Chat[]): void
}

/** Stores the newest chats and every chat with a follow-up. */
export function createChatRecords(storage: AccountStorage): ChatRecords {
  const records = storage.openCache('chats', chatSchema)
  let storedChatIds = new Set<string>()

  function removeChat(chatId: string): void {
    if (storedChatIds.delete(chatId)) records.remove(chatId)
  }

  return {
    removeChat,
    async readChats() {
      const chatsById = await records.readAll()
      storedChatIds = new Set(chatsById.keys())
      return [...chatsById.values()]
    },
    writeChat(chat, sortedIndex) {
      if (!shouldStoreChat(chat, sortedIndex)) return removeChat(chat.id)
      storedChatIds.add(chat.id)
      records.write(chat.id, chat)
    },
    evictOldChats(sortedChats) {
      sortedChats.forEach((chat, sortedIndex) => {
        if (!shouldStoreChat(chat, sortedIndex)) removeChat(chat.id)
      })
    }
  }
}

function shouldStoreChat(chat: Chat, sortedIndex: number): boolean {
  return sortedIndex < MAX_STORED_CHAT_COUNT || chat.followUpAt !== null
}
