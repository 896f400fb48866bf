import { QueryObserver } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'

import { getRandomDelayMs, type DelayRange } from '@/lib/async/backoff'
import { createThrottledTask } from '@/lib/async/throttle'
import type { AccountClient } from '@/lib/network/account-client'

import { getChatCountsOptions } from '../queries/options'
import { adjustCounts, mayChangeCounts } from '../utils/chat-counts'
import type { ChatCache } from './chat-cache'

/** The wait for the site's counts after a change whose effect on them is unknown. */
const UNKNOWN_CHANGE_DELAY: DelayRange = { minMs: 15_000, maxMs: millisecondsInMinute }
/** The same after a change that has been counted. */
const COUNTED_CHANGE_DELAY: DelayRange = { minMs: 3 * millisecondsInMinute, maxMs: 5 * millisecondsInMinute }

interface CountWatcherDependencies {
  client: AccountClient
  chatCache: ChatCache
  /** Applies any changes that the cache may lack. They would be counted twice if the site's counts arrived first. */
  pullMissedChanges(): Promise<void>
  onUnreadCount(unreadCount: number): void
}

/** Adjusts the filter counts as chats change, and confirms them with the site, until the client is disposed. */
export function watchChatCounts(dependencies: CountWatcherDependencies): void {
  const { client, chatCache } = dependencies
  const options = getChatCountsOptions(client)
  const observer = new QueryObserver(client.queryClient, options)

  function reportUnreadCount(): void {
    dependencies.onUnreadCount(observer.getCurrentResult().data?.unread ?? 0)
  }

  async function confirmCounts(): Promise<void> {
    await dependencies.pullMissedChanges()
    if (!client.signal.aborted) await observer.refetch()
  }

  function createConfirmation(delayRange: DelayRange): () => void {
    return createThrottledTask(() => void confirmCounts(), getRandomDelayMs(delayRange), client.signal)
  }

  const confirmSoon = createConfirmation(UNKNOWN_CHANGE_DELAY)
  const confirmLater = createConfirmation(COUNTED_CHANGE_DELAY)

  chatCache.onTransitions((transitions) => {
    if (transitions.length === 0) return
    // A response that is on its way may or may not include the change.
    const isUnknown = observer.getCurrentResult().isFetching || transitions.some(({ previous }) => !previous)
    if (isUnknown) confirmSoon()
    else confirmLater()
    if (!transitions.some((transition) => mayChangeCounts(transition, client.userId))) return
    client.queryClient.setQueryData(
      options.queryKey,
      (counts) => counts && adjustCounts(counts, transitions, chatCache.getChats(), client.userId)
    )
  })
  client.signal.addEventListener('abort', observer.subscribe(reportUnreadCount))
  reportUnreadCount()
  // The previous launch may have ended before a confirmation.
  confirmSoon()
}
