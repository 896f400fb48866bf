import pLimit, { type LimitFunction } from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { createEmitter, type Subscribe } from '@/lib/async/emitter'
import { createId } from '@/lib/id'
import type { AccountClient } from '@/lib/network/account-client'
import { createRequiredContext } from '@/lib/ui/required-context'

import type { MessagePageParams } from '../api/messages.api'
import type { Message, MessageEdit, MessagePreview, StatusUpdate } from '../schemas/message.schema'
import { applyMessage, applyStatus, applyUpdate, findMessage, listMessages, recordEdits } from '../utils/chat-history'
import { isHistoryStale, isLastMessageMissing, needsRefresh, type ChatState } from '../utils/history-freshness'
import { findEdits } from '../utils/message-edits'
import { createHistoryCache, type HistoryCache } from './history-cache'
import { createHistoryFetcher } from './history-fetcher'

/** The entry point for every message that reaches the phone. Screens, search and AI read what it holds. */
export interface MessageStore extends Pick<
  HistoryCache,
  'restore' | 'clear' | 'deleteChat' | 'deleteUncachedChats' | 'getHistoryOptions' | 'readHistory' | 'onMessageEdited'
> {
  /** Identifies the open socket connection; null while there is none. */
  connectionId: StoreApi<string | null>
  /** Each call with true starts a new connection. Call it also after an event was lost. */
  setConnected(isConnected: boolean): void
  /** Applies a `message.new` event. */
  receiveMessage(message: Message, chat: Pick<ChatState, 'lastMessageAt'>): Promise<void>
  receiveStatus(update: StatusUpdate): Promise<void>
  /** Applies a `message.updated` event. */
  receiveUpdate(message: Message): Promise<void>
  /** Applies the edit or deletion, if any, that a chat's `lastMessage` shows. */
  receivePreview(chatId: string, preview: MessagePreview): Promise<void>
  /** Applies a push that reports a deletion, which carries only IDs. */
  receiveDeletion(chatId: string, messageId: string): Promise<void>
  /** Adds a message from a response, such as an accepted reply or a search result, or only its edits if it is loaded. */
  addMessage(message: Message): Promise<void>
  /** Fetches an open chat's newest messages, if `needsRefresh`. */
  refreshChat(chatId: string): Promise<void>
  /** Fetches a closed chat's newest messages, if `isHistoryStale`. */
  prefetchChat(chatId: string): Promise<void>
  /** The same, if `isLastMessageMissing`. */
  prefetchLastMessage(chatId: string): Promise<void>
  /** Fetches a page for a gap or a jump. */
  loadPage(chatId: string, params: MessagePageParams, signal?: AbortSignal): Promise<void>
  /** Returns the chat's loaded or stored messages, oldest first, without a request. */
  readMessages(chatId: string): Promise<Message[]>
  readAllMessages(): Promise<Message[]>
  /** Reports messages from the site once they are in their history. */
  onMessagesAdded: Subscribe<Message[]>
  onStatusReceived: Subscribe<StatusUpdate>
}

export const [MessageStoreContext, useMessageStore] = createRequiredContext<MessageStore>('MessageStore')

export function createMessageStore(
  client: AccountClient,
  getChat: (chatId: string) => ChatState | undefined
): MessageStore {
  const connectionId = createStore<string | null>(() => null)
  const additionEmitter = createEmitter<Message[]>()
  const statusEmitter = createEmitter<StatusUpdate>()
  const histories = createHistoryCache(client, (chatId) => getChat(chatId) !== undefined)
  const fetcher = createHistoryFetcher(client, histories, additionEmitter.emit)
  const fetchQueuesByChatId = new Map<string, LimitFunction>()

  /** A chat fetches one page at a time, so an older response cannot overwrite a newer one. */
  function enqueueFetch(chatId: string, fetchMessages: () => Promise<void>): Promise<void> {
    const queue = fetchQueuesByChatId.get(chatId) ?? pLimit(1)
    fetchQueuesByChatId.set(chatId, queue)
    return queue(fetchMessages)
  }

  function enqueueRefresh(chatId: string, isRequired: typeof needsRefresh): Promise<void> {
    return enqueueFetch(chatId, async () => {
      const history = await histories.readHistory(chatId)
      const chat = getChat(chatId)
      if (chat && isRequired(history, chat, connectionId.getState())) {
        await fetcher.refreshHistory(chat, connectionId.getState())
      }
    })
  }

  return {
    connectionId,
    restore: histories.restore,
    clear: histories.clear,
    deleteChat: histories.deleteChat,
    deleteUncachedChats: histories.deleteUncachedChats,
    getHistoryOptions: histories.getHistoryOptions,
    readHistory: histories.readHistory,
    onMessageEdited: histories.onMessageEdited,
    onMessagesAdded: additionEmitter.subscribe,
    onStatusReceived: statusEmitter.subscribe,
    setConnected: (isConnected) => connectionId.setState(isConnected ? createId() : null),
    async receiveMessage(message, { lastMessageAt }) {
      // A backdated message says nothing about the messages after it.
      const liveConnectionId = message.createdAt >= lastMessageAt ? connectionId.getState() : null
      await histories.updateHistory(message.chatId, (history) => applyMessage(history, message, liveConnectionId))
      additionEmitter.emit([message])
    },
    async receiveStatus(update) {
      await histories.updateHistory(update.chatId, (history) => applyStatus(history, update))
      statusEmitter.emit(update)
    },
    receiveUpdate: (message) => histories.updateHistory(message.chatId, (history) => applyUpdate(history, message)),
    async receivePreview(chatId, preview) {
      const edits = findEdits([{ ...preview, mediaId: null, replyTo: null }])
      if (edits.length > 0) await histories.updateHistory(chatId, (history) => recordEdits(history, edits))
    },
    receiveDeletion(chatId, messageId) {
      const deletedAt = new Date(client.getSiteTimeMs()).toISOString()
      const deletion: MessageEdit = { id: messageId, body: null, mediaId: null, editedAt: null, deletedAt }
      return histories.updateHistory(chatId, (history) => recordEdits(history, [deletion]))
    },
    async addMessage(message) {
      await histories.updateHistory(message.chatId, (history) =>
        findMessage(history, message.id)
          ? recordEdits(history, findEdits([message]))
          : applyMessage(history, message, null)
      )
      additionEmitter.emit([message])
    },
    refreshChat: (chatId) => enqueueRefresh(chatId, needsRefresh),
    prefetchChat: (chatId) => enqueueRefresh(chatId, isHistoryStale),
    prefetchLastMessage: (chatId) => enqueueRefresh(chatId, isLastMessageMissing),
    loadPage: (chatId, params, signal) => enqueueFetch(chatId, () => fetcher.extendHistory(chatId, params, signal)),
    readMessages: async (chatId) => listMessages(await histories.readHistory(chatId)),
    readAllMessages: async () => (await histories.readAllHistories()).flatMap(listMessages)
  }
}
