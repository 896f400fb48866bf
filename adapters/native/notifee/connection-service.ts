import notifee, { AndroidCategory, AndroidImportance } from '@notifee/react-native'
import { shallow } from 'zustand/vanilla/shallow'

import type { ConnectionServiceLabels } from '../../background-tasks'
import { ANDROID_DEFAULTS, CONNECTION_SERVICE_ID } from './notification-content'

/** From Android 12, the notification of a new service may appear up to 10 s late. */
export const NOTIFICATION_DEFERRAL_MS = 15_000
/** The time for the service to handle a stop action, whose completion notifee does not report. */
const RESTART_DELAY_MS = 1000

/** Android's foreground service. Its type comes from the manifest: see plugins/with-notifications.ts. */
export interface ConnectionService {
  defineTask(): void
  /** Does nothing if the service is already running with `labels`. */
  start(labels: ConnectionServiceLabels): Promise<void>
  stop(): Promise<void>
  /**
   * Stops the service and ignores later starts. Call it before a JavaScript reload: notifee runs the task only when the
   * service starts, so a service that outlives its runtime leaves the next one without background timers.
   */
  dispose(): Promise<void>
}

async function isServiceRunning(startedAtMs: number): Promise<boolean> {
  if (Date.now() - startedAtMs < NOTIFICATION_DEFERRAL_MS) return true
  return (await notifee.getDisplayedNotifications()).some(({ id }) => id === CONNECTION_SERVICE_ID)
}

export function createConnectionService(): ConnectionService {
  let finishTask: (() => void) | null = null
  let lastStart: { labels: ConnectionServiceLabels; startedAtMs: number } | null = null
  let isDisposed = false

  async function displayServiceNotification(labels: ConnectionServiceLabels): Promise<void> {
    const { channel, title, body } = labels
    const channelId = await notifee.createChannel({
      id: CONNECTION_SERVICE_ID,
      name: channel,
      importance: AndroidImportance.LOW,
      badge: false,
      vibration: false
    })
    if (isDisposed) return
    lastStart = { labels, startedAtMs: Date.now() }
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
    if (!lastStart) return
    lastStart = null
    finishTask?.()
    await notifee.stopForegroundService()
  }

  async function startService(labels: ConnectionServiceLabels): Promise<void> {
    if (lastStart && !(await isServiceRunning(lastStart.startedAtMs))) {
      // notifee does not notice that Android has demoted the service. Without a stop, it would skip `startForeground`
      // for the next start, and Android ends the process for that.
      await stopService()
      await new Promise((resolve) => setTimeout(resolve, RESTART_DELAY_MS))
    }
    if (!shallow(lastStart?.labels, labels)) await displayServiceNotification(labels)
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
