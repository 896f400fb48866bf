import { focusManager, onlineManager } from '@tanstack/react-query'

/** Calls `listener` when the device comes online or the app comes to the foreground. */
export function subscribeToResume(listener: () => void): () => void {
  function handleChange(isResumed: boolean): void {
    if (isResumed) listener()
  }

  const unsubscribeOnline = onlineManager.subscribe(handleChange)
  const unsubscribeFocus = focusManager.subscribe(handleChange)
  return () => {
    unsubscribeOnline()
    unsubscribeFocus()
  }
}
