import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { ActiveAccountContext } from '@/features/accounts/hooks/use-accounts'
import { getActiveAccount } from '@/features/accounts/store/account-store'
import { OutboxAlerts } from '@/features/outbox/components/outbox-alerts'
import { QueuedChatsProvider } from '@/features/queue/components/queued-chats-provider'

import { AccountNavigator } from './navigation/account-navigator'
import { NavigationRoot } from './navigation/navigation-root'
import { PairingNavigator } from './navigation/pairing-navigator'
import { PauseGuard } from './navigation/pause-guard'
import { SessionProviders } from './providers/session-providers'
import type { Services } from './services'

/** Chooses between Welcome, Reconnect and the active account's screens. */
export function AppContent({ services }: { services: Services }): ReactElement {
  const account = useStore(services.accountStore.state, getActiveAccount)
  const session = useStore(services.sessions.state, (sessions) => account && sessions.get(account.id))

  if (!account) return <PairingNavigator firstScreen='Welcome' />

  if (account.status === 'revoked') {
    return (
      <ActiveAccountContext key={account.id} value={account}>
        <PairingNavigator firstScreen='Reconnect' />
      </ActiveAccountContext>
    )
  }

  // A newly paired account is stored a moment before its session opens.
  if (!session) return <View className='flex-1 bg-surface' />

  // The key remounts every screen, so none can keep showing the previous account's data.
  return (
    <ActiveAccountContext key={session.sessionId} value={account}>
      <SessionProviders session={session}>
        <QueuedChatsProvider>
          <NavigationRoot>
            <AccountNavigator />
            {account.pausedAt ? <PauseGuard /> : <OutboxAlerts />}
          </NavigationRoot>
        </QueuedChatsProvider>
      </SessionProviders>
    </ActiveAccountContext>
  )
}
