import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useIsOffline } from '@/hooks/use-is-offline'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { TextButton } from '../ui/text-button'

/** Says that a list holds only what the device has cached. Retry is offered while the device is online. */
export function CacheNotice({ message, onRetry }: { message: string; onRetry?: () => void }): ReactElement {
  const { t } = useTranslation()
  const isOffline = useIsOffline()

  return (
    <View className='min-h-11 flex-row items-center gap-2 bg-action-container px-4'>
      <Icon name='phone-portrait-outline' size={16} color='actionText' />
      <Text variant='label' aria-live='polite' className='flex-1 py-2 font-normal'>
        {message}
      </Text>
      {onRetry && !isOffline && <TextButton label={t('actions.retry')} onPress={onRetry} />}
    </View>
  )
}
