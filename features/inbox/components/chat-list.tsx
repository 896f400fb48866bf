import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState, type ReactElement } from 'react'

import { GroupGap } from '@/components/ui/separator'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { FollowUpChat } from '@/features/chats/utils/follow-ups'
import { useSync } from '@/features/sync/hooks/use-sync'
import { useRefreshControl } from '@/hooks/use-refresh-control'

import { useChatList } from '../hooks/use-chat-list'
import { useChatsDueToday } from '../hooks/use-due-today'
import { useInbox } from '../store/inbox-store'
import { ChatListFooter, EmptyChatList } from './chat-list-states'
import { ChatRow } from './chat-row'
import { COLLAPSED_DUE_COUNT, DueTodayHeading } from './due-today-heading'
import { DueTodayRow } from './due-today-row'

/** A chat is its own item, so an unchanged chat keeps its identity and its row does not render again. */
type ListItem = Chat | { dueChat: FollowUpChat; isLast: boolean }

function getItemType(item: ListItem): string {
  return 'dueChat' in item ? 'due' : 'chat'
}

function getItemKey(item: ListItem): string {
  return 'dueChat' in item ? `due:${item.dueChat.id}` : `chat:${item.id}`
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
  const listRef = useRef<FlashListRef<ListItem>>(null)
  const listParams = useInbox((state) => state.listParams)
  const { chats, paging } = useChatList(listParams)
  const chatsDueToday = useChatsDueToday()
  const [isDueExpanded, setIsDueExpanded] = useState(false)
  const refreshControl = useRefreshControl(useSync().synchronize)

  useScrollToTop(listRef)
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [listParams])

  const hasDueSection = listParams.topic === null && ['all', 'follow_ups'].includes(listParams.filter)
  const dueChats = hasDueSection ? chatsDueToday.slice(0, isDueExpanded ? undefined : COLLAPSED_DUE_COUNT) : []
  const dueItems = dueChats.map((dueChat, index) => ({ dueChat, isLast: index === dueChats.length - 1 }))

  return (
    <FlashList<ListItem>
      ref={listRef}
      testID='chat-list'
      data={[...dueItems, ...chats]}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      // Chats change position, and following one would scroll the list.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1 }}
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
  )
}
