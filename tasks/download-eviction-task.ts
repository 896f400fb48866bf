import { focusManager } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'

import type { FileStorage } from '@/adapters/file-storage'
import type { AccountSession } from '@/app/account-session'
import type { Services } from '@/app/services'
import { evictDownloads, evictUncachedChats } from '@/features/media/store/download-eviction'
import { createCoalescedTask } from '@/lib/async/task-queue'
import { reportBackgroundError } from '@/lib/error-reporter'

const CHECK_INTERVAL_MS = 15 * millisecondsInMinute

function watchAccountDownloads({ client, chatCache }: AccountSession, fileStorage: FileStorage): void {
  async function evictFiles(): Promise<void> {
    const cachedChatIds = chatCache.getChats().map(({ id }) => id)
    await evictUncachedChats(client, fileStorage, cachedChatIds)
    await evictDownloads(client, fileStorage)
  }

  const checkDownloads = createCoalescedTask(() => evictFiles().catch(reportBackgroundError))
  const timer = setInterval(() => void checkDownloads(), CHECK_INTERVAL_MS)
  const unsubscribe = focusManager.subscribe((isFocused) => {
    if (!isFocused) void checkDownloads()
  })
  client.signal.addEventListener('abort', () => {
    clearInterval(timer)
    unsubscribe()
  })
}

/**
 * Keeps each account's downloads within their limit. Measuring them blocks the JavaScript thread, so it happens when
 * the app moves to the background and at a long interval, not after each download. Call it before any session opens.
 */
export function watchDownloads({ adapters, sessions }: Services): void {
  sessions.state.subscribe((openSessions, previousSessions) => {
    for (const [accountId, session] of openSessions) {
      if (!previousSessions.has(accountId)) watchAccountDownloads(session, adapters.media.fileStorage)
    }
  })
}
