import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { ListGroup } from '@/components/ui/list-group'
import { useAdapters } from '@/context/adapters-context'
import { useAccounts } from '@/features/accounts/hooks/use-accounts'

import { useNotifications } from '../hooks/use-notifications'
import { AccountNotificationRow } from './account-notification-row'
import { DeliveryWarning } from './delivery-warning'
import { TestNotificationRow } from './test-notification-row'

/** The Notifications group of Settings. */
export function NotificationSection(): ReactElement {
  const { t } = useTranslation('notifications')
  const navigation = useNavigation()
  const { hasConnectionService } = useAdapters().backgroundTasks
  const accounts = useAccounts()
  const notificationsByAccountId = useStore(useNotifications().accounts)

  return (
    <>
      <DeliveryWarning />
      <ListGroup title={t('title')} footer={hasConnectionService ? undefined : t('platform.ios')}>
        {accounts.map((account) => (
          <AccountNotificationRow
            key={account.id}
            account={account}
            onPress={() => navigation.navigate('NotificationSettings', { accountId: account.id })}
          />
        ))}
        <TestNotificationRow accounts={[...notificationsByAccountId.values()]} />
      </ListGroup>
    </>
  )
}
