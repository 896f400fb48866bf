import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdapters } from '@/context/adapters-context'
import { PermissionWarning } from '@/features/notifications/components/permission-warning'
import { SystemWarning } from '@/features/notifications/components/system-warning'
import { useSystemStatus } from '@/features/notifications/hooks/use-notifications'

/** Shows the phone setting, if any, that blocks or delays reminder notifications. */
export function ReminderWarning(): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common'])
  const { notifier } = useAdapters()
  const { isPermitted, canScheduleExactly } = useSystemStatus()

  if (!isPermitted) return <PermissionWarning />
  if (canScheduleExactly) return null
  return (
    <SystemWarning
      icon='alarm-outline'
      title={t('exactAlarms.title')}
      message={t('exactAlarms.message')}
      actionLabel={t('common:actions.openSettings')}
      onAction={notifier.openExactAlarmSettings}
    />
  )
}
