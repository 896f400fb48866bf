import { replaceEqualDeep, type Query, type UseQueryOptions } from '@tanstack/react-query'

import { createEmitter, type Subscribe } from '@/lib/async/emitter'
import type { AccountClient } from '@/lib/network/account-client'
import { createRequiredContext } from '@/lib/ui/required-context'

import { fetchMessagePage, type MessagePageParams } from '../api/messages.api'
import { messageKeys } from '../queries/keys'
import type { Message, MessagePage, StatusUpdate } from '../schemas/message.schema'
import { mergeMessages } from '../utils/merge-messages'
import { addStatusUpdate, applyNewestPage, applyStatusUpdates, type RecentMessages } from '../utils/recent-messages'
import { createMessageRecords } from './message-records'

/** How long a closed chat's messages stay in memory. After that they are read from storage again. */
const MEMORY_RETENTION_MS = 10_000

export interface MessageCache {
  restore(): Promise<void>
  clear(): void
  getRecentOptions(chatId: string): UseQueryOptions<RecentMessages>
  /** Returns the chat's cached messages, oldest first, without a request. */
  readMessages(chatId: string): Promise<Message[]>
  readAllMessages(): Promise<Message[]>
  /** Whether the chat is open or has stored messages. Events for other chats need not be applied. */
  isChatCached(chatId: string): boolean
  /** Fetches a page. The newest page also replaces the chat's cached messages. */
  fetchPage(chatId: string, params: MessagePageParams, signal?: AbortSignal): Promise<MessagePage>
  addMessage(message: Message): Promise<void>
  updateStatus(update: StatusUpdate): Promise<void>
  refetchOpenChats(chatIds: Set<string>): Promise<void>
  deleteMessages(chatId: string): void
  /** Reports messages from the site once they are in the cache. */
  onMessagesAdded: Subscribe<Message[]>
}

export const [MessageCacheContext, useMessageCache] = createRequiredContext<MessageCache>('MessageCache')

/** `ensureSyncCursor` precedes every fetch: sync reports only the changes that come after its cursor. */
export function createMessageCache(client: AccountClient, ensureSyncCursor: () => Promise<unknown>): MessageCache {
  const { queryClient } = client
  const records = createMessageRecords(client.storage)
  const additions = createEmitter<Message[]>()

  function getRecentOptions(chatId: string): UseQueryOptions<RecentMessages> {
    return {
      queryKey: messageKeys.recent(chatId),
      queryFn: async () => ({ messages: await records.readMessages(chatId), statusUpdates: new Map() }),
      staleTime: Infinity,
      gcTime: MEMORY_RETENTION_MS,
      structuralSharing: false
    }
  }

  function getLoadedRecent(chatId: string): RecentMessages | undefined {
    return queryClient.getQueryData(messageKeys.recent(chatId))
  }

  async function readMessages(chatId: string): Promise<Message[]> {
    return applyStatusUpdates(await queryClient.query(getRecentOptions(chatId)))
  }

  async function updateRecent(chatId: string, update: (recent: RecentMessages) => RecentMessages): Promise<void> {
    if (!getLoadedRecent(chatId)) await queryClient.query(getRecentOptions(chatId))
    // Read again: during the storage read, another update may have been applied or the chat deleted.
    const current = getLoadedRecent(chatId)
    if (!current) return

    const updated = update(current)
    queryClient.setQueryData(messageKeys.recent(chatId), updated)
    records.writeMessages(chatId, applyStatusUpdates(updated))
  }

  async function fetchNewestPage(chatId: string, signal?: AbortSignal): Promise<MessagePage> {
    const cachedMessages = new Map((await readMessages(chatId)).map((message) => [message.id, message]))
    const { items, ...cursors } = await fetchMessagePage(client, chatId, {}, signal)
    // An unchanged message keeps its identity, so its bubble does not render again.
    const page = { ...cursors, items: items.map((item) => replaceEqualDeep(cachedMessages.get(item.id), item)) }
    await updateRecent(chatId, (recent) => applyNewestPage(recent, page, new Set(cachedMessages.keys())))
    additions.emit(page.items)
    return page
  }

  return {
    getRecentOptions,
    readMessages,
    restore: records.restoreIndex,
    clear: records.clearIndex,
    readAllMessages: records.readAllMessages,
    onMessagesAdded: additions.subscribe,
    isChatCached: (chatId) =>
      records.hasMessages(chatId) || queryClient.getQueryState(messageKeys.recent(chatId)) !== undefined,
    async fetchPage(chatId, params, signal) {
      await ensureSyncCursor()
      const isNewestPage = !params.cursor && !params.aroundMessageId
      return isNewestPage ? fetchNewestPage(chatId, signal) : fetchMessagePage(client, chatId, params, signal)
    },
    async addMessage(message) {
      await updateRecent(message.chatId, (recent) => ({
        ...recent,
        messages: mergeMessages(recent.messages, [message])
      }))
      additions.emit([message])
    },
    updateStatus: (update) => updateRecent(update.chatId, (recent) => addStatusUpdate(recent, update)),
    async refetchOpenChats(chatIds) {
      const filters = {
        queryKey: messageKeys.histories,
        predicate: ({ queryKey: [, chatId] }: Query) => chatIds.has(String(chatId))
      }
      // A first fetch that is in flight may predate the change, and invalidation alone would reuse it.
      await queryClient.cancelQueries(filters)
      await queryClient.invalidateQueries(filters)
    },
    deleteMessages(chatId) {
      queryClient.removeQueries({ queryKey: messageKeys.chatHistories(chatId) })
      queryClient.removeQueries({ queryKey: messageKeys.recent(chatId) })
      records.removeMessages(chatId)
    }
  }
}
