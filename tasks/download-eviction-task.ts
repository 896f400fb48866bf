import { focusManager } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'

import type { FileStorage } from '@/adapters/file-storage'
import type { Services } from '@/app/services'
import { evictDownloads } from '@/features/media/store/download-eviction'
import { createCoalescedTask } from '@/lib/async/task-queue'
import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'

const CHECK_INTERVAL_MS = 15 * millisecondsInMinute

function watchAccountDownloads(client: AccountClient, fileStorage: FileStorage): void {
  const checkSize = createCoalescedTask(() => evictDownloads(client, fileStorage).catch(reportBackgroundError))
  const timer = setInterval(() => void checkSize(), CHECK_INTERVAL_MS)
  const unsubscribe = focusManager.subscribe((isFocused) => {
    if (!isFocused) void checkSize()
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
    for (const [accountId, { client }] of openSessions) {
      if (!previousSessions.has(accountId)) watchAccountDownloads(client, adapters.media.fileStorage)
    }
  })
}
