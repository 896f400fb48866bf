import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, type RefObject, useState } from 'react'
import { Keyboard, View } from 'react-native'

import { VirtualList } from '@/components/common/virtual-list'
import type { Timeline } from '@/features/outbox/hooks/use-timeline'

import { useListPosition } from '../../hooks/use-list-position'
import { useMarkAsRead } from '../../hooks/use-mark-as-read'
import { createMessageRows, type TimelineRow } from '../../utils/message-rows'
import { GapRow } from './gap-row'
import { MessageRow, type SharedRowProps } from './message-row'

/** A fraction of the list's height. */
const AUTOSCROLL_THRESHOLD = 0.2

interface MessageListProps {
  listRef: RefObject<FlashListRef<TimelineRow> | null>
  chatId: string
  timeline: Timeline
  rowProps: SharedRowProps
  firstUnreadMessageId: string | undefined
  unreadCount: number
  /** Whether a list that mounts without a target starts at the first unread message instead of its end. */
  shouldStartAtUnread: boolean
  /** The message to scroll to and highlight. */
  targetMessageId: string | undefined
  selectedMessageKey: string | null
  /** Shown while the newest message is out of view. */
  scrollButton: ReactNode
}

export function MessageList({
  listRef,
  chatId,
  timeline,
  rowProps,
  firstUnreadMessageId,
  unreadCount,
  shouldStartAtUnread,
  targetMessageId,
  selectedMessageKey,
  scrollButton
}: MessageListProps): ReactElement {
  const { items } = timeline
  const rows = createMessageRows(items)
  const setVisibleMessage = useMarkAsRead(chatId, timeline.unreadMessages)
  const findMessageIndex = (id?: string): number => items.findIndex((item) => item.type !== 'gap' && item.id === id)
  const targetIndex = findMessageIndex(targetMessageId)
  const unreadIndex = shouldStartAtUnread ? findMessageIndex(firstUnreadMessageId) : -1
  const position = useListPosition(listRef, {
    itemCount: rows.length,
    firstItemKey: items[0]?.key,
    targetIndex,
    hasNewer: false
  })
  // Finding names and dates takes longer than rendering the bubbles, so it waits for their first frame.
  const [hasInitialLayout, setHasInitialLayout] = useState(false)
  const [initialIndex] = useState(targetMessageId === undefined ? unreadIndex : targetIndex)

  const shouldFollowEnd = targetMessageId === undefined

  function renderRow({ item, index }: ListRenderItemInfo<TimelineRow>): ReactElement {
    if (!('message' in item)) return <GapRow chatId={chatId} gap={item} refreshState={timeline} />
    return (
      <MessageRow
        {...item}
        {...rowProps}
        unreadCount={item.message.id === firstUnreadMessageId ? unreadCount : 0}
        hasAiChips={hasInitialLayout}
        isLast={index === rows.length - 1}
        isSelected={item.message.key === selectedMessageKey}
        isHighlighted={item.message.id === targetMessageId}
      />
    )
  }

  return (
    <View className='flex-1' onLayout={position.handleContainerLayout}>
      <VirtualList
        ref={listRef}
        testID='message-list'
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => ('message' in row ? row.message : row).key}
        getItemType={(row) => ('message' in row ? row.message : row).type}
        initialScrollIndex={initialIndex === -1 ? undefined : initialIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: shouldFollowEnd ? AUTOSCROLL_THRESHOLD : undefined
        }}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleMessage(
            viewableItems
              .flatMap(({ item }) => ('message' in item ? item.message : []))
              .findLast(({ outboxEntryId }) => outboxEntryId === null)
          )
        }
        onLoad={() => setHasInitialLayout(true)}
        onScroll={position.handleScroll}
        onContentSizeChange={position.handleContentSizeChange}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps='handled'
      />
      {!position.isNearEnd && scrollButton}
    </View>
  )
}
