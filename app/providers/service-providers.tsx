import type { ReactElement, ReactNode } from 'react'

import { AdaptersContext } from '@/context/adapters-context'
import { ConfigContext } from '@/context/config-context'
import { AccountActionsContext, AccountStoreContext } from '@/features/accounts/hooks/use-accounts'
import { ConnectionsContext } from '@/features/connection/hooks/use-connection'
import { NotificationsContext } from '@/features/notifications/hooks/use-notifications'

import type { Services } from '../services'

export function ServiceProviders({ services, children }: { services: Services; children: ReactNode }): ReactElement {
  return (
    <AdaptersContext value={services.adapters}>
      <ConfigContext value={services.config}>
        <AccountStoreContext value={services.accountStore}>
          <AccountActionsContext value={services.accountActions}>
            <NotificationsContext value={services.notifications}>
              <ConnectionsContext value={services.sessions.state}>{children}</ConnectionsContext>
            </NotificationsContext>
          </AccountActionsContext>
        </AccountStoreContext>
      </ConfigContext>
    </AdaptersContext>
  )
}
