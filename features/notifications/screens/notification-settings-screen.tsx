import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { ScreenScrollView } from '@/components/common/screen-scroll-view'
import { ListGroup } from '@/components/ui/list-group'
import { useAdapters } from '@/context/adapters-context'
import { useAccounts } from '@/features/accounts/hooks/use-accounts'
import type { RootScreenProps } from '@/types/navigation'

import { AccountNotificationRow } from '../components/account-notification-row'
import { DeliveryWarning } from '../components/delivery-warning'
import { NotificationOptions } from '../components/notification-options'
import { TestNotificationRow } from '../components/test-notification-row'
import { useAccountNotifications } from '../hooks/use-notifications'

export function NotificationSettingsScreen({ route }: RootScreenProps<'NotificationSettings'>): ReactElement {
  const { t } = useTranslation('notifications')
  const { hasConnectionService } = useAdapters().backgroundTasks
  const { accountId } = route.params
  const account = useAccounts().find(({ id }) => id === accountId)
  const notifications = useAccountNotifications(accountId)

  return (
    <Screen background='surfaceGrouped' header={<Header title={t('title')} hasBackButton />}>
      <ScreenScrollView className='pb-4'>
        <DeliveryWarning accountId={accountId} />
        <ListGroup footer={t(hasConnectionService ? 'platform.android' : 'platform.ios')}>
          {account && <AccountNotificationRow account={account} />}
          {notifications && <TestNotificationRow accounts={[notifications]} />}
        </ListGroup>
        {account && notifications && <NotificationOptions settings={notifications.settings} role={account.role} />}
      </ScreenScrollView>
    </Screen>
  )
}
