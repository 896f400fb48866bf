import { useFocusEffect } from '@react-navigation/native'
import { type ReactElement, useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { RestingBell } from '@/components/common/bell-illustrations'
import { Text } from '@/components/ui/text'

import { useQueuedChats } from '../hooks/use-queued-chats'
import { useQueue } from '../store/queue'

const BELL_HEIGHT_DP = 64

function Banner(): ReactElement | null {
  const { t } = useTranslation('queue')
  if (useQueuedChats().length > 0) return null

  return (
    <View className='flex-row items-center gap-3 border-b border-separator px-4 pb-3 pt-1'>
      <RestingBell heightDp={BELL_HEIGHT_DP} />
      <View className='flex-1 gap-0.5'>
        <Text variant='heading' role='heading'>
          {t('finished.title')}
        </Text>
        <Text variant='footnote' color='textMuted'>
          {t('finished.message')}
        </Text>
      </View>
    </View>
  )
}

/** Shown after the user has closed the queue's last chat, until they leave the screen or another customer waits. */
export function FinishedQueueBanner(): ReactElement | null {
  const { isFinished } = useQueue()
  useFocusEffect(useCallback(() => () => isFinished.setState(false), [isFinished]))
  return useStore(isFinished) ? <Banner /> : null
}
