import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { Spinner } from '@/components/ui/spinner'
import type { Timeline } from '@/features/outbox/hooks/use-timeline'
import { isApiError } from '@/lib/network/api-error'

interface HistoryStatusProps {
  timeline: Timeline
  isLoadingTarget: boolean
}

/** A page that is loading or failed to load. It floats over the list, so showing it shifts no message. */
export function HistoryStatus({ timeline, isLoadingTarget }: HistoryStatusProps): ReactElement | null {
  const { t } = useTranslation('conversation')

  if (isLoadingTarget) {
    return (
      <View className='absolute top-2 self-center rounded-full border border-separator bg-surface-elevated p-2'>
        <Spinner />
      </View>
    )
  }
  // The offline banner already explains that failure.
  if (timeline.error === null || isApiError(timeline.error, 'offline')) return null
  if (timeline.items.some(({ type }) => type === 'gap')) return null
  return (
    <Chip
      icon='refresh'
      tone='danger'
      size='medium'
      label={t('history.loadFailed')}
      onPress={timeline.retryRefresh}
      className='absolute top-2 max-w-[92%] self-center'
    />
  )
}
