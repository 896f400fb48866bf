import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { Spinner } from '@/components/ui/spinner'
import { isApiError } from '@/lib/network/api-error'

interface HistoryStatusProps {
  isLoadingTarget: boolean
  /** A failure that no visible gap row explains. */
  error: Error | null
  onRetry: () => void
}

/** A request that is pending or has failed. It floats over the list, so showing it shifts no message. */
export function HistoryStatus({ isLoadingTarget, error, onRetry }: HistoryStatusProps): ReactElement | null {
  const { t } = useTranslation('conversation')

  if (isLoadingTarget) {
    return (
      <View className='absolute top-2 self-center rounded-full border border-separator bg-surface-elevated p-2'>
        <Spinner />
      </View>
    )
  }
  // The offline banner already explains that failure.
  if (error === null || isApiError(error, 'offline')) return null
  return (
    <Chip
      icon='refresh'
      tone='danger'
      size='medium'
      label={t('history.loadFailed')}
      onPress={onRetry}
      className='absolute top-2 max-w-[92%] self-center'
    />
  )
}
