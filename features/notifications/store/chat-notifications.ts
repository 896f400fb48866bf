import { focusManager } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'

import type { LocalNotification, NotificationReference, Notifier } from '@/adapters/notifier'
import type { PushPayload } from '@/adapters/push.schema'
import { getActiveAccount, type AccountStore } from '@/features/accounts/store/account-store'
import { chatKeys } from '@/features/chats/queries/keys'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { Sync } from '@/features/sync/store/sync'
import { getRandomDelayMs, type DelayRange } from '@/lib/async/backoff'
import { createThrottledTask } from '@/lib/async/throttle'
import { reportBackgroundError, reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { subscribeToResume } from '@/lib/network/resume-events'

import { fetchUnreadChatIds } from '../api/unread-chats.api'
import type { NotificationPredicate, Presenter } from './presenter'

/** One push reaches a whole team at once, so each phone waits for its own delay in this range before it syncs. */
const SYNC_DELAY: DelayRange = { minMs: 8000, maxMs: millisecondsInMinute }

/** Ties one account's notifications to its chats: none for the chat on screen, none once a chat is read or lost. */
export interface ChatNotifications {
  start(): Promise<void>
  present(notification: LocalNotification): Promise<void>
  /** Returns the `pushes` whose chats are still unread and not on screen. */
  filterUnread(pushes: PushPayload[]): Promise<PushPayload[]>
  /** Dismisses and suppresses the chat's notifications until the returned function is called. */
  markChatOnScreen(chatId: string): () => void
  /** Fetches the chats' read states and the unread count, which an inactive account gets from no socket. */
  syncReadStates(): Promise<void>
}

export interface ChatNotificationDependencies {
  client: AccountClient
  accountStore: AccountStore
  chatCache: ChatCache
  sync: Sync
  notifier: Notifier
  presenter: Presenter
}

export function createChatNotifications(dependencies: ChatNotificationDependencies): ChatNotifications {
  const { client, accountStore, chatCache, sync, notifier, presenter } = dependencies
  /** Lists the chats that may have a notification, so that other chats' changes cost no native call. */
  const notifiedAtMsByChatId = new Map<string, number>()
  const chatIdsWithActivity = new Set<string>()
  const chatIdsOnScreen = new Set<string | null>()

  /** Sync keeps the read states of the active account current in the foreground. */
  function isSyncRunning(): boolean {
    return focusManager.isFocused() && getActiveAccount(accountStore.state.getState())?.id === client.accountId
  }

  function isKnownUnread(chatId: string): boolean {
    return isSyncRunning() && (chatCache.getChat(chatId)?.unreadCount ?? 0) > 0
  }

  function trackNotification({ kind, accountId, chatId, timestampMs }: NotificationReference): void {
    if (accountId !== client.accountId || chatId === null) return
    notifiedAtMsByChatId.set(chatId, timestampMs)
    if (kind === 'activity') chatIdsWithActivity.add(chatId)
  }

  function dismissMatching(predicate: NotificationPredicate): void {
    presenter
      .dismiss((notification) => notification.accountId === client.accountId && predicate(notification))
      .catch(reportError)
  }

  function dismissMessages(dismissedChatId: string): void {
    if (!notifiedAtMsByChatId.delete(dismissedChatId)) return
    dismissMatching(({ kind, chatId }) => kind === 'message' && chatId === dismissedChatId)
  }

  function dismissLostChat(lostChatId: string): void {
    dismissMessages(lostChatId)
    if (!chatIdsWithActivity.delete(lostChatId)) return
    dismissMatching(({ kind, chatId }) => kind === 'activity' && chatId === lostChatId)
  }

  /** Loading a chat reports it as changed or removed. After a failure, its notifications stay. */
  async function loadNotifiedChats(): Promise<void> {
    for (const chatId of new Set([...notifiedAtMsByChatId.keys(), ...chatIdsWithActivity])) {
      if (!chatCache.getChat(chatId)) await Promise.allSettled([chatCache.loadChat(chatId)])
    }
  }

  /** Runs `updateChats`, refetches the counts and dismisses the message notifications of the chats that are read. */
  async function dismissReadChats(updateChats: () => Promise<void>): Promise<void> {
    const startedAtMs = Date.now()
    // The counts come last, or the changes that sync applies would be added to counts that include them.
    await updateChats().finally(() => client.queryClient.refetchQueries({ queryKey: chatKeys.counts }))
    // A push can arrive after its chat was read, when no further change of that chat is reported.
    for (const [chatId, notifiedAtMs] of notifiedAtMsByChatId) {
      if (notifiedAtMs <= startedAtMs && chatCache.getChat(chatId)?.unreadCount === 0) dismissMessages(chatId)
    }
  }

  /** `pullChats` skips `/me`, which the next poll requests, so that each phone has one request in flight at a time. */
  function requestSync(): void {
    if (!isSyncRunning() && notifiedAtMsByChatId.size > 0) dismissReadChats(sync.pullChats).catch(reportBackgroundError)
  }

  const scheduleSync = createThrottledTask(requestSync, getRandomDelayMs(SYNC_DELAY), client.signal)

  return {
    syncReadStates: () => dismissReadChats(sync.synchronize),
    async start() {
      chatCache.onChatRemoved(({ chatId }) => dismissLostChat(chatId))
      chatCache.onChatsReplaced(() => void loadNotifiedChats())
      chatCache.onChatChanged((chat) => {
        if (chat.unreadCount === 0) dismissMessages(chat.id)
      })
      client.signal.addEventListener('abort', subscribeToResume(requestSync))
      for (const notification of await notifier.getDisplayed()) trackNotification(notification)
    },
    async present(notification) {
      if (chatIdsOnScreen.has(notification.chatId) || client.signal.aborted) return
      trackNotification(notification)
      scheduleSync()
      // While a chat is open, the unread count on its Back button replaces the alert for the account's other chats.
      const isShownAsUnreadCount = notification.kind === 'message' && chatIdsOnScreen.size > 0
      await presenter.present({ ...notification, isSilent: notification.isSilent || isShownAsUnreadCount })
    },
    async filterUnread(pushes) {
      const chatIds = new Set(pushes.flatMap(({ chatId }) => chatId ?? []).filter((id) => !chatIdsOnScreen.has(id)))
      const unreadChatIds = [...chatIds].every(isKnownUnread) ? chatIds : await fetchUnreadChatIds(client, chatIds)
      return pushes.filter(({ chatId }) => chatId !== null && unreadChatIds.has(chatId))
    },
    markChatOnScreen(visibleChatId) {
      chatIdsOnScreen.add(visibleChatId)
      dismissMatching(({ kind, chatId }) => kind !== 'reminder' && chatId === visibleChatId)
      return () => void chatIdsOnScreen.delete(visibleChatId)
    }
  }
}
