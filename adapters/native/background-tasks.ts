import notifee from '@notifee/react-native'
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { Platform } from 'react-native'

import type { BackgroundTasks } from '../background-tasks'
import { delayIosSuspension } from './background-execution'
import type { ConnectionService } from './notifee/connection-service'

const POLLING_TASK_NAME = 'poll-pushes'
/** The shortest interval that Android allows. */
const POLLING_INTERVAL_MINUTES = 15

export function createNativeBackgroundTasks(connectionService: ConnectionService): BackgroundTasks {
  return {
    hasConnectionService: Platform.OS === 'android',
    defineTasks(poll) {
      defineTask(POLLING_TASK_NAME, () =>
        poll().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed
        )
      )
      connectionService.defineTask()
    },
    startPolling: () => registerTaskAsync(POLLING_TASK_NAME, { minimumInterval: POLLING_INTERVAL_MINUTES }),
    stopPolling: () => unregisterTaskAsync(POLLING_TASK_NAME),
    startConnectionService: connectionService.start,
    stopConnectionService: connectionService.stop,
    delaySuspension: (onExpiring) => (Platform.OS === 'ios' ? delayIosSuspension(onExpiring) : () => {}),
    isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings()
  }
}
