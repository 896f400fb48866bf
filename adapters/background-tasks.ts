export interface ConnectionServiceLabels {
  channel: string
  title: string
  body: string
}

/** The ways in which the system lets the app run while it is not on screen. */
export interface BackgroundTasks {
  /** Whether the platform has a service that keeps sockets open in the background. Android only. */
  hasConnectionService: boolean
  /** Call once, while the entry file runs: the system may start the JavaScript runtime only to run a task. */
  defineTasks(poll: () => Promise<void>): void
  startPolling(): Promise<void>
  stopPolling(): Promise<void>
  /** Android allows this only while the app is in the foreground. Calling it again updates the labels. */
  startConnectionService(labels: ConnectionServiceLabels): Promise<void>
  stopConnectionService(): Promise<void>
  /**
   * Keeps the app running in the background until the returned function is called, or the system's time runs out.
   * `onExpiring` is called a few seconds before the latter. Only iOS suspends apps at once, so Android does nothing.
   */
  delaySuspension(onExpiring: () => void): () => void
  isBatteryOptimized(): Promise<boolean>
  openBatterySettings(): Promise<void>
}
