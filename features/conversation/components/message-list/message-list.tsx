import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, type RefObject, useEffect, useState } from 'react'
import { View } from 'react-native'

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
  /** The message to centre and highlight. */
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
  targetMessageId,
  selectedMessageKey,
  scrollButton
}: MessageListProps): ReactElement {
  const { messages, hasOlder, hasNewer } = timeline
  const rows = createMessageRows(messages, hasOlder)
  const { isNearEnd, handleScroll, handleLayout } = useListPosition(listRef)
  const [isLoaded, setIsLoaded] = useState(false)
  const [initialIndex] = useState(() =>
    messages.findIndex(({ id }) => id === (targetMessageId ?? firstUnreadMessageId))
  )

  const targetIndex = messages.findIndex(({ id }) => id === targetMessageId)
  useEffect(() => {
    if (isLoaded && targetIndex !== -1)
      void listRef.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.5, animated: false })
  }, [isLoaded, listRef, targetIndex])

  function renderRow({ item, index }: ListRenderItemInfo<MessageRowData>): ReactElement {
    return (
      <MessageRow
        {...item}
        {...rowProps}
        unreadCount={item.message.id === firstUnreadMessageId ? unreadCount : 0}
        isLast={index === rows.length - 1}
        isSelected={item.message.key === selectedMessageKey}
        isHighlighted={item.message.id === targetMessageId}
      />
    )
  }

  // An appended page of newer history must not scroll the list as a live message does.
  const shouldFollowEnd = !hasNewer && targetMessageId === undefined

  return (
    <View className='flex-1' onLayout={handleLayout}>
      <FlashList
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
        onStartReached={hasOlder ? timeline.loadOlder : undefined}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReached={hasNewer ? timeline.loadNewer : undefined}
        onEndReachedThreshold={PAGING_THRESHOLD}
        onLoad={() => setIsLoaded(true)}
        onScroll={handleScroll}
        keyboardDismissMode='on-drag'
        keyboardShouldPersistTaps='handled'
      />
      {(hasNewer || !isNearEnd) && scrollButton}
    </View>
  )
}
