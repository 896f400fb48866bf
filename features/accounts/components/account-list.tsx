import { useNavigation } from '@react-navigation/native'
import { Fragment, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconCircle } from '@/components/ui/icon-circle'
import { ListRow } from '@/components/ui/list-row'
import { Separator } from '@/components/ui/separator'
import { reportError } from '@/lib/error-reporter'

import { useAccountActions, useAccounts, useActiveAccount } from '../hooks/use-accounts'
import { AccountMenu } from './account-menu'
import { AccountRow } from './account-row'

interface AccountListProps {
  /** Called before switching account or opening the scanner. */
  onLeave?: () => void
}

export function AccountList({ onLeave }: AccountListProps): ReactElement {
  const { t } = useTranslation('accounts')
  const navigation = useNavigation()
  const accounts = useAccounts()
  const activeAccountId = useActiveAccount().id
  const { activateAccount } = useAccountActions()
  const [menuAccountId, setMenuAccountId] = useState<string | null>(null)
  const menuAccount = accounts.find(({ id }) => id === menuAccountId)

  function switchAccount(accountId: string): void {
    onLeave?.()
    activateAccount(accountId).catch(reportError)
  }

  function openScanner(): void {
    onLeave?.()
    navigation.navigate('Scanner')
  }

  return (
    <>
      {accounts.map((account) => (
        <Fragment key={account.id}>
          <AccountRow
            account={account}
            isActive={account.id === activeAccountId}
            onPress={() => switchAccount(account.id)}
            onOptionsPress={() => setMenuAccountId(account.id)}
          />
          <Separator className='ms-[76px]' />
        </Fragment>
      ))}
      <ListRow
        title={t('list.add')}
        titleColor='actionText'
        leading={<IconCircle icon='add' size={48} iconSize={26} />}
        onPress={openScanner}
        className='min-h-[72px]'
      />
      {menuAccount && <AccountMenu account={menuAccount} onClose={() => setMenuAccountId(null)} />}
    </>
  )
}
