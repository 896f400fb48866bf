import { QueryObserver } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'

import { createCoalescedTask } from '@/lib/async/task-queue'
import { createThrottledTask } from '@/lib/async/throttle'
import type { AccountClient } from '@/lib/network/account-client'

import { getChatCountsOptions } from '../queries/options'
import type { ChatCache } from './chat-cache'

const REFETCH_DELAY_MS = 300
/** An inactive account has no socket for chat events. */
const POLL_INTERVAL_MS = millisecondsInMinute

/** Keeps the account's filter counts current until its client is disposed, and reports the unread count. */
export function watchChatCounts(
  client: AccountClient,
  chatCache: ChatCache,
  onUnreadCount: (unreadCount: number) => void
): void {
  const options = { ...getChatCountsOptions(client), refetchInterval: POLL_INTERVAL_MS }
  const observer = new QueryObserver(client.queryClient, options)
  const unsubscribe = observer.subscribe(({ data }) => onUnreadCount(data?.unread ?? 0))
  client.signal.addEventListener('abort', unsubscribe)

  // A refetch cancels the one before it, so in a busy inbox overlapping requests would never finish.
  const refetchCounts = createCoalescedTask(async () => void (await observer.refetch()))
  const scheduleRefetch = createThrottledTask(() => void refetchCounts(), REFETCH_DELAY_MS, client.signal)
  chatCache.onChatChanged(scheduleRefetch)
  chatCache.onChatRemoved(scheduleRefetch)
}
