import { createStore, type StoreApi } from 'zustand/vanilla'

import type { StatusUpdate } from '@/features/messages/schemas/message.schema'
import { createEmitter, type Subscribe } from '@/lib/async/emitter'
import type { AccountClient } from '@/lib/network/account-client'
import { canViewChat, type Viewer } from '@/lib/permissions'
import { createRequiredContext } from '@/lib/ui/required-context'

import { fetchChat } from '../api/chats.api'
import type { Chat, ChatAssignment, ChatRemoval } from '../schemas/chat.schema'
import { createAccessLostError, isAccessLostError } from '../utils/chat-access'
import type { ChatTransition } from '../utils/chat-counts'
import { mergeLastMessageStatus } from '../utils/last-message'
import type { PendingChange } from '../utils/pending-changes'
import { createChatTable } from './chat-table'
import { createExpiredChatCount, type ExpiredChatCount } from './expired-chat-count'
import { createSyncCursor, type SyncCursor } from './sync-cursor'

export interface RemovedChat {
  chatId: string
  /** Undefined if the chat was not loaded. */
  chat: Chat | undefined
}

/** Holds each of an account's chats once. Pages, events, sync and mutation results all pass through it. */
export interface ChatCache {
  syncCursor: SyncCursor
  expiredChatCount: ExpiredChatCount
  /** Optimistic changes whose requests are in flight. Hooks lay them over the chats; they are never stored. */
  pendingChanges: StoreApi<PendingChange[]>
  restore(): Promise<void>
  getChat(chatId: string): Chat | undefined
  /** Newest first. */
  getChats(): Chat[]
  /** Fetches one chat into the cache. If the site denies or lacks it, removes the chat and rejects. */
  loadChat(chatId: string): Promise<Chat>
  /** Applies chats that have changed on the site. The higher revision of each chat wins. */
  upsertChats(chats: Chat[]): void
  /** Like `upsertChats`, but a chat that was not cached is no transition, because the site's counts include it. */
  addPage(chats: Chat[]): void
  /** Runs `loadChats`, then drops each chat that has not arrived again. A rejection drops nothing. */
  replaceChats(loadChats: (outdatedChatIds: ReadonlySet<string>) => Promise<void>): Promise<void>
  removeChat(removal: ChatRemoval): void
  /** Removes the chats that the user's current role may not see. */
  removeForbiddenChats(): void
  applyAssignment(assignment: ChatAssignment): { isChatMissing: boolean }
  applyMessageStatus(update: StatusUpdate): void
  /** Clears the unread count and the user's mention if `lastMessageId` is the chat's last message. */
  applyReadMark(chatId: string, lastMessageId: string): void
  onChatChanged: Subscribe<Chat>
  /** Reports a chat that the user can no longer access. */
  onChatRemoved: Subscribe<RemovedChat>
  /** Fires after `replaceChats`. The user may have lost any chat that is not cached, without a removal. */
  onChatsReplaced: Subscribe<void>
  onTransitions: Subscribe<ChatTransition[]>
}

export const [ChatCacheContext, useChatCache] = createRequiredContext<ChatCache>('ChatCache')

