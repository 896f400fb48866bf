import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { useAccounts } from '@/features/accounts/hooks/use-accounts'
import type { Account } from '@/features/accounts/schemas/account.schema'

import { useConnections, useSiteStatus } from '../hooks/use-connection'
import type { Connection } from '../utils/connection'
import { STATUS_APPEARANCES } from '../utils/site-status'

function ConnectionRow({ account, connection }: { account: Account; connection: Connection }): ReactElement {
  const { t } = useTranslation('connection')
  const navigation = useNavigation()
  const status = useSiteStatus(connection)

  return (
    <ListRow
      icon='pulse'
      iconTone={STATUS_APPEARANCES[status].tone}
      title={account.label}
      subtitle={t(`status.${status}`)}
      hasChevron
      onPress={() => navigation.navigate('Connection', { accountId: account.id })}
    />
  )
}

/** The Connection group of Settings, with a row for each connected account. */
export function ConnectionSection(): ReactElement {
  const { t } = useTranslation('connection')
  const accounts = useAccounts()
  const connections = useStore(useConnections())

  return (
    <ListGroup title={t('title')}>
      {accounts.map((account) => {
        const connection = connections.get(account.id)
        return connection && <ConnectionRow key={account.id} account={account} connection={connection} />
      })}
    </ListGroup>
  )
}
