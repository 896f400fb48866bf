import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import type { Adapters } from '@/adapters/adapters'
import { createAccountStore, type AccountStore } from '@/features/accounts/store/account-store'
import { createPresenter } from '@/features/notifications/store/presenter'
import { createPreferencesStore, type PreferencesStore } from '@/features/settings/store/preferences-store'
import { reportBackgroundError, reportError } from '@/lib/error-reporter'
import { subscribeToResume } from '@/lib/network/resume-events'
import { wrapStorageErrors } from '@/lib/storage/storage-error'
import { checkStorageVersion } from '@/lib/storage/storage-version'
import { tickClock } from '@/lib/time/clock'
import type { AppConfig } from '@/types/app-config'

import { createAccountLifecycle, type AccountLifecycle } from './account-lifecycle'
import { logAppErrors } from './app-error-logging'
import { createNotificationServices, type NotificationServices } from './notification-services'
import { createSessionRegistry, type SessionRegistry } from './session-registry'
import { createStartup, type Startup } from './startup'

/** Everything that runs without React. Screens and background tasks share one instance per JavaScript runtime. */
export interface Services {
  adapters: Adapters
  config: AppConfig
  accountStore: AccountStore
  accountActions: AccountLifecycle
  sessions: SessionRegistry
  preferences: PreferencesStore
  startup: Startup
  notifications: NotificationServices
  /** Stops every request, socket and timer, as the end of the process would. */
  dispose(): void
}

export function createServices(entryAdapters: Adapters, config: AppConfig): Services {
  const adapters = { ...entryAdapters, keyValueStorage: wrapStorageErrors(entryAdapters.keyValueStorage) }
  const accountStore = createAccountStore(adapters.keyValueStorage)
  const preferences = createPreferencesStore(adapters.keyValueStorage, adapters.layoutDirection)
  const presenter = createPresenter(adapters.notifier)
  const sessions = createSessionRegistry({
    adapters,
    config,
    accountStore,
    presenter,
    onUnauthorized: (session) => void lifecycle.revokeSession(session).catch(reportError)
  })
  const lifecycle = createAccountLifecycle({
    adapters,
    config,
    accountStore,
    sessions,
    unregisterPush: ({ id }, client) => adapters.pushGateway.unregister({ id, client }),
    clearNotifications: (accountId, scope) => notifications.clearAccount(accountId, scope),
    announceRevocation: (account) => notifications.announceRevocation(account)
  })
  const startup = createStartup(async () => {
    await checkStorageVersion(adapters.keyValueStorage)
    await preferences.restorePreferences()
    await lifecycle.restoreAccounts()
  })
  const notifications = createNotificationServices({ adapters, accountStore, sessions, startup, presenter })

  function handleFocusChange(isFocused: boolean): void {
    sessions.updateSyncStates()
    if (isFocused) {
      tickClock()
      adapters.connectivity.refreshState().catch(reportError)
    } else {
      sessions.getSessions().forEach(({ client }) => void client.storage.flushCache())
    }
  }

  // `inactive` is a brief interruption, such as a permission prompt, during which the app stays visible.
  focusManager.setFocused(AppState.currentState !== 'background')
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background')
  )
  const stopErrorLogging = logAppErrors(accountStore, sessions)
  const unsubscribeFocus = focusManager.subscribe(handleFocusChange)
  const unsubscribeResume = subscribeToResume(() => void lifecycle.revokeUnusedTokens().catch(reportBackgroundError))
  const unsubscribeConnectivity = adapters.connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline))

  return {
    adapters,
    config,
    accountStore,
    accountActions: lifecycle,
    sessions,
    preferences,
    startup,
    notifications,
    dispose() {
      notifications.dispose()
      appStateSubscription.remove()
      stopErrorLogging()
      unsubscribeFocus()
      unsubscribeResume()
      unsubscribeConnectivity()
      sessions.getSessions().forEach(({ client }) => client.dispose())
    }
  }
}
