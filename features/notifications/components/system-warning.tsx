import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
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
    <View className='flex-row gap-3 bg-window-warning-container px-4 pb-1 pt-3'>
      <View className='w-9 items-center'>
        <Icon name={icon} color='windowWarningText' />
      </View>
      <View className='flex-1 items-start gap-0.5'>
        <Text variant='heading'>{title}</Text>
        <Text variant='footnote'>{message}</Text>
        <TextButton label={actionLabel} onPress={() => void onAction().then(systemStatus.refresh).catch(reportError)} />
      </View>
    </View>
  )
}
