/** The `shopbell:` links that the system hands to the app. */
export interface AppLinks {
  /**
   * Returns the link that launched the app, or a later one. The system keeps returning it after a JavaScript reload, and
   * Android also when it re-creates the activity.
   */
  getLatestUrl(): string | null
  /** Reports each link that is opened while the app is running, until the returned function is called. */
  subscribe(listener: (url: string) => void): () => void
}
