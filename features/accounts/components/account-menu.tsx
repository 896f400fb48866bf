import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'

import type { Account } from '../schemas/account.schema'
import { RemoveAccountDialog } from './remove-account-dialog'
import { RenameAccountSheet } from './rename-account-sheet'

interface AccountMenuProps {
  account: Account
  onClose: () => void
}

/** One account's options, followed by the sheet or dialog of the chosen one. */
export function AccountMenu({ account, onClose }: AccountMenuProps): ReactElement {
  const { t } = useTranslation('accounts')
  const [action, setAction] = useState<'rename' | 'remove' | null>(null)

  if (action === 'rename') return <RenameAccountSheet account={account} onClose={onClose} />
  if (action === 'remove') return <RemoveAccountDialog account={account} onClose={onClose} />

  return (
    <Sheet isOpen title={account.label} onClose={onClose}>
      <ListRow icon='create-outline' title={t('rename.action')} onPress={() => setAction('rename')} />
      <ListRow
        icon='trash-outline'
        iconTone='danger'
        title={t('remove.action')}
        titleColor='dangerText'
        onPress={() => setAction('remove')}
      />
    </Sheet>
  )
}
