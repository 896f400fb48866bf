import type { BackgroundTasks } from '@/adapters/background-tasks'

interface FakeBackgroundTasks extends BackgroundTasks {
  state: { isPolling: boolean; isServiceRunning: boolean; isBatteryOptimized: boolean }
  /** Runs the polling task, as the system does. */
  runPollingTask(): Promise<void>
  isSuspensionDelayed(): boolean
  /** Warns every caller of `delaySuspension` that its time is running out. */
  expireBackgroundTime(): void
}

/** Shared by the browser preview and the tests. */
export function createFakeBackgroundTasks({ hasConnectionService = true } = {}): FakeBackgroundTasks {
  const state = { isPolling: false, isServiceRunning: false, isBatteryOptimized: false }
  const expiryListeners = new Set<() => void>()
  let pollingTask: (() => Promise<void>) | null = null

  return {
    state,
    hasConnectionService,
    defineTasks(poll) {
      pollingTask = poll
    },
    async runPollingTask() {
      if (!pollingTask) throw new Error('The polling task is not defined: call defineTasks first')
      await pollingTask()
    },
    async startPolling() {
      state.isPolling = true
    },
    async stopPolling() {
      state.isPolling = false
    },
    async startConnectionService() {
      state.isServiceRunning = true
    },
    async stopConnectionService() {
      state.isServiceRunning = false
    },
    delaySuspension(onExpiring) {
      expiryListeners.add(onExpiring)
      return () => void expiryListeners.delete(onExpiring)
    },
    isSuspensionDelayed: () => expiryListeners.size > 0,
    expireBackgroundTime: () => expiryListeners.forEach((onExpiring) => onExpiring()),
    isBatteryOptimized: async () => state.isBatteryOptimized,
    async openBatterySettings() {
      state.isBatteryOptimized = false
    }
  }
}
