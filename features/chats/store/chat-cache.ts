import { createStore, type StoreApi } from 'zustand/vanilla'

import type { StatusUpdate } from '@/features/messages/schemas/message.schema'
import { createEmitter, type Subscribe } from '@/lib/async/emitter'
import { createThrottledTask } from '@/lib/async/throttle'
import type { AccountClient } from '@/lib/network/account-client'
import { canViewChat, type Viewer } from '@/lib/permissions'
import { createRequiredContext } from '@/lib/ui/required-context'

import { fetchChat } from '../api/chats.api'
import { chatKeys } from '../queries/keys'
import type { Chat, ChatAssignment, ChatRemoval } from '../schemas/chat.schema'
import { createAccessLostError, isAccessLostError } from '../utils/chat-access'
import { findSortedIndex } from '../utils/chat-order'
import { mergeLastMessageStatus } from '../utils/last-message'
import type { PendingChange } from '../utils/pending-changes'
import { createChatRecords } from './chat-records'
import { createSyncCursor, type SyncCursor } from './sync-cursor'

const EVICTION_DELAY_MS = 5000

export interface RemovedChat {
  chatId: string
  /** Undefined if the chat was not loaded. */
  chat: Chat | undefined
}

/** Holds each of an account's chats once. Pages, events, sync and mutation results all pass through it. */
export interface ChatCache {
  syncCursor: SyncCursor
  /** Optimistic changes whose requests are in flight. Hooks lay them over the chats; they are never stored. */
  pendingChanges: StoreApi<PendingChange[]>
  restore(): Promise<void>
  clear(): void
  getChat(chatId: string): Chat | undefined
  /** Newest first. */
  getChats(): Chat[]
  /** Fetches one chat into the cache. If the site denies or lacks it, removes the chat and rejects. */
  loadChat(chatId: string): Promise<Chat>
  /** Keeps the higher revision of each chat. */
  upsertChats(chats: Chat[]): void
  removeChat(removal: ChatRemoval): void
  applyAssignment(assignment: ChatAssignment): void
  applyMessageStatus(update: StatusUpdate): void
  /** Clears the unread count if `lastMessageId` is the chat's last message. */
  applyReadMark(chatId: string, lastMessageId: string): void
  /** Fires at the start of `clear`, while the chats can still be read. */
  onBeforeClear: Subscribe<void>
  onChatChanged: Subscribe<Chat>
  /** Reports a chat that the user can no longer access. */
  onChatRemoved: Subscribe<RemovedChat>
}

export const [ChatCacheContext, useChatCache] = createRequiredContext<ChatCache>('ChatCache')

export function createChatCache(client: AccountClient, getViewer: () => Viewer): ChatCache {
  const records = createChatRecords(client.storage)
  const syncCursor = createSyncCursor(client)
  const clearEmitter = createEmitter()
  const changes = createEmitter<Chat>()
  const removals = createEmitter<RemovedChat>()
  const chatsById = new Map<string, Chat>()
  /** Keeps a late page from restoring a removed chat. */
  const removalRevisions = new Map<string, number>()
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

  function insertChats(chats: Chat[]): void {
    const nextChats = sortedChats.slice()
    for (const chat of chats) {
      const previousChat = chatsById.get(chat.id)
      if (previousChat) nextChats.splice(findSortedIndex(nextChats, previousChat), 1)
      nextChats.splice(findSortedIndex(nextChats, chat), 0, chat)
      chatsById.set(chat.id, chat)
    }
    publishChats(nextChats)
  }

  function saveChats(chats: Chat[]): void {
    if (chats.length === 0) return
    insertChats(chats)
    for (const chat of chats) {
      records.writeChat(chat, findSortedIndex(sortedChats, chat))
      changes.emit(chat)
    }
    scheduleEviction()
  }

  function deleteChat(chatId: string): void {
    const chat = chatsById.get(chatId)
    chatsById.delete(chatId)
    records.removeChat(chatId)
    if (chat) publishChats(sortedChats.filter(({ id }) => id !== chatId))
    removals.emit({ chatId, chat })
  }

  function getKnownRevision(chatId: string): number {
    return chatsById.get(chatId)?.revision ?? removalRevisions.get(chatId) ?? -Infinity
  }

  function removeChat({ id, revision }: ChatRemoval): void {
    if (revision < getKnownRevision(id)) return
    removalRevisions.set(id, revision)
    deleteChat(id)
  }

  function upsertChats(chats: Chat[]): void {
    const viewer = getViewer()
    const newerChats = chats
      .filter((chat) => chat.revision > getKnownRevision(chat.id))
      // A status event can overtake a chat that was sent before it.
      .map((chat) => mergeLastMessageStatus(chat, chatsById.get(chat.id)?.lastMessage))
    saveChats(newerChats.filter((chat) => canViewChat(viewer, chat.assigneeId)))
    newerChats.filter((chat) => !canViewChat(viewer, chat.assigneeId)).forEach(removeChat)
  }

  return {
    syncCursor,
    upsertChats,
    removeChat,
    pendingChanges: createStore<PendingChange[]>(() => []),
    getChat: (chatId) => chatsById.get(chatId),
    getChats: () => sortedChats,
    onBeforeClear: clearEmitter.subscribe,
    onChatChanged: changes.subscribe,
    onChatRemoved: removals.subscribe,
    async restore() {
      const [chats, hasCursor] = await Promise.all([records.readChats(), syncCursor.restore()])
      // Without a cursor, sync could never bring the stored chats up to date.
      if (hasCursor) insertChats(chats.filter((chat) => canViewChat(getViewer(), chat.assigneeId)))
      else chats.forEach((chat) => records.removeChat(chat.id))
    },
    clear() {
      clearEmitter.emit()
      syncCursor.clear()
      chatsById.clear()
      removalRevisions.clear()
      publishChats([])
    },
    async loadChat(chatId) {
      await syncCursor.ensureCursor()
      try {
        upsertChats([await fetchChat(client, chatId)])
      } catch (error) {
        if (isAccessLostError(error)) deleteChat(chatId)
        throw error
      }
      const chat = chatsById.get(chatId)
      if (!chat) throw createAccessLostError()
      return chat
    },
    // The next three carry only part of a chat, so they leave its revision for the complete chat to raise.
    applyAssignment({ chatId, assigneeId, revision }) {
      if (!canViewChat(getViewer(), assigneeId)) return removeChat({ id: chatId, revision })
      const chat = chatsById.get(chatId)
      if (chat && revision > chat.revision) saveChats([{ ...chat, assigneeId }])
    },
    applyMessageStatus({ chatId, messageId, status }) {
      const chat = chatsById.get(chatId)
      if (!chat) return
      const updatedChat = mergeLastMessageStatus(chat, { id: messageId, status })
      if (updatedChat !== chat) saveChats([updatedChat])
    },
    applyReadMark(chatId, lastMessageId) {
      const chat = chatsById.get(chatId)
      if (chat?.lastMessage?.id === lastMessageId) saveChats([{ ...chat, unreadCount: 0 }])
    }
  }
}
