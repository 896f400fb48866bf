import { type ReactElement, useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { EmptyState } from '@/components/common/empty-state'
import { ErrorState } from '@/components/common/error-state'
import { RecyclerList } from '@/components/common/recycler-list'
import { ListSkeleton } from '@/components/ui/skeleton'
import { BarToastSlot } from '@/components/ui/toast'
import type { ChatListParams } from '@/features/chats/api/chats.api'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { ChatListFooter } from '@/features/inbox/components/chat-list-states'
import { ChatRow } from '@/features/inbox/components/chat-row'
import { IncompleteListNotice } from '@/features/inbox/components/incomplete-list-notice'
import { useChatList } from '@/features/inbox/hooks/use-chat-list'
import { useInbox, useIsSelecting } from '@/features/inbox/store/inbox-store'
import { useSync } from '@/features/sync/hooks/use-sync'
import { useRefreshControl } from '@/hooks/use-refresh-control'

import { ReassignBar } from './reassign-bar'

function getListParams(assigneeId: string | null): ChatListParams {
  return assigneeId === null ? { filter: 'unassigned', topic: null } : { filter: 'open', topic: null, assigneeId }
}

function renderChat({ item }: { item: Chat }): ReactElement {
  return <ChatRow chat={item} />
}

export function AssigneeChatList({ assigneeId }: { assigneeId: string | null }): ReactElement {
  const { t } = useTranslation('team')
  const insets = useSafeAreaInsets()
  const { chats, paging } = useChatList(getListParams(assigneeId))
  const refreshControl = useRefreshControl(useSync().synchronize)
  const isSelecting = useIsSelecting()
  const restrictSelection = useInbox((state) => state.restrictSelection)
  useLayoutEffect(() => restrictSelection(chats.map(({ id }) => id)))

  if (chats.length === 0) {
    if (paging.isPending) return <ListSkeleton avatarSize={52} hasTags />
    if (paging.error) return <ErrorState error={paging.error} onRetry={paging.loadMore} />
    if (paging.hasMore) {
      const action = { label: t('chats.more.action'), onPress: paging.loadMore }
      return (
        <EmptyState
          icon='chatbubbles-outline'
          title={t('chats.more.title')}
          message={t('chats.more.message')}
          action={action}
        />
      )
    }
    const message = t(assigneeId === null ? 'chats.empty.unassigned' : 'chats.empty.member')
    return <EmptyState icon='checkmark-done-outline' title={t('chats.empty.title')} message={message} />
  }

  return (
    <>
      <IncompleteListNotice listName='chats' paging={paging} />
      <RecyclerList
        data={chats}
        renderItem={renderChat}
        keyExtractor={({ id }) => id}
        onEndReached={paging.hasMore ? paging.loadMore : undefined}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        ListFooterComponent={<ChatListFooter paging={paging} />}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
      {!isSelecting && (
        <>
          <BarToastSlot />
          <ReassignBar chats={chats} assigneeId={assigneeId} paging={paging} />
        </>
      )}
    </>
  )
}
