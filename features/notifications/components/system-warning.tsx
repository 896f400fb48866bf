import type { ReactElement } from 'react'

import type { IconName } from '@/components/ui/icon'
import { Notice } from '@/components/ui/notice'
import { TextButton } from '@/components/ui/text-button'
import { reportError } from '@/lib/error-reporter'

import { useNotifications } from '../hooks/use-notifications'

interface SystemWarningProps {
  icon: IconName
  title: string
  message: string
  actionLabel: string
  onAction: () => Promise<void>
}

/** Names a phone setting that blocks or delays notifications, with the action that changes it. */
export function SystemWarning({ icon, title, message, actionLabel, onAction }: SystemWarningProps): ReactElement {
  const { systemStatus } = useNotifications()

  return (
    <Notice icon={icon} title={title} message={message} tone='warning' className='m-3 pb-1'>
      <TextButton label={actionLabel} onPress={() => void onAction().then(systemStatus.refresh).catch(reportError)} />
    </Notice>
  )
}
