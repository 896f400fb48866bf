import { useLayoutEffect, type ReactElement } from 'react'

import { TabList } from '@/components/common/tab-list'
import { GroupGap } from '@/components/ui/separator'
import { useRetainedState } from '@/context/retained-state'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { FollowUpChat } from '@/features/chats/utils/follow-ups'
import { ANSWER_NEXT_INSET_DP, AnswerNextButton } from '@/features/queue/components/answer-next-button'
import { useQueuePaging } from '@/features/queue/hooks/use-queue-paging'
import { useSync } from '@/features/sync/hooks/use-sync'
import { useRefreshControl } from '@/hooks/use-refresh-control'

import { useChatList } from '../hooks/use-chat-list'
import { useChatsDueToday } from '../hooks/use-due-today'
import { useListScroll } from '../hooks/use-list-scroll'
import { useInbox, useIsSelecting } from '../store/inbox-store'
import { ChatListFooter, EmptyChatList } from './chat-list-states'
import { ChatRow } from './chat-row'
import { COLLAPSED_DUE_COUNT, DueTodayHeading } from './due-today-heading'
import { DueTodayRow } from './due-today-row'
import { IncompleteListNotice } from './incomplete-list-notice'

/** A chat is its own item, so an unchanged chat keeps its identity and its row does not render again. */
type ListItem = Chat | { dueChat: FollowUpChat; isLast: boolean }

function getItemType(item: ListItem): string {
  return 'dueChat' in item ? 'due' : 'chat'
}

function getChatId(item: ListItem): string {
  return 'dueChat' in item ? item.dueChat.id : item.id
}

/** The scroll position follows a key, so a chat gets a new one when it moves to the top or to another list. */
function getItemKey(listName: string, item: ListItem): string {
  return 'dueChat' in item ? `${listName}:due:${item.dueChat.id}` : `${listName}:${item.lastMessageAt}:${item.id}`
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (!('dueChat' in item)) return <ChatRow chat={item} />
  return (
    <>
      <DueTodayRow chat={item.dueChat} />
      {item.isLast && <GroupGap />}
    </>
  )
}

export function ChatList(): ReactElement {
  const listParams = useInbox((state) => state.listParams)
  const { chats, paging } = useChatList(listParams)
  const { chats: chatsDueToday, paging: followUpPaging } = useChatsDueToday()
  const queuePaging = useQueuePaging(paging.isPending)
  const isSelecting = useIsSelecting()
  const [isDueExpanded, setIsDueExpanded] = useRetainedState('isDueExpanded', false)
  const refreshControl = useRefreshControl(useSync().synchronize)

  const hasDueSection = listParams.topic === null && ['all', 'follow_ups'].includes(listParams.filter)
  const dueChats = hasDueSection ? chatsDueToday.slice(0, isDueExpanded ? undefined : COLLAPSED_DUE_COUNT) : []
  const dueItems = dueChats.map((dueChat, index) => ({ dueChat, isLast: index === dueChats.length - 1 }))
  const items = [...dueItems, ...chats]
  const listName = listParams.topic ?? listParams.filter
  const scrollProps = useListScroll()

  // A teammate's change can remove a selected chat from the list, and an action must not reach a hidden chat.
  const restrictSelection = useInbox((state) => state.restrictSelection)
  useLayoutEffect(() => restrictSelection(items.map(getChatId)))

  return (
    <>
      {chats.length > 0 && <IncompleteListNotice listName='chats' paging={paging} />}
      {hasDueSection && !paging.isIncomplete && <IncompleteListNotice listName='dueToday' paging={followUpPaging} />}
      {!paging.isIncomplete && <IncompleteListNotice listName='queue' paging={queuePaging} />}
      <TabList<ListItem>
        testID='chat-list'
        contentKey={listName}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => getItemKey(listName, item)}
        getItemType={getItemType}
        {...scrollProps}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: ANSWER_NEXT_INSET_DP }}
        onEndReached={paging.hasMore ? paging.loadMore : undefined}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        ListHeaderComponent={
          dueItems.length > 0 ? (
            <DueTodayHeading
              dueCount={chatsDueToday.length}
              isExpanded={isDueExpanded}
              onToggle={() => setIsDueExpanded(!isDueExpanded)}
            />
          ) : null
        }
        ListEmptyComponent={<EmptyChatList paging={paging} />}
        ListFooterComponent={chats.length > 0 ? <ChatListFooter paging={paging} /> : null}
      />
      {!isSelecting && <AnswerNextButton />}
    </>
  )
}
