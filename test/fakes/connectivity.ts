import type { Connectivity } from '@/adapters/connectivity'
import { createEmitter } from '@/lib/async/emitter'

export function createFakeConnectivity(): Connectivity & { setOnline(isOnline: boolean): void } {
  const stateChanges = createEmitter<boolean>()
  let isOnline = true
  return {
    subscribe(listener) {
      listener(isOnline)
      return stateChanges.subscribe(listener)
    },
    refreshState: async () => stateChanges.emit(isOnline),
    setOnline(value) {
      isOnline = value
      stateChanges.emit(isOnline)
    }
  }
}
