import type { LocalNotification, NotificationEvent, Notifier, NotifierStatus } from '@/adapters/notifier'

interface FakeNotifier extends Notifier {
  /** What the system would hold. */
  state: NotifierStatus & {
    displayed: LocalNotification[]
    scheduled: LocalNotification[]
    badgeCount: number
    /** Delivered to the next event handler, as the event that launched the app. */
    launchEvent: NotificationEvent | null
  }
  /** Acts as the user does on a notification. */
  emitEvent(event: NotificationEvent): Promise<void>
}

/** An in-memory notification centre, shared by the browser preview and the tests. */
export function createFakeNotifier(): FakeNotifier {
  const state: FakeNotifier['state'] = {
    isPermitted: true,
    canScheduleExactly: true,
    blockedAccountIds: [],
    displayed: [],
    scheduled: [],
    badgeCount: 0,
    launchEvent: null
  }
  let eventHandler: ((event: NotificationEvent) => Promise<void>) | null = null

  return {
    state,
    async emitEvent(event) {
      state.displayed = state.displayed.filter(({ threadId }) => threadId !== event.notification.threadId)
      await eventHandler?.(event)
    },
    async setEventHandler(handleEvent) {
      eventHandler = handleEvent
      if (state.launchEvent) await handleEvent(state.launchEvent)
      state.launchEvent = null
    },
    setLabels: async () => {},
    async getStatus() {
      const { isPermitted, canScheduleExactly, blockedAccountIds } = state
      return { isPermitted, canScheduleExactly, blockedAccountIds }
    },
    requestPermission: async () => state.isPermitted,
    async openSettings() {
      state.isPermitted = true
      state.blockedAccountIds = []
    },
    async openExactAlarmSettings() {
      state.canScheduleExactly = true
    },
    async display(notification) {
      if (state.isPermitted) state.displayed = [...state.displayed, notification]
    },
    getDisplayed: async () => state.displayed,
    async dismiss(predicate) {
      state.displayed = state.displayed.filter((notification) => !predicate(notification))
    },
    async schedule(notification) {
      if (!state.isPermitted) return
      if (notification.timestampMs <= Date.now()) {
        throw new Error(`timestampMs must be in the future, received ${notification.timestampMs}`)
      }
      state.scheduled = [...state.scheduled.filter(({ threadId }) => threadId !== notification.threadId), notification]
    },
    async cancelScheduled(predicate) {
      state.scheduled = state.scheduled.filter((notification) => !predicate(notification))
    },
    async deleteAccountChannel(accountId) {
      state.blockedAccountIds = state.blockedAccountIds.filter((id) => id !== accountId)
    },
    async setBadgeCount(count) {
      state.badgeCount = count
    }
  }
}
