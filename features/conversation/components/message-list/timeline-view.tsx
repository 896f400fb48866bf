import type { LegendListRef, LegendListRenderItemProps } from '@legendapp/list/react-native'
import { type ReactElement, useRef } from 'react'
import { View } from 'react-native'

import { useIsSearching } from '@/features/chat-search/hooks/use-is-searching'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Timeline } from '@/features/outbox/hooks/use-timeline'
import type { TimelineItem } from '@/features/outbox/utils/timeline'
import { QueueActions } from '@/features/queue/components/queue-actions'

import { useAlbums } from '../../hooks/use-albums'
import { useGapLoader } from '../../hooks/use-gap-loader'
import { useListViewport } from '../../hooks/use-list-viewport'
import { useListedItems } from '../../hooks/use-listed-items'
import { useMarkAsRead } from '../../hooks/use-mark-as-read'
import type { MessageJump } from '../../hooks/use-message-jump'
import { useMessageQueued } from '../../hooks/use-message-queued'
import { useReadProgress } from '../../hooks/use-read-progress'
import { useUnreadDivider } from '../../hooks/use-unread-divider'
import { getRowKey, listRowItems } from '../../utils/albums'
import { getRowGrouping } from '../../utils/message-rows'
import { GapRow } from './gap-row'
import { HistoryStatus } from './history-status'
import { MessageList, type ScrollTarget } from './message-list'
import { MessageRow, type SharedRowProps } from './message-row'
import { ScrollToLatestButton } from './scroll-to-latest-button'

/** Just below the top, where rounding cannot cut the row off. */
const UNREAD_VIEW_POSITION = 0.02
const JUMP_VIEW_POSITION = 0.5

interface TimelineViewProps {
  chat: Chat
  timeline: Timeline
  jump: MessageJump
  rowProps: SharedRowProps
  selectedMessageKey: string | null
}

function createTarget(key: string | undefined, viewPosition: number): ScrollTarget | undefined {
  return key === undefined ? undefined : { key, viewPosition }
}

/** The message list, with everything that depends on its position: jumps, gap loading and read marks. */
export function TimelineView({ chat, timeline, jump, rowProps, selectedMessageKey }: TimelineViewProps): ReactElement {
  const listRef = useRef<LegendListRef>(null)
  const isSearching = useIsSearching()
  const viewport = useListViewport(listRef)
  const { target, isLoadingTarget, clearTarget } = jump
  const targetKey = target?.key
  const { messageKey: dividerKey, count: dividerCount, hideDivider } = useUnreadDivider(chat, timeline.unreadMessages)
  const { rows, albumsByKey, expandAlbum } = useAlbums(timeline.items, dividerKey, targetKey)
  // During a jump, the reader is at its target before the list reports that.
  const readerPosition = target
    ? { visibleItems: [target], isAtEnd: false }
    : { visibleItems: listRowItems(viewport.visibleItems, albumsByKey), isAtEnd: viewport.isAtEnd }
  const { isFillingDownwards, error, retryLoad } = useGapLoader(chat, timeline, readerPosition)
  const items = useListedItems(rows, error !== null)
  const { seenMessage, skippedMessageKey, dismissSkippedMessage } = useReadProgress(
    timeline,
    { ...viewport, viewedItems: listRowItems(viewport.viewedItems, albumsByKey) },
    target !== undefined
  )
  const unseenCount = useMarkAsRead(chat, timeline.unreadMessages, seenMessage)
  const targetRowKey = getRowKey(targetKey, albumsByKey)
  const jumpTarget = createTarget(targetRowKey, JUMP_VIEW_POSITION)

  function releaseTargets(): void {
    clearTarget()
    dismissSkippedMessage()
  }

  function scrollToLatest(): void {
    releaseTargets()
    // An animation would render the rows and load the gaps that it passes.
    void listRef.current?.scrollToEnd({ animated: false })
  }

  useMessageQueued(chat.id, () => {
    hideDivider()
    // The list's end moves only once the new row has been laid out.
    requestAnimationFrame(scrollToLatest)
  })

  function renderItem({ item, index }: LegendListRenderItemProps<TimelineItem>): ReactElement {
    if (item.type === 'gap') return <GapRow error={error} onRetry={retryLoad} />
    return (
      <MessageRow
        {...rowProps}
        {...getRowGrouping(item, items[index - 1])}
        message={item}
        album={albumsByKey.get(item.key)}
        onExpandAlbum={expandAlbum}
        unreadCount={item.key === dividerKey ? dividerCount : 0}
        isSelected={item.key === selectedMessageKey}
        highlightedKey={item.key === targetRowKey ? targetKey : undefined}
      />
    )
  }

  const isGapVisible = viewport.visibleItems.some(({ type }) => type === 'gap')
  return (
    <View className='flex-1 overflow-hidden'>
      <MessageList
        listRef={listRef}
        viewport={viewport}
        items={items}
        renderItem={renderItem}
        footer={isSearching ? null : <QueueActions chat={chat} timeline={timeline} />}
        initialTarget={jumpTarget ?? createTarget(dividerKey, UNREAD_VIEW_POSITION)}
        target={jumpTarget ?? createTarget(getRowKey(skippedMessageKey, albumsByKey), UNREAD_VIEW_POSITION)}
        shouldFollowEnd={!isFillingDownwards}
        onUserScroll={releaseTargets}
      />
      {!viewport.isAtEnd && <ScrollToLatestButton count={unseenCount} onPress={scrollToLatest} />}
      <HistoryStatus isLoadingTarget={isLoadingTarget} error={isGapVisible ? null : error} onRetry={retryLoad} />
    </View>
  )
}
