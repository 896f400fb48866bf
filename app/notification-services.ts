import { focusManager } from '@tanstack/react-query'
import { createStore } from 'zustand/vanilla'

import type { Adapters } from '@/adapters/adapters'
import type { NotificationReference } from '@/adapters/notifier'
import type { Account } from '@/features/accounts/schemas/account.schema'
import { getActiveAccount, type AccountStore } from '@/features/accounts/store/account-store'
import type { Notifications, PressTarget } from '@/features/notifications/hooks/use-notifications'
import type { AccountNotifications } from '@/features/notifications/store/account-notifications'
import { startBackgroundDelivery, stopBackgroundDelivery } from '@/features/notifications/store/background-delivery'
import { watchPendingEntries } from '@/features/notifications/store/background-sending'
import type { Presenter } from '@/features/notifications/store/presenter'
import { createSystemStatus } from '@/features/notifications/store/system-status'
import { createRevocationNotice, isRevocationNotice } from '@/features/notifications/utils/revocation-notice'
import { scheduleReminders } from '@/features/reminders/store/reminder-scheduler'
import { i18n } from '@/i18n/i18n'
import { createCoalescedTask } from '@/lib/async/task-queue'
import { reportError } from '@/lib/error-reporter'
import type { DeletionScope } from '@/lib/storage/account-storage'

import type { AccountSession } from './account-session'
import type { SessionRegistry } from './session-registry'
import type { Startup } from './startup'

export interface NotificationServices extends Notifications {
  /** Removes the account's displayed and scheduled notifications. `content` keeps its revocation notice and channel. */
  clearAccount(accountId: string, scope: DeletionScope): Promise<void>
  /** Notifies the user that the site has signed `account` out, unless the Reconnect screen is about to. */
  announceRevocation(account: Account): Promise<void>
  /** Applies all accounts to what they share: scheduled reminders, background delivery and the app badge. */
  updateSystemState(): Promise<void>
  dispose(): void
}

interface NotificationDependencies {
  adapters: Adapters
  accountStore: AccountStore
  sessions: SessionRegistry
  startup: Startup
  presenter: Presenter
}

export function createNotificationServices(dependencies: NotificationDependencies): NotificationServices {
  const { accountStore, sessions, startup, presenter } = dependencies
  const { notifier, backgroundTasks } = dependencies.adapters
  const systemStatus = createSystemStatus(notifier, backgroundTasks)
  const accounts = createStore<ReadonlyMap<string, AccountNotifications>>(() => new Map())

  function isRestored(): boolean {
    return startup.state.getState().status === 'ready'
  }

  function getEnabledAccountIds(): string[] {
    return [...accounts.getState()].filter(([, { settings }]) => settings.state.getState().isEnabled).map(([id]) => id)
  }

  async function updateBadge(): Promise<void> {
    const { unreadCounts } = accountStore.state.getState()
    await notifier.setBadgeCount(getEnabledAccountIds().reduce((sum, id) => sum + (unreadCounts[id] ?? 0), 0))
  }

  function updateReminders(): Promise<void> {
    const accountReminders = sessions.getSessions().map(({ client, notifications, reminders }) => ({
      accountLabel: accountStore.getAccount(client.accountId)?.label ?? '',
      isTextHidden: notifications.settings.state.getState().isTextHidden,
      reminders: reminders.getReminders()
    }))
    return scheduleReminders(notifier, accountReminders)
  }

  function updateBackgroundDelivery(): Promise<void> {
    const isNeeded = systemStatus.state.getState().isPermitted && getEnabledAccountIds().length > 0
    return isNeeded ? startBackgroundDelivery(backgroundTasks) : stopBackgroundDelivery(backgroundTasks)
  }

  const updateSystemState = createCoalescedTask(async () => {
    // With only some accounts restored, the reminders of the others would be cancelled.
    if (isRestored()) await Promise.all([updateReminders(), updateBackgroundDelivery(), updateBadge()])
  })

  function requestUpdate(): void {
    updateSystemState().catch(reportError)
  }

  function updateLabels(): void {
    notifier.setLabels(i18n.t('notifications:systemLabels', { returnObjects: true })).then(requestUpdate, reportError)
  }

  function handleSessionOpened({ client, notifications, outbox, reminders }: AccountSession): void {
    watchPendingEntries({
      entries: outbox.entries,
      backgroundTasks,
      signal: client.signal,
      onExpiring: notifications.presentInterruption,
      onSettled: notifications.handleSendResult
    })
    notifications.settings.state.subscribe(requestUpdate)
    reminders.state.subscribe(requestUpdate)
    // After start-up, only pairing opens a session.
    if (!isRestored()) return
    presenter.dismiss((notification) => isRevocationNotice(notification, client.accountId)).catch(reportError)
    systemStatus.requestPermission().catch(reportError)
  }

  updateLabels()
  i18n.on('languageChanged', updateLabels)
  const cleanups = [
    () => void i18n.off('languageChanged', updateLabels),
    systemStatus.state.subscribe(requestUpdate),
    startup.state.subscribe(() => void systemStatus.refresh().catch(reportError)),
    focusManager.subscribe((isFocused) => {
      if (isFocused) systemStatus.refresh().catch(reportError)
    }),
    sessions.state.subscribe((current, previous) => {
      accounts.setState(new Map([...current].map(([id, { notifications }]) => [id, notifications])), true)
      for (const [id, session] of current) if (previous.get(id) !== session) handleSessionOpened(session)
      requestUpdate()
    }),
    accountStore.state.subscribe((current, previous) => {
      if (current.accounts !== previous.accounts) requestUpdate()
      if (current.unreadCounts !== previous.unreadCounts && isRestored()) updateBadge().catch(reportError)
    })
  ]

  return {
    presenter,
    systemStatus,
    accounts,
    updateSystemState,
    pendingPress: createStore<PressTarget | null>(() => null),
    async clearAccount(accountId, scope) {
      const isCleared = (notification: NotificationReference): boolean =>
        notification.accountId === accountId && (scope === 'all' || !isRevocationNotice(notification, accountId))
      await Promise.all([presenter.dismiss(isCleared), notifier.cancelScheduled(isCleared)])
      if (scope === 'all') await notifier.deleteAccountChannel(accountId)
    },
    async announceRevocation(account) {
      const isActive = getActiveAccount(accountStore.state.getState())?.id === account.id
      if (isActive && focusManager.isFocused()) return
      const settings = accounts.getState().get(account.id)?.settings.state.getState()
      await presenter.present(createRevocationNotice(account, settings))
    },
    dispose: () => cleanups.forEach((cleanUp) => cleanUp())
  }
}
