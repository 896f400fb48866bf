export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void
  /** Reads the state again and notifies the listeners, because a suspended app receives no change events. */
  refreshState(): Promise<void>
}
