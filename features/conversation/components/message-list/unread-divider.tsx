import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'

export function UnreadDivider({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('conversation')
  return (
    <View className='mt-3 flex-row items-center gap-3'>
      <View className='h-px flex-1 bg-action-text/30' />
      <Text variant='caption' color='actionText' className='shrink font-semibold'>
        {t('history.unreadCount', { count })}
      </Text>
      <View className='h-px flex-1 bg-action-text/30' />
    </View>
  )
}
