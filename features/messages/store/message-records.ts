import * as z from 'zod'

import type { AccountStorage } from '@/lib/storage/account-storage'
import { createRecordDefaults } from '@/lib/storage/record-defaults'
import { openVersionedCache, type CacheFormat } from '@/lib/storage/versioned-cache'

import { messageSchema, type Message } from '../schemas/message.schema'
import { storedHistorySchema } from '../schemas/stored-history.schema'
import { EMPTY_HISTORY, type ChatHistory } from '../utils/chat-history'
import { trimRanges, type MessageRange } from '../utils/message-ranges'

const MAX_STORED_CHAT_COUNT = 200
export const MAX_STORED_MESSAGE_COUNT = 50

const { omitDefaults, restoreDefaults } = createRecordDefaults(messageSchema)

type HistoryOf<Item> = Omit<ChatHistory, 'ranges'> & {
  ranges: (Omit<MessageRange, 'messages'> & { messages: Item[] })[]
}

interface MessageRecords {
  restoreIndex(): Promise<void>
  getChatIds(): string[]
  readHistory(chatId: string): Promise<ChatHistory>
  readAllHistories(): Promise<ChatHistory[]>
  writeHistory(chatId: string, history: ChatHistory): void
  removeHistory(chatId: string): void
}

/** Returns the part of `history` that storage holds: the newest messages with their gaps. */
export function trimHistory(history: ChatHistory): ChatHistory {
  return { ...history, ranges: trimRanges(history.ranges, MAX_STORED_MESSAGE_COUNT) }
}

function mapMessages<Input, Output>(history: HistoryOf<Input>, convert: (item: Input) => Output): HistoryOf<Output> {
  return { ...history, ranges: history.ranges.map((range) => ({ ...range, messages: range.messages.map(convert) })) }
}

function hasHistoryShape({ ranges, earlyStatuses }: ChatHistory): boolean {
  return (
    Array.isArray(earlyStatuses) && ranges.every(({ messages }) => messages.every(({ id }) => typeof id === 'string'))
  )
}

export const HISTORY_FORMAT = {
  schema: storedHistorySchema,
  schemaVersion: 49_062,
  encode: (history) => mapMessages(trimHistory(history), omitDefaults),
  decode: (history) => mapMessages(history, restoreDefaults),
  hasExpectedShape: hasHistoryShape
} satisfies CacheFormat<ChatHistory, HistoryOf<Partial<Message>>>

/** Stores the histories of the most recently used chats. */
export function createMessageRecords(storage: AccountStorage): MessageRecords {
  const historyRecords = openVersionedCache(storage, 'messages', HISTORY_FORMAT)
  // Separate small records, so that start-up learns the eviction order without reading any messages.
  const usageRecords = storage.openCache('messages-used-at', z.number())
  /** Least recently used first. */
  let storedChatIds = new Set<string>()

  function removeHistory(chatId: string): void {
    storedChatIds.delete(chatId)
    historyRecords.remove(chatId)
    usageRecords.remove(chatId)
  }

  return {
    removeHistory,
    async restoreIndex() {
      const usages = [...(await usageRecords.readAll())].sort(([, firstMs], [, secondMs]) => firstMs - secondMs)
      storedChatIds = new Set(usages.map(([chatId]) => chatId))
    },
    getChatIds: () => [...storedChatIds],
    readHistory: async (chatId) => (await historyRecords.read(chatId)) ?? EMPTY_HISTORY,
    readAllHistories: async () => [...(await historyRecords.readAll()).values()],
    writeHistory(chatId, history) {
      storedChatIds.delete(chatId)
      storedChatIds.add(chatId)
      usageRecords.write(chatId, Date.now())
      historyRecords.write(chatId, history)

      const [leastRecentChatId] = storedChatIds
      if (leastRecentChatId && storedChatIds.size > MAX_STORED_CHAT_COUNT) removeHistory(leastRecentChatId)
    }
  }
}
