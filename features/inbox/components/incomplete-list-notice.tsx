import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { TextButton } from '@/components/ui/text-button'
import type { ChatPaging } from '@/features/chats/queries/use-chat-paging'
import { useErrorMessage } from '@/hooks/use-error-message'
import { useIsOffline } from '@/hooks/use-is-offline'
import { useIsSiteUnreachable } from '@/hooks/use-is-site-unreachable'
import { isApiError } from '@/lib/network/api-error'

interface IncompleteListNoticeProps {
  listName: 'dueToday' | 'chats' | 'queue'
  paging: ChatPaging
}

/** Says that a failed page may hold chats that belong at the top of the list, where a footer would not be seen. */
export function IncompleteListNotice({ listName, paging }: IncompleteListNoticeProps): ReactElement | null {
  const { t } = useTranslation(['inbox', 'common'])
  const getErrorMessage = useErrorMessage()
  const isOffline = useIsOffline()
  const isExplainedByBanner = useIsSiteUnreachable() || isOffline || isApiError(paging.error, 'offline')
  if (!paging.isIncomplete || !paging.error || isExplainedByBanner) return null

  return (
    <View className='flex-row items-center gap-3 bg-window-warning-container px-4 py-1.5'>
      <Icon name='alert-circle-outline' size={20} color='windowWarningText' />
      <View className='flex-1'>
        <Text variant='footnote' color='windowWarningText' role='alert' className='font-semibold'>
          {t(`incomplete.${listName}`)}
        </Text>
        <Text variant='caption' color='windowWarningText'>
          {getErrorMessage(paging.error)}
        </Text>
      </View>
      <TextButton label={t('common:actions.retry')} color='windowWarningText' onPress={paging.loadMore} />
    </View>
  )
}
