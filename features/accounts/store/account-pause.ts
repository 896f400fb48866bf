import { focusManager } from '@tanstack/react-query'
import { millisecondsInDay } from 'date-fns/constants'

import { getBackoffDelayMs } from '@/lib/async/backoff'
import { createCoalescedTask } from '@/lib/async/task-queue'
import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import type { RequestOutcome } from '@/lib/network/site-client'

import type { AccountStore } from './account-store'

export const MAX_PAUSE_MS = millisecondsInDay

function isTokenAccepted({ error }: RequestOutcome): boolean {
  return error === null || (error.source === 'plugin' && error.kind !== 'unauthorized')
}

/**
 * Sets the account's `pausedAt` while the host answers `/me` with 401, and calls `onExpired` if it still does after
 * `MAX_PAUSE_MS`. Only `/me` decides, so a rule that guards a single path cannot pause and resume the account in a loop.
 */
export function watchAccountPause(client: AccountClient, accountStore: AccountStore, onExpired: () => void): void {
  let pausedAt = accountStore.getAccount(client.accountId)?.pausedAt
  let retryIndex = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  // The outcome of the request reaches `handleOutcome`, whether or not it succeeds.
  const checkSite = createCoalescedTask(async () => {
    await Promise.allSettled([client.confirmAuthorization()])
  })

  function scheduleCheck(): void {
    retryTimer = setTimeout(() => {
      if (focusManager.isFocused()) void checkSite()
      scheduleCheck()
    }, getBackoffDelayMs(retryIndex))
    retryIndex += 1
  }

  function setPausedAt(timestamp: string | undefined): void {
    pausedAt = timestamp
    retryIndex = 0
    clearTimeout(retryTimer)
    if (pausedAt) scheduleCheck()
    accountStore.applySiteChange(client.accountId, { pausedAt }).catch(reportBackgroundError)
  }

  function handleOutcome(outcome: RequestOutcome): void {
    const isCheck = outcome === client.siteState.getState().lastCheck
    const isRefused = outcome.error?.kind === 'host_unauthorized'
    const contradictsState = pausedAt ? isTokenAccepted(outcome) : isRefused

    if (!isCheck) {
      if (contradictsState) void checkSite()
    } else if (contradictsState) {
      setPausedAt(isRefused ? new Date(client.getSiteTimeMs()).toISOString() : undefined)
    } else if (isRefused && pausedAt && client.getSiteTimeMs() - Date.parse(pausedAt) >= MAX_PAUSE_MS) {
      onExpired()
    }
  }

  client.onRequestSettled(handleOutcome)
  client.signal.addEventListener('abort', () => clearTimeout(retryTimer))
  if (pausedAt) scheduleCheck()
}
