import pLimit from 'p-limit'
import { AppState } from 'react-native'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { LocalNotification, NotificationReference, Notifier } from '@/adapters/notifier'

/** Android drops an app's new notifications once it has 25 or 50, depending on the version. */
export const MAX_MESSAGE_THREAD_COUNT = 20

export type NotificationPredicate = (notification: NotificationReference) => boolean

/** Shows and removes notifications for every account, as system notifications and as the in-app card. */
export interface Presenter {
  card: StoreApi<LocalNotification | null>
  /** While the app is in the foreground, the card replaces the system's banner and sound. */
  present(notification: LocalNotification): Promise<void>
  dismiss(predicate: NotificationPredicate): Promise<void>
}

export function createPresenter(notifier: Notifier): Presenter {
  const card = createStore<LocalNotification | null>(() => null)
  // Both operations read the system's list before they change it, so they must not interleave.
  const enqueueTask = pLimit(1)

  async function dismissOldestThreads(): Promise<void> {
    const messages = (await notifier.getDisplayed()).filter(({ kind }) => kind === 'message')
    messages.sort((first, second) => first.timestampMs - second.timestampMs).reverse()
    const oldestThreadIds = [...new Set(messages.map(({ threadId }) => threadId))].slice(MAX_MESSAGE_THREAD_COUNT)
    if (oldestThreadIds.length > 0) await notifier.dismiss(({ threadId }) => oldestThreadIds.includes(threadId))
  }

  return {
    card,
    present(notification) {
      const isForeground = AppState.currentState === 'active'
      if (isForeground && !notification.isSilent) card.setState(notification, true)
      return enqueueTask(async () => {
        await notifier.display({ ...notification, isSilent: notification.isSilent || isForeground })
        await dismissOldestThreads()
      })
    },
    dismiss(predicate) {
      const currentCard = card.getState()
      if (currentCard && predicate(currentCard)) card.setState(null)
      return enqueueTask(() => notifier.dismiss(predicate))
    }
  }
}
