import notifee, { AndroidCategory, AndroidImportance } from '@notifee/react-native'

import type { ConnectionServiceLabels } from '../../background-tasks'
import { ANDROID_DEFAULTS, CONNECTION_SERVICE_ID } from './notification-content'

/** Android's foreground service. Its type comes from the manifest: see plugins/with-notifications.ts. */
export interface ConnectionService {
  defineTask(): void
  start(labels: ConnectionServiceLabels): Promise<void>
  stop(): Promise<void>
  /**
   * Stops the service and ignores later starts. Call it before a JavaScript reload: notifee runs the task only when the
   * service starts, so a service that outlives its runtime leaves the next one without background timers.
   */
  dispose(): Promise<void>
}

export function createConnectionService(): ConnectionService {
  let finishTask: (() => void) | null = null
  let isStarted = false
  let isDisposed = false

  async function startService({ channel, title, body }: ConnectionServiceLabels): Promise<void> {
    const channelId = await notifee.createChannel({
      id: CONNECTION_SERVICE_ID,
      name: channel,
      importance: AndroidImportance.LOW,
      badge: false,
      vibration: false
    })
    if (isDisposed) return
    isStarted = true
    const android = { channelId, category: AndroidCategory.SERVICE, asForegroundService: true, ongoing: true }
    await notifee.displayNotification({
      id: CONNECTION_SERVICE_ID,
      title,
      body,
      android: { ...ANDROID_DEFAULTS, ...android, autoCancel: false }
    })
  }

  async function stopService(): Promise<void> {
    // notifee stops a service by starting it with a stop action. Android ends the process if a real start arrives
    // before that action is handled, as it could during pairing.
    if (!isStarted) return
    isStarted = false
    finishTask?.()
    await notifee.stopForegroundService()
  }

  return {
    // Android runs JavaScript timers in the background only while this promise is pending.
    defineTask: () => notifee.registerForegroundService(() => new Promise((resolve) => (finishTask = resolve))),
    start: startService,
    stop: stopService,
    dispose() {
      isDisposed = true
      return stopService()
    }
  }
}
