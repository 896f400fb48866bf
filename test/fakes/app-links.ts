import { createEmitter } from '@/lib/async/emitter'

/** Like the system, it keeps returning the latest link after a restart. */
export function createFakeAppLinks() {
  const openedUrls = createEmitter<string>()
  let latestUrl: string | null = null

  return {
    getLatestUrl: () => latestUrl,
    subscribe: openedUrls.subscribe,
    openUrl(url: string) {
      latestUrl = url
      openedUrls.emit(url)
    }
  }
}
