import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdapters } from '@/context/adapters-context'

import { useNotifications } from '../hooks/use-notifications'
import { SystemWarning } from './system-warning'

export function PermissionWarning(): ReactElement {
  const { t } = useTranslation('notifications')
  const { notifier } = useAdapters()
  const { systemStatus } = useNotifications()

  async function allowNotifications(): Promise<void> {
    // After a refusal the system shows no further prompt, and only its settings can grant the permission.
    if (!(await systemStatus.requestPermission())) await notifier.openSettings()
  }

  return (
    <SystemWarning
      icon='notifications-off-outline'
      title={t('permission.title')}
      message={t('permission.message')}
      actionLabel={t('permission.action')}
      onAction={allowNotifications}
    />
  )
}
