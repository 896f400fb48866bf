import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { Spinner } from '@/components/ui/spinner'
import { useMessagePage, type RefreshState } from '@/features/messages/queries/use-queries'
import type { MessageGap } from '@/features/messages/utils/message-gaps'

interface GapRowProps {
  chatId: string
  gap: MessageGap
  refreshState: RefreshState
}

/** Loads the messages that are missing at its position. It waits for a refresh, which usually closes the gap. */
export function GapRow({ chatId, gap, refreshState }: GapRowProps): ReactElement {
  const { t } = useTranslation('conversation')
  const isRefreshed = !refreshState.isRefreshing && refreshState.error === null
  const page = useMessagePage(chatId, isRefreshed ? gap.olderPage : null)
  const retryLoad = isRefreshed ? () => void page.refetch() : refreshState.retryRefresh

  return (
    <View testID='message-gap' className='min-h-14 items-center justify-center'>
      {(refreshState.error ?? page.error) ? (
        <Chip icon='refresh' tone='danger' size='medium' label={t('history.loadFailed')} onPress={retryLoad} />
      ) : (
        <Spinner />
      )}
    </View>
  )
}
