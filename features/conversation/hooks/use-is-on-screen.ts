import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

/** Whether the calling screen is the focused route and the app is in the foreground. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused()
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active')
  return isFocused && isAppActive
}
