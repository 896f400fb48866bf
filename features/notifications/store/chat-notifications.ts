import type { LocalNotification, NotificationReference, Notifier } from '@/adapters/notifier'
import { chatKeys } from '@/features/chats/queries/keys'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { Sync } from '@/features/sync/store/sync'
import { createThrottledTask } from '@/lib/async/throttle'
import { reportBackgroundError, reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { subscribeToResume } from '@/lib/network/resume-events'

import type { NotificationPredicate, Presenter } from './presenter'

const SYNC_DELAY_MS = 500

/** Ties one account's notifications to its chats: none for the chat on screen, none once a chat is read or lost. */
export interface ChatNotifications {
  start(): Promise<void>
  present(notification: LocalNotification): Promise<void>
  /** Dismisses and suppresses the chat's notifications until the returned function is called. */
  markChatOnScreen(chatId: string): () => void
  /** Fetches the chats' read states and the unread count, which an inactive account gets from no socket. */
  syncReadStates(): Promise<void>
}

export interface ChatNotificationDependencies {
  client: AccountClient
  chatCache: ChatCache
  sync: Sync
  notifier: Notifier
  presenter: Presenter
}

export function createChatNotifications(dependencies: ChatNotificationDependencies): ChatNotifications {
  const { client, chatCache, sync, notifier, presenter } = dependencies
  /** Lists the chats that may have a notification, so that other chats' changes cost no native call. */
  const notifiedAtMsByChatId = new Map<string, number>()
  const chatIdsOnScreen = new Set<string | null>()

  function trackNotification({ accountId, chatId, timestampMs }: NotificationReference): void {
    if (accountId === client.accountId && chatId !== null) notifiedAtMsByChatId.set(chatId, timestampMs)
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

  async function syncReadStates(): Promise<void> {
    const startedAtMs = Date.now()
    await Promise.all([sync.synchronize(), client.queryClient.refetchQueries({ queryKey: chatKeys.counts })])
    // A missed push can arrive after its chat was read, when no further change of that chat is reported.
    for (const [chatId, notifiedAtMs] of notifiedAtMsByChatId) {
      if (notifiedAtMs <= startedAtMs && chatCache.getChat(chatId)?.unreadCount === 0) dismissMessages(chatId)
    }
  }

  const scheduleSync = createThrottledTask(
    () => void syncReadStates().catch(reportBackgroundError),
    SYNC_DELAY_MS,
    client.signal
  )

  return {
    syncReadStates,
    async start() {
      chatCache.onChatRemoved(({ chatId }) => dismissMessages(chatId))
      chatCache.onChatChanged((chat) => {
        if (chat.unreadCount === 0) dismissMessages(chat.id)
      })
      const unsubscribe = subscribeToResume(() => {
        if (notifiedAtMsByChatId.size > 0) scheduleSync()
      })
      client.signal.addEventListener('abort', unsubscribe)
      for (const notification of await notifier.getDisplayed()) trackNotification(notification)
    },
    async present(notification) {
      if (chatIdsOnScreen.has(notification.chatId) || client.signal.aborted) return
      trackNotification(notification)
      scheduleSync()
      await presenter.present(notification)
    },
    markChatOnScreen(visibleChatId) {
      chatIdsOnScreen.add(visibleChatId)
      dismissMatching(({ kind, chatId }) => kind !== 'reminder' && chatId === visibleChatId)
      return () => void chatIdsOnScreen.delete(visibleChatId)
    }
  }
}
