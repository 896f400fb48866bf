import { createLenientArraySchema } from '@/lib/schemas'
import type { AccountStorage } from '@/lib/storage/account-storage'
import { openVersionedCache, type CacheFormat } from '@/lib/storage/versioned-cache'
import { hashText } from '@/lib/text/hash-text'

import { chatSchema, type Chat } from '../schemas/chat.schema'

const MAX_STORED_CHAT_COUNT = 1000
/**
 * On iOS, AsyncStorage keeps all values of up to 1,024 characters in one file, which it rewrites on every change. So
 * chats are grouped by a hash of their ID, in records of about 9 kB. This number is part of the storage format.
 */
const BUCKET_COUNT = 64

export interface ChatRecords {
  readChats(): Promise<Chat[]>
  /** `sortedIndex` is the chat's index among all loaded chats, newest first. */
  writeChat(chat: Chat, sortedIndex: number): void
  removeChat(chatId: string): void
  /** Removes the chats that newer ones have pushed past the limit. */
  evictOldChats(sortedChats: Chat[]): void
}

function getBucketId(chatId: string): string {
  return String(hashText(chatId) % BUCKET_COUNT)
}

function hasChatShape({ id, contact, lastMessageAt }: Chat): boolean {
  return typeof id === 'string' && typeof contact === 'object' && typeof lastMessageAt === 'string'
}

export const CHAT_BUCKET_FORMAT = {
  schema: createLenientArraySchema(chatSchema),
  schemaVersion: 58_140,
  encode: (chats) => chats,
  decode: (chats) => chats,
  hasExpectedShape: (chats) => chats.every(hasChatShape)
} satisfies CacheFormat<Chat[], Chat[]>

function shouldStoreChat(chat: Chat, sortedIndex: number): boolean {
  return sortedIndex < MAX_STORED_CHAT_COUNT || chat.followUpAt !== null
}

/** Stores the newest chats and every chat with a follow-up. */
export function createChatRecords(storage: AccountStorage): ChatRecords {
  const records = openVersionedCache(storage, 'chat-buckets', CHAT_BUCKET_FORMAT)
  /** Storage format 1 has one record per chat. */
  const format1Records = storage.openCache('chats', chatSchema)
  const format1ChatIds = new Set<string>()
  let buckets = new Map<string, Chat[]>()

  function getBucket(chatId: string): Chat[] {
    return buckets.get(getBucketId(chatId)) ?? []
  }

  function hasChat(chatId: string): boolean {
    return getBucket(chatId).some(({ id }) => id === chatId)
  }

  /** An undefined `chat` removes the stored one. */
  function setChat(chatId: string, chat: Chat | undefined): void {
    const bucketId = getBucketId(chatId)
    const bucket = getBucket(chatId).filter(({ id }) => id !== chatId)
    if (chat) bucket.push(chat)
    buckets.set(bucketId, bucket)
    records.write(bucketId, bucket)
  }

  function removeFormat1Record(chatId: string): void {
    if (format1ChatIds.delete(chatId)) format1Records.remove(chatId)
  }

  function removeChat(chatId: string): void {
    removeFormat1Record(chatId)
    if (hasChat(chatId)) setChat(chatId, undefined)
  }

  /** The old records go only once the buckets are stored, so the next launch finishes an interrupted migration. */
  async function migrateFormat1Chats(chats: Iterable<Chat>): Promise<void> {
    for (const chat of chats) {
      format1ChatIds.add(chat.id)
      if (!hasChat(chat.id)) setChat(chat.id, chat)
    }
    if (await storage.flushCache()) format1ChatIds.forEach(removeFormat1Record)
  }

  storage.onCacheDeleted(() => buckets.forEach((bucket, bucketId) => records.write(bucketId, bucket)))

  return {
    removeChat,
    async readChats() {
      const [storedBuckets, format1Chats] = await Promise.all([records.readAll(), format1Records.readAll()])
      buckets = storedBuckets
      if (format1Chats.size > 0) await migrateFormat1Chats(format1Chats.values())
      return [...buckets.values()].flat()
    },
    writeChat(chat, sortedIndex) {
      if (shouldStoreChat(chat, sortedIndex)) setChat(chat.id, chat)
      else removeChat(chat.id)
    },
    evictOldChats(sortedChats) {
      if (sortedChats.length <= MAX_STORED_CHAT_COUNT) return
      const keptChatIds = new Set(sortedChats.filter(shouldStoreChat).map(({ id }) => id))
      for (const { id } of [...buckets.values()].flat()) if (!keptChatIds.has(id)) removeChat(id)
    }
  }
}
