import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Avatar } from '@/components/ui/avatar'
import { ListRow } from '@/components/ui/list-row'
import { Switch } from '@/components/ui/switch'
import type { Account } from '@/features/accounts/schemas/account.schema'
import { reportError } from '@/lib/error-reporter'

import { useDeliveryStatus } from '../hooks/use-delivery-status'
import { useAccountNotifications } from '../hooks/use-notifications'
import type { AccountNotifications } from '../store/account-notifications'
import { StatusLine } from './status-line'

const AVATAR_SIZE_DP = 36

interface AccountNotificationRowProps {
  account: Account
  onPress?: () => void
}

interface ConnectedRowProps extends AccountNotificationRowProps {
  notifications: AccountNotifications
}

function ConnectedRow({ account, notifications, onPress }: ConnectedRowProps): ReactElement {
  const { t } = useTranslation('notifications')
  const status = useDeliveryStatus(account.id, notifications)
  const lastReceivedAt = useStore(notifications.lastReceivedAt)

  return (
    <ListRow
      title={account.label}
      subtitle={<StatusLine status={status} lastReceivedAt={lastReceivedAt} />}
      leading={<Avatar name={account.label} size={AVATAR_SIZE_DP} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
      className='pe-2'
      control={
        <Switch
          label={t('accountSwitch', { label: account.label })}
          value={status !== 'off'}
          onValueChange={(isEnabled) => void notifications.settings.updateSettings({ isEnabled }).catch(reportError)}
        />
      }
    />
  )
}

/** An account with its delivery status and its on/off switch. */
export function AccountNotificationRow({ account, onPress }: AccountNotificationRowProps): ReactElement {
  const notifications = useAccountNotifications(account.id)

  if (notifications) return <ConnectedRow account={account} notifications={notifications} onPress={onPress} />
  return (
    <ListRow
      title={account.label}
      subtitle={<StatusLine status='revoked' />}
      leading={<Avatar name={account.label} size={AVATAR_SIZE_DP} />}
    />
  )
}
