import { createStore, type StoreApi } from 'zustand/vanilla'

import type { BackgroundTasks } from '@/adapters/background-tasks'
import type { Notifier, NotifierStatus } from '@/adapters/notifier'

export interface SystemStatusState extends NotifierStatus {
  isBatteryOptimized: boolean
}

/** The phone's settings that affect notifications. The user can change them whenever the app is in the background. */
export interface SystemStatus {
  state: StoreApi<SystemStatusState>
  refresh(): Promise<void>
  /** Shows the system prompt, if the system still allows one. Resolves with whether notifications are permitted. */
  requestPermission(): Promise<boolean>
}

export function createSystemStatus(notifier: Notifier, backgroundTasks: BackgroundTasks): SystemStatus {
  const state = createStore<SystemStatusState>(() => ({
    isPermitted: true,
    canScheduleExactly: true,
    blockedAccountIds: [],
    isBatteryOptimized: false
  }))

  return {
    state,
    async refresh() {
      const [status, isBatteryOptimized] = await Promise.all([
        notifier.getStatus(),
        backgroundTasks.isBatteryOptimized()
      ])
      state.setState({ ...status, isBatteryOptimized })
    },
    async requestPermission() {
      const isPermitted = await notifier.requestPermission()
      state.setState({ isPermitted })
      return isPermitted
    }
  }
}
