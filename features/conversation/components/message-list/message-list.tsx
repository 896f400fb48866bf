import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, type RefObject, useState } from 'react'
import { Keyboard, View } from 'react-native'

import { VirtualList } from '@/components/common/virtual-list'
import type { Timeline } from '@/features/outbox/hooks/use-timeline'

import { useListPosition } from '../../hooks/use-list-position'
import { createMessageRows, type MessageRowData } from '../../utils/message-rows'
import { MessageRow, type SharedRowProps } from './message-row'

/** Both are fractions of the list's height. */
const AUTOSCROLL_THRESHOLD = 0.2
const PAGING_THRESHOLD = 1

interface MessageListProps {
  listRef: RefObject<FlashListRef<MessageRowData> | null>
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
  timeline,
  rowProps,
  firstUnreadMessageId,
  unreadCount,
  shouldStartAtUnread,
  targetMessageId,
  selectedMessageKey,
  scrollButton
}: MessageListProps): ReactElement {
  const { messages, hasOlder, hasNewer } = timeline
  const rows = createMessageRows(messages, hasOlder)
  const targetIndex = messages.findIndex(({ id }) => id === targetMessageId)
  const unreadIndex = shouldStartAtUnread ? messages.findIndex(({ id }) => id === firstUnreadMessageId) : -1
  const position = useListPosition(listRef, {
    itemCount: rows.length,
    firstItemKey: messages[0]?.key,
    targetIndex,
    hasNewer
  })
  // Finding names and dates takes longer than rendering the bubbles, so it waits for their first frame.
  const [hasInitialLayout, setHasInitialLayout] = useState(false)
  const [initialIndex] = useState(targetMessageId === undefined ? unreadIndex : targetIndex)

  // FlashList loses its position if a page is added while it scrolls to an index.
  const isJumping = targetMessageId !== undefined
  // An appended page of newer history must not scroll the list as a live message does.
  const shouldFollowEnd = !hasNewer && !isJumping

  function renderRow({ item, index }: ListRenderItemInfo<MessageRowData>): ReactElement {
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
        keyExtractor={(row) => row.message.key}
        getItemType={(row) => row.message.type}
        initialScrollIndex={initialIndex === -1 ? undefined : initialIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: shouldFollowEnd ? AUTOSCROLL_THRESHOLD : undefined
        }}
        onStartReached={hasOlder && !isJumping ? timeline.loadOlder : undefined}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReached={hasNewer && !isJumping ? timeline.loadNewer : undefined}
        onEndReachedThreshold={PAGING_THRESHOLD}
        onLoad={() => setHasInitialLayout(true)}
        onScroll={position.handleScroll}
        onContentSizeChange={position.handleContentSizeChange}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps='handled'
      />
      {(hasNewer || !position.isNearEnd) && scrollButton}
    </View>
  )
}
