import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { ErrorState } from '@/components/common/error-state'

import type { ChatResult } from '../queries/use-queries'

interface ChatPlaceholderProps extends Omit<ChatResult, 'chat'> {
  skeleton: ReactElement
}

/** A screen's content while it has no chat to show. */
export function ChatPlaceholder({ error, isAccessLost, refetch, skeleton }: ChatPlaceholderProps): ReactElement {
  const { t } = useTranslation('chats')
  const navigation = useNavigation()

  if (isAccessLost) {
    return (
      <EmptyState
        icon='lock-closed-outline'
        tone='expired'
        title={t('accessLost.title')}
        message={t('accessLost.message')}
        action={{
          label: t('accessLost.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true })
        }}
      />
    )
  }
  return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton
}
