import { AppState } from 'react-native'

import type { BackgroundTasks } from '@/adapters/background-tasks'
import { i18n } from '@/i18n/i18n'

/** Starts polling and, on Android while the app is in the foreground, the connection service. */
export async function startBackgroundDelivery(backgroundTasks: BackgroundTasks): Promise<void> {
  await backgroundTasks.startPolling()
  if (!backgroundTasks.hasConnectionService || AppState.currentState !== 'active') return
  await backgroundTasks.startConnectionService(i18n.t('notifications:connectionService', { returnObjects: true }))
}

export async function stopBackgroundDelivery(backgroundTasks: BackgroundTasks): Promise<void> {
  await backgroundTasks.stopPolling()
  if (backgroundTasks.hasConnectionService) await backgroundTasks.stopConnectionService()
}
