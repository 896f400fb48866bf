import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdapters } from '@/context/adapters-context'

import { useSystemStatus } from '../hooks/use-notifications'
import { PermissionWarning } from './permission-warning'
import { SystemWarning } from './system-warning'

/** Shows the most serious phone setting that affects the notifications of the app, or of `accountId`. */
export function DeliveryWarning({ accountId }: { accountId?: string }): ReactElement | null {
  const { t } = useTranslation(['notifications', 'common'])
  const { notifier, backgroundTasks } = useAdapters()
  const { isPermitted, blockedAccountIds, isBatteryOptimized } = useSystemStatus()

  if (!isPermitted) return <PermissionWarning />
  if (accountId !== undefined && blockedAccountIds.includes(accountId)) {
    return (
      <SystemWarning
        icon='notifications-off-outline'
        title={t('channel.title')}
        message={t('channel.message')}
        actionLabel={t('common:actions.openSettings')}
        onAction={() => notifier.openSettings(accountId)}
      />
    )
  }
  if (!isBatteryOptimized) return null
  return (
    <SystemWarning
      icon='battery-half-outline'
      title={t('battery.title')}
      message={t('battery.message')}
      actionLabel={t('battery.action')}
      onAction={backgroundTasks.openBatterySettings}
    />
  )
}
