import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { RestingBell, RingingBell } from '@/components/common/bell-illustrations'
import { EmptyState } from '@/components/common/empty-state'
import { ErrorState } from '@/components/common/error-state'
import { PagingError } from '@/components/common/paging-footer'
import { ListSkeleton } from '@/components/ui/skeleton'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import type { ChatPaging } from '@/features/chats/queries/use-chat-paging'
import { FinishedQueueBanner } from '@/features/queue/components/finished-queue-banner'
import { isApiError } from '@/lib/network/api-error'

import { DEFAULT_LIST_PARAMS, useInbox, useListName } from '../store/inbox-store'

/** The lists that are empty because the team has finished its work. */
const WORK_LIST_NAMES = ['needs_reply', 'unread', 'open']

/** Omitted above the lists in `WORK_LIST_NAMES`, whose empty state has the same illustration. */
export function FinishedQueueNotice(): ReactElement | null {
  const isWorkList = WORK_LIST_NAMES.includes(useListName())
  return isWorkList ? null : <FinishedQueueBanner />
}

export function EmptyChatList({ paging }: { paging: ChatPaging }): ReactElement {
  const { t } = useTranslation('inbox')
  const navigation = useNavigation()
  const canStartChats = usePermission('startChats')
  const listName = useListName()
  const setListParams = useInbox((state) => state.setListParams)

  if (paging.isPending) return <ListSkeleton avatarSize={52} hasTags />
  if (paging.error) return <ErrorState error={paging.error} onRetry={paging.loadMore} />

  const text = { title: t(`empty.${listName}.title`), message: t(`empty.${listName}.message`) }
  if (listName === 'all') {
    const startChat = {
      label: t('empty.startChat'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Contacts' })
    }
    return <EmptyState icon={<RingingBell />} {...text} action={canStartChats ? startChat : undefined} />
  }

  const showAll = (): void => setListParams(DEFAULT_LIST_PARAMS)
  return (
    <EmptyState
      icon={WORK_LIST_NAMES.includes(listName) ? <RestingBell /> : 'checkmark-done-outline'}
      {...text}
      action={{ label: t('empty.showAll'), variant: 'tonal', onPress: showAll }}
    />
  )
}

export function ChatListFooter({ paging }: { paging: ChatPaging }): ReactElement | null {
  if (!paging.error)
    return paging.hasMore || paging.isPending ? <ListSkeleton rowCount={1} avatarSize={52} hasTags /> : null
  // The offline banner or `IncompleteListNotice` already explains it.
  if (isApiError(paging.error, 'offline') || paging.isIncomplete) return null
  return <PagingError error={paging.error} onRetry={paging.loadMore} />
}
