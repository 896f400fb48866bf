import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { TextButton } from '@/components/ui/text-button'
import { useErrorMessage } from '@/hooks/use-error-message'
import { isApiError } from '@/lib/network/api-error'

export interface GapRowProps {
  /** Null while the messages are loading. */
  error: Error | null
  onRetry: () => void
}

function GapContent({ error, onRetry }: GapRowProps): ReactElement {
  const { t } = useTranslation(['conversation', 'common'])
  const getErrorMessage = useErrorMessage()

  if (error === null) {
    return (
      <>
        <Spinner color='textMuted' />
        <Text variant='footnote' color='textMuted' className='shrink'>
          {t('gap.loading')}
        </Text>
      </>
    )
  }

  const isOffline = isApiError(error, 'offline')
  return (
    <>
      {isOffline ? (
        <Icon name='cloud-offline-outline' color='textMuted' />
      ) : (
        <Icon name='alert-circle-outline' color='dangerText' />
      )}
      <View accessible className='flex-1 py-2'>
        <Text variant='footnote' className='font-semibold'>
          {t(isOffline ? 'gap.offlineTitle' : 'gap.failedTitle')}
        </Text>
        <Text variant='caption' color='textMuted' className='font-normal'>
          {isOffline ? t('gap.offlineMessage') : getErrorMessage(error)}
        </Text>
      </View>
      {!isOffline && <TextButton label={t('common:actions.retry')} onPress={onRetry} />}
    </>
  )
}

/** A full-width band in the position of messages that are not loaded. */
export function GapRow(props: GapRowProps): ReactElement {
  return (
    <View testID='message-gap' className='pb-1 pt-3'>
      <View className='min-h-14 flex-row items-center justify-center gap-3 border-y border-separator bg-surface-elevated px-4'>
        <GapContent {...props} />
      </View>
    </View>
  )
}
