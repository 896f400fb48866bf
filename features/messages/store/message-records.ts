import * as z from 'zod'

import { createLenientArraySchema } from '@/lib/schemas'
import type { AccountStorage } from '@/lib/storage/account-storage'

import { MESSAGE_PAGE_SIZE } from '../api/messages.api'
import { messageSchema, type Message } from '../schemas/message.schema'

const MAX_STORED_CHAT_COUNT = 200
const messageListSchema = createLenientArraySchema(messageSchema)

interface MessageRecords {
  restoreIndex(): Promise<void>
  clearIndex(): void
  hasMessages(chatId: string): boolean
  readMessages(chatId: string): Promise<Message[]>
  readAllMessages(): Promise<Message[]>
  writeMessages(chatId: string, messages: Message[]): void
  removeMessages(chatId: string): void
}

/** Stores the newest page of the most recently used chats. */
export function createMessageRecords(storage: AccountStorage): MessageRecords {
  const messageRecords = storage.openCache('messages', messageListSchema)
  // Separate small records, so that start-up learns the eviction order without reading any messages.
  const usageRecords = storage.openCache('messages-used-at', z.number())
  /** Least recently used first. */
  let storedChatIds = new Set<string>()

  function removeMessages(chatId: string): void {
    storedChatIds.delete(chatId)
    messageRecords.remove(chatId)
    usageRecords.remove(chatId)
  }

  return {
    removeMessages,
    async restoreIndex() {
      const usages = [...(await usageRecords.readAll())].sort(([, firstMs], [, secondMs]) => firstMs - secondMs)
      storedChatIds = new Set(usages.map(([chatId]) => chatId))
    },
    clearIndex: () => storedChatIds.clear(),
    hasMessages: (chatId) => storedChatIds.has(chatId),
    readMessages: async (chatId) => (await messageRecords.read(chatId)) ?? [],
    readAllMessages: async () => [...(await messageRecords.readAll()).values()].flat(),
    writeMessages(chatId, messages) {
      storedChatIds.delete(chatId)
      storedChatIds.add(chatId)
      usageRecords.write(chatId, Date.now())
      messageRecords.write(chatId, messages.slice(-MESSAGE_PAGE_SIZE))

      const [leastRecentChatId] = storedChatIds
      if (leastRecentChatId && storedChatIds.size > MAX_STORED_CHAT_COUNT) removeMessages(leastRecentChatId)
    }
  }
}
