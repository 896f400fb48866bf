import { hashKey, matchQuery, queryOptions, type UseQueryOptions } from '@tanstack/react-query'

import { createEmitter, type Subscribe } from '@/lib/async/emitter'
import type { AccountClient } from '@/lib/network/account-client'
import { ApiError } from '@/lib/network/api-error'

import { messageKeys } from '../queries/keys'
import type { MessageEdit } from '../schemas/message.schema'
import { findMessage, invalidateHistory, type ChatHistory } from '../utils/chat-history'
import { createMessageRecords, trimHistory } from './message-records'

/** How long a closed chat's history stays in memory. After that it is read from storage again. */
const MEMORY_RETENTION_MS = 10_000

type HistoryUpdate = (history: ChatHistory) => ChatHistory

export interface ChatMessageEdit extends MessageEdit {
  chatId: string
}

/** Holds one query entry per chat, and writes each change through to storage. */
export interface HistoryCache {
  restore(): Promise<void>
  /** Deletes every stored history. Open chats keep theirs in memory, marked stale. */
  clear(): void
  deleteChat(chatId: string): void
  /** Deletes the histories whose chats are not in the chat cache. */
  deleteUncachedChats(): void
  getHistoryOptions(chatId: string): UseQueryOptions<ChatHistory>
  readHistory(chatId: string): Promise<ChatHistory>
  readAllHistories(): Promise<ChatHistory[]>
  updateHistory(chatId: string, update: HistoryUpdate): Promise<void>
  /**
   * Applies the response to `request`, then repeats the updates made in the meantime, so that a response never
   * overwrites an event. A chat can have only one such call in progress.
   */
  updateFromRequest<Response>(
    chatId: string,
    request: Promise<Response>,
    applyResponse: (history: ChatHistory, response: Response) => ChatHistory
  ): Promise<Response>
  /** Reports each edit or deletion when a history first learns of it, so that copies elsewhere can follow. */
  onMessageEdited: Subscribe<ChatMessageEdit>
}

export function createHistoryCache(client: AccountClient, hasChat: (chatId: string) => boolean): HistoryCache {
  const { queryClient } = client
  const queryCache = queryClient.getQueryCache()
  const records = createMessageRecords(client.storage)
  const concurrentUpdatesByChatId = new Map<string, HistoryUpdate[]>()
  const editEmitter = createEmitter<ChatMessageEdit>()

  // A refresh does not cover old pages, so a reopened chat fetches them again, with their edits and reactions.
  queryCache.subscribe(({ type, query }) => {
    if (type === 'observerRemoved' && matchQuery({ queryKey: messageKeys.histories, type: 'inactive' }, query)) {
      queryClient.setQueryData<ChatHistory>(query.queryKey, (history) => history && trimHistory(history))
    }
  })

  function getHistoryOptions(chatId: string): UseQueryOptions<ChatHistory> {
    return queryOptions<ChatHistory>({
      queryKey: messageKeys.history(chatId),
      queryFn: () => records.readHistory(chatId),
      staleTime: Infinity,
      gcTime: MEMORY_RETENTION_MS,
      // Structural sharing compares by index, so one older page would copy every message.
      structuralSharing: false
    })
  }

  function getLoadedHistory(chatId: string): ChatHistory | undefined {
    // `getQueryData` would first resolve the query's options, which takes most of its time.
    return queryCache.get<ChatHistory>(hashKey(messageKeys.history(chatId)))?.state.data
  }

  async function readHistory(chatId: string): Promise<ChatHistory> {
    return getLoadedHistory(chatId) ?? queryClient.query(getHistoryOptions(chatId))
  }

  async function saveUpdate(chatId: string, update: HistoryUpdate): Promise<void> {
    if (!getLoadedHistory(chatId)) await queryClient.query(getHistoryOptions(chatId))
    // During the storage read, another update may have been applied or the chat deleted.
    const history = getLoadedHistory(chatId)
    const updatedHistory = history && update(history)
    if (!updatedHistory || updatedHistory === history) return
    queryClient.setQueryData(messageKeys.history(chatId), updatedHistory)
    if (hasChat(chatId)) records.writeHistory(chatId, updatedHistory)
    for (const edit of updatedHistory.edits.filter((candidate) => !history.edits.includes(candidate))) {
      editEmitter.emit({ ...edit, chatId, mediaId: edit.mediaId ?? findMessage(history, edit.id)?.mediaId ?? null })
    }
  }

  function removeHistory(chatId: string): void {
    concurrentUpdatesByChatId.delete(chatId)
    queryClient.removeQueries({ queryKey: messageKeys.history(chatId) })
    records.removeHistory(chatId)
  }

  return {
    getHistoryOptions,
    readHistory,
    onMessageEdited: editEmitter.subscribe,
    deleteChat: removeHistory,
    restore: records.restoreIndex,
    readAllHistories: records.readAllHistories,
    updateHistory(chatId, update) {
      concurrentUpdatesByChatId.get(chatId)?.push(update)
      return saveUpdate(chatId, update)
    },
    async updateFromRequest(chatId, request, applyResponse) {
      const concurrentUpdates: HistoryUpdate[] = []
      concurrentUpdatesByChatId.set(chatId, concurrentUpdates)
      try {
        const response = await request
        // `clear` and `deleteChat` remove the entry.
        if (!concurrentUpdatesByChatId.has(chatId)) throw new ApiError('cancelled')
        await saveUpdate(chatId, (history) =>
          concurrentUpdates.reduce((current, update) => update(current), applyResponse(history, response))
        )
        return response
      } finally {
        concurrentUpdatesByChatId.delete(chatId)
      }
    },
    clear() {
      records.getChatIds().forEach(records.removeHistory)
      concurrentUpdatesByChatId.clear()
      queryClient.removeQueries({ queryKey: messageKeys.histories, type: 'inactive' })
      queryClient.setQueriesData<ChatHistory>(
        { queryKey: messageKeys.histories },
        (history) => history && invalidateHistory(history)
      )
      void queryClient.resetQueries({ queryKey: messageKeys.requests })
    },
    deleteUncachedChats() {
      for (const chatId of records.getChatIds()) if (!hasChat(chatId)) removeHistory(chatId)
    }
  }
}
