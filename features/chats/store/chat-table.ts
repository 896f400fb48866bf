import { createThrottledTask } from '@/lib/async/throttle'
import type { AccountClient } from '@/lib/network/account-client'

import { chatKeys } from '../queries/keys'
import type { Chat } from '../schemas/chat.schema'
import { findSortedIndex, sortChats } from '../utils/chat-order'
import { createChatRecords } from './chat-records'

const EVICTION_DELAY_MS = 5000

/** The loaded chats, by ID and newest first. Each change is published to `chatKeys.all` and written to storage. */
export interface ChatTable {
  restore(): Promise<void>
  getChat(chatId: string): Chat | undefined
  getChats(): Chat[]
  setChats(chats: Chat[]): void
  deleteChats(chatIds: string[]): void
}

export function createChatTable(client: AccountClient): ChatTable {
  const records = createChatRecords(client.storage)
  const chatsById = new Map<string, Chat>()
  let sortedChats: Chat[] = []

  const scheduleEviction = createThrottledTask(
    () => records.evictOldChats(sortedChats),
    EVICTION_DELAY_MS,
    client.signal
  )
  client.queryClient.setQueryDefaults(chatKeys.all, { gcTime: Infinity, structuralSharing: false })

  function publishChats(chats: Chat[]): void {
    sortedChats = chats
    client.queryClient.setQueryData(chatKeys.all, chats)
  }

  return {
    getChat: (chatId) => chatsById.get(chatId),
    getChats: () => sortedChats,
    async restore() {
      const chats = await records.readChats()
      chats.forEach((chat) => chatsById.set(chat.id, chat))
      publishChats(sortChats([...chatsById.values()]))
    },
    setChats(chats) {
      const nextChats = sortedChats.slice()
      for (const chat of chats) {
        const previousChat = chatsById.get(chat.id)
        if (previousChat) nextChats.splice(findSortedIndex(nextChats, previousChat), 1)
        nextChats.splice(findSortedIndex(nextChats, chat), 0, chat)
        chatsById.set(chat.id, chat)
      }
      publishChats(nextChats)
      chats.forEach((chat) => records.writeChat(chat, findSortedIndex(nextChats, chat)))
      scheduleEviction()
    },
    deleteChats(chatIds) {
      for (const chatId of chatIds) {
        chatsById.delete(chatId)
        records.removeChat(chatId)
      }
      if (chatsById.size < sortedChats.length) publishChats(sortedChats.filter(({ id }) => chatsById.has(id)))
    }
  }
}
