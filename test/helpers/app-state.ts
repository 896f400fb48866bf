import { EventEmitter } from 'node:events'
import type { AppStateEvent, AppStateStatus } from 'react-native'

const emitter = new EventEmitter().setMaxListeners(0)

/** Replaces React Native's AppState in every test. */
export const fakeAppState = {
  currentState: 'active' as AppStateStatus,
  addEventListener(event: AppStateEvent, listener: (status: AppStateStatus) => void) {
    emitter.on(event, listener)
    return { remove: () => emitter.off(event, listener) }
  }
}

/** Moves the app to the foreground or background. Wrap the call in `act` when a component is mounted. */
export function setAppState(status: AppStateStatus) {
  fakeAppState.currentState = status
  emitter.emit('change', status)
}
