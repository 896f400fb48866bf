import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Sheet, type SheetProps } from '@/components/ui/sheet'

import { useActiveAccount } from '../hooks/use-accounts'
import { useOwnAvailability } from '../hooks/use-availability'
import { AccountList } from './account-list'
import { AvailabilityRows } from './availability-rows'

/** Needs the account's client, which a revoked account lacks. */
function OwnAvailability(): ReactElement | null {
  const availability = useOwnAvailability()
  return availability ? <AvailabilityRows savedAvailability={availability} /> : null
}

export function AccountSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation('accounts')
  const { status } = useActiveAccount()

  return (
    <Sheet isOpen={isOpen} title={t('list.title')} onClose={onClose}>
      {status !== 'revoked' && <OwnAvailability />}
      <AccountList onLeave={onClose} />
    </Sheet>
  )
}
