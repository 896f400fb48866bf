import notifee, { AndroidCategory, AndroidImportance } from '@notifee/react-native'
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { Platform } from 'react-native'

import type { BackgroundTasks } from '../background-tasks'
import { ANDROID_DEFAULTS, CONNECTION_SERVICE_ID } from './notifee/notification-content'

const POLLING_TASK_NAME = 'poll-pushes'
/** The shortest interval that Android allows. */
const POLLING_INTERVAL_MINUTES = 15

export function createNativeBackgroundTasks(): BackgroundTasks {
  let finishServiceTask: (() => void) | null = null
  let isServiceStarted = false

  return {
    hasConnectionService: Platform.OS === 'android',
    defineTasks(poll) {
      defineTask(POLLING_TASK_NAME, () =>
        poll().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed
        )
      )
      // Android runs JavaScript timers in the background only while this promise is pending.
      notifee.registerForegroundService(
        () =>
          new Promise((resolve) => {
            finishServiceTask = resolve
          })
      )
    },
    startPolling: () => registerTaskAsync(POLLING_TASK_NAME, { minimumInterval: POLLING_INTERVAL_MINUTES }),
    stopPolling: () => unregisterTaskAsync(POLLING_TASK_NAME),
    async startConnectionService({ channel, title, body }) {
      const channelId = await notifee.createChannel({
        id: CONNECTION_SERVICE_ID,
        name: channel,
        importance: AndroidImportance.LOW,
        badge: false,
        vibration: false
      })
      // The service type comes from the manifest: see plugins/with-notifications.ts.
      const android = { channelId, category: AndroidCategory.SERVICE, asForegroundService: true, ongoing: true }
      await notifee.displayNotification({
        id: CONNECTION_SERVICE_ID,
        title,
        body,
        android: { ...ANDROID_DEFAULTS, ...android, autoCancel: false }
      })
      isServiceStarted = true
    },
    async stopConnectionService() {
      // notifee stops a service by starting it with a stop action. Android ends the process if a real start arrives
      // before that action is handled, as it could during pairing.
      if (!isServiceStarted) return
      isServiceStarted = false
      finishServiceTask?.()
      await notifee.stopForegroundService()
    },
    isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings()
  }
}
