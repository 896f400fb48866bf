import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Sheet, type SheetProps } from '@/components/ui/sheet'

import { useOwnAvailability } from '../hooks/use-availability'
import { AccountList } from './account-list'
import { AvailabilityRows } from './availability-rows'

export function AccountSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation('accounts')
  const availability = useOwnAvailability()

  return (
    <Sheet isOpen={isOpen} title={t('list.title')} onClose={onClose}>
      {availability && <AvailabilityRows savedAvailability={availability} />}
      <AccountList onLeave={onClose} />
    </Sheet>
  )
}
