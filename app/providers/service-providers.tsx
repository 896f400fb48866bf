import type { ReactElement, ReactNode } from 'react'

import { AdaptersContext } from '@/context/adapters-context'
import { ConfigContext } from '@/context/config-context'
import { AccountActionsContext, AccountStoreContext } from '@/features/accounts/hooks/use-accounts'

import type { Services } from '../services'

export function ServiceProviders({ services, children }: { services: Services; children: ReactNode }): ReactElement {
  return (
    <AdaptersContext value={services.adapters}>
      <ConfigContext value={services.config}>
        <AccountStoreContext value={services.accountStore}>
          <AccountActionsContext value={services.accountActions}>{children}</AccountActionsContext>
        </AccountStoreContext>
      </ConfigContext>
    </AdaptersContext>
  )
}
