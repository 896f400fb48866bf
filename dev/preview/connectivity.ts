import type { Connectivity } from '@/adapters/connectivity'
import { createEmitter } from '@/lib/async/emitter'

const stateChanges = createEmitter<boolean>()

function emitState(): void {
  stateChanges.emit(navigator.onLine)
}

window.addEventListener('online', emitState)
window.addEventListener('offline', emitState)

export const previewConnectivity: Connectivity = {
  subscribe(listener) {
    listener(navigator.onLine)
    return stateChanges.subscribe(listener)
  },
  refreshState: async () => emitState()
}
