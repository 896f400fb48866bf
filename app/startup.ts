import { createStore, type StoreApi } from 'zustand/vanilla'

type StartupState = { status: 'loading' } | { status: 'ready' } | { status: 'failed'; error: unknown }

export interface Startup {
  state: StoreApi<StartupState>
  /** Restores the stored data once and resolves to whether that succeeded. After a failure, it tries again. */
  waitUntilReady(): Promise<boolean>
}

export function createStartup(restoreData: () => Promise<void>): Startup {
  const state = createStore<StartupState>(() => ({ status: 'loading' }))
  let currentAttempt: Promise<boolean> | null = attemptRestore()

  async function attemptRestore(): Promise<boolean> {
    try {
      await restoreData()
      state.setState({ status: 'ready' }, true)
      return true
    } catch (error) {
      currentAttempt = null
      state.setState({ status: 'failed', error }, true)
      return false
    }
  }

  return { state, waitUntilReady: () => (currentAttempt ??= attemptRestore()) }
}
