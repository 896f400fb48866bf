import { requireNativeModule } from 'expo'
import { AppState, type AppStateStatus } from 'react-native'

import { reportError } from '@/lib/error-reporter'
import { createId } from '@/lib/id'

/**
 * iOS grants about 30 s in the background, and may suspend the app as soon as the native expiration handler returns.
 * JavaScript therefore gets its warning from a timer that fires earlier.
 */
export const EXPIRY_WARNING_DELAY_MS = 20_000

/** The functions of modules/background-execution. */
interface BackgroundExecutionModule {
  /** Replaces the running task of that `name`, if any. */
  beginTask: (name: string) => Promise<void>
  /** Does nothing if the task has expired. */
  endTask: (name: string) => Promise<void>
}

/** Implements `BackgroundTasks.delaySuspension` with a UIKit background task. */
export function delayIosSuspension(onExpiring: () => void): () => void {
  const nativeModule = requireNativeModule<BackgroundExecutionModule>('BackgroundExecution')
  const taskName = createId()
  let warningTimer: ReturnType<typeof setTimeout> | undefined

  function beginTask(): void {
    nativeModule.beginTask(taskName).catch(reportError)
  }

  function updateWarningTimer(appState: AppStateStatus): void {
    clearTimeout(warningTimer)
    if (appState === 'background') warningTimer = setTimeout(onExpiring, EXPIRY_WARNING_DELAY_MS)
  }

  beginTask()
  updateWarningTimer(AppState.currentState)
  const subscription = AppState.addEventListener('change', (appState) => {
    updateWarningTimer(appState)
    // The task may have expired in the background, and the next move to the background needs a running one.
    if (appState === 'active') beginTask()
  })

  return () => {
    subscription.remove()
    clearTimeout(warningTimer)
    nativeModule.endTask(taskName).catch(reportError)
  }
}
