import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Sheet, type SheetProps } from '@/components/ui/sheet'

import { AccountList } from './account-list'

export function AccountSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation('accounts')

  return (
    <Sheet isOpen={isOpen} title={t('list.title')} onClose={onClose}>
      <AccountList onLeave={onClose} />
    </Sheet>
  )
}