export function createChatCache(client: AccountClient, getViewer: () => Viewer): ChatCache {
  const table = createChatTable(client)
  const { getChat, getChats } = table
  const syncCursor = createSyncCursor(client)
  const expiredChatCount = createExpiredChatCount(client.storage)
  const changeEmitter = createEmitter<Chat>()
  const removalEmitter = createEmitter<RemovedChat>()
  const replacementEmitter = createEmitter()
  const transitionEmitter = createEmitter<ChatTransition[]>()
  /** Keeps a late page from restoring a removed chat. */
  const removalRevisions = new Map<string, number>()
  /** The chats that `replaceChats` has yet to receive. Any copy replaces one, as a restored site has lower revisions. */
  let outdatedChatIds = new Set<string>()

  function isForbidden({ assigneeId }: Pick<Chat, 'assigneeId'>): boolean {
    return !canViewChat(getViewer(), assigneeId)
  }

  function getKnownRevision(chatId: string): number {
    if (outdatedChatIds.has(chatId)) return -Infinity
    return getChat(chatId)?.revision ?? removalRevisions.get(chatId) ?? -Infinity
  }

  function saveChats(chats: Chat[], isPage = false): void {
    if (chats.length === 0) return
    const transitions = chats.map((chat) => ({ previous: getChat(chat.id), current: chat }))
    table.setChats(chats)
    chats.forEach(changeEmitter.emit)
    transitionEmitter.emit(isPage ? transitions.filter(({ previous }) => previous) : transitions)
  }

  function deleteChats(chatIds: string[]): void {
    const removedChats = chatIds.map((chatId) => ({ chatId, chat: getChat(chatId) }))
    chatIds.forEach((chatId) => outdatedChatIds.delete(chatId))
    table.deleteChats(chatIds)
    removedChats.forEach(removalEmitter.emit)
    transitionEmitter.emit(removedChats.map(({ chat }) => ({ previous: chat, current: undefined })))
  }

  function removeChat({ id, revision }: ChatRemoval): void {
    if (revision < getKnownRevision(id)) return
    removalRevisions.set(id, revision)
    deleteChats([id])
  }

  function mergeChats(chats: Chat[], isPage: boolean): void {
    const newerChats = chats
      .filter((chat) => chat.revision > getKnownRevision(chat.id))
      // A status event can overtake a chat that was sent before it.
      .map((chat) => mergeLastMessageStatus(chat, getChat(chat.id)?.lastMessage))
    const visibleChats = newerChats.filter((chat) => !isForbidden(chat))
    visibleChats.forEach(({ id }) => outdatedChatIds.delete(id))
    saveChats(visibleChats, isPage)
    newerChats.filter(isForbidden).forEach(removeChat)
  }

  function getChatIds(predicate: (chat: Chat) => boolean = () => true): string[] {
    return getChats()
      .filter(predicate)
      .map(({ id }) => id)
  }

  return {
    syncCursor,
    expiredChatCount,
    getChat,
    getChats,
    removeChat,
    pendingChanges: createStore<PendingChange[]>(() => []),
    upsertChats: (chats) => mergeChats(chats, false),
    addPage: (chats) => mergeChats(chats, true),
    removeForbiddenChats: () => deleteChats(getChatIds(isForbidden)),
    onChatChanged: changeEmitter.subscribe,
    onChatRemoved: removalEmitter.subscribe,
    onChatsReplaced: replacementEmitter.subscribe,
    onTransitions: transitionEmitter.subscribe,
    async restore() {
      const [hasCursor] = await Promise.all([syncCursor.restore(), table.restore(), expiredChatCount.restore()])
      // Without a cursor, sync could never bring the stored chats up to date.
      table.deleteChats(hasCursor ? getChatIds(isForbidden) : getChatIds())
    },
    async loadChat(chatId) {
      await syncCursor.ensureCursor()
      try {
        mergeChats([await fetchChat(client, chatId)], true)
      } catch (error) {
        if (isAccessLostError(error)) deleteChats([chatId])
        throw error
      }
      const chat = getChat(chatId)
      if (!chat) throw createAccessLostError()
      return chat
    },
    async replaceChats(loadChats) {
      outdatedChatIds = new Set(getChatIds())
      removalRevisions.clear()
      expiredChatCount.setCount(0)
      try {
        await loadChats(outdatedChatIds)
        table.deleteChats([...outdatedChatIds])
      } finally {
        outdatedChatIds.clear()
      }
      replacementEmitter.emit()
    },
    // The next three carry only part of a chat, so they leave its revision for the complete chat to raise.
    applyAssignment({ chatId, assigneeId, revision }) {
      const chat = getChat(chatId)
      const isLost = isForbidden({ assigneeId })
      if (isLost) removeChat({ id: chatId, revision })
      else if (chat && revision > chat.revision) saveChats([{ ...chat, assigneeId }])
      return { isChatMissing: !isLost && !chat }
    },
    applyMessageStatus({ chatId, messageId, status }) {
      const chat = getChat(chatId)
      if (!chat) return
      const updatedChat = mergeLastMessageStatus(chat, { id: messageId, status })
      if (updatedChat !== chat) saveChats([updatedChat])
    },
    applyReadMark(chatId, lastMessageId) {
      const chat = getChat(chatId)
      if (chat?.lastMessage?.id !== lastMessageId) return
      const mentionedUserIds = chat.mentionedUserIds.filter((userId) => userId !== client.userId)
      saveChats([{ ...chat, unreadCount: 0, mentionedUserIds }])
    }
  }
}
