import { createStore, type StoreApi } from 'zustand/vanilla'

import type { PushGateway, PushStatus } from '@/adapters/push-gateway'
import type { AccountStore } from '@/features/accounts/store/account-store'
import { getBackoffDelayMs } from '@/lib/async/backoff'
import { createCoalescedTask } from '@/lib/async/task-queue'
import type { AccountClient } from '@/lib/network/account-client'
import { subscribeToResume } from '@/lib/network/resume-events'

import type { SettingsStore } from './settings-store'

/** Keeps one account's registration in step with its settings and label, and retries after a failure. */
export interface PushRegistration {
  status: StoreApi<PushStatus>
  start(): void
  /** Registers or unregisters now. It never rejects: a failure sets `status` and is retried. */
  refresh(): Promise<void>
}

interface RegistrationDependencies {
  client: AccountClient
  accountStore: AccountStore
  pushGateway: PushGateway
  settings: SettingsStore
}

export function createPushRegistration(dependencies: RegistrationDependencies): PushRegistration {
  const { client, accountStore, pushGateway, settings } = dependencies
  const id = client.accountId
  const status = createStore<PushStatus>(() => 'connecting')
  let retryIndex = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function handleStatusChange(nextStatus: PushStatus): void {
    if (client.signal.aborted) return
    status.setState(nextStatus)
    if (nextStatus !== 'failed' || retryTimer !== undefined) return
    retryTimer = setTimeout(() => void refresh(), getBackoffDelayMs(retryIndex))
    retryIndex += 1
  }

  async function applySettings(): Promise<void> {
    const account = accountStore.getAccount(id)
    if (!account || client.signal.aborted) return
    const { isEnabled, scope } = settings.state.getState()
    if (isEnabled)
      await pushGateway.register({ id, label: account.label, scope, client, onStatusChange: handleStatusChange })
    else await pushGateway.unregister({ id, client })
    retryIndex = 0
    if (account.pushRegistered === isEnabled || client.signal.aborted) return
    await accountStore.updateAccount(id, { pushRegistered: isEnabled })
  }

  const refresh = createCoalescedTask(async () => {
    clearTimeout(retryTimer)
    retryTimer = undefined
    await applySettings().catch(() => handleStatusChange('failed'))
  })

  function startRegistration(): void {
    const cleanups = [
      () => clearTimeout(retryTimer),
      subscribeToResume(() => {
        if (retryTimer !== undefined) void refresh()
      }),
      settings.state.subscribe(({ isEnabled, scope }, previous) => {
        if (isEnabled !== previous.isEnabled) status.setState('connecting')
        if (isEnabled !== previous.isEnabled || scope !== previous.scope) void refresh()
      }),
      accountStore.state.subscribe((_current, previous) => {
        const previousLabel = previous.accounts.find((account) => account.id === id)?.label
        if (accountStore.getAccount(id)?.label !== previousLabel) void refresh()
      })
    ]
    cleanups.forEach((cleanUp) => client.signal.addEventListener('abort', cleanUp))
    void refresh()
  }

  return { status, refresh, start: startRegistration }
}
