import type { LegendListRef, LegendListRenderItemProps } from '@legendapp/list/react-native'
import { type ReactElement, type RefObject, useEffectEvent, useLayoutEffect, useReducer, useState } from 'react'
import { Keyboard } from 'react-native'

import { RecyclerList } from '@/components/common/recycler-list'
import type { TimelineItem } from '@/features/outbox/utils/timeline'

import type { ListViewport } from '../../hooks/use-list-viewport'

const CONTENT_STYLE = { paddingBottom: 10 }
/** The list holds a visible row still when its data changes. A gap moves as it is filled, so it cannot be that row. */
const ANCHOR_CONFIG = { data: true, shouldRestorePosition: (item: TimelineItem) => item.type !== 'gap' }
/**
 * How far beyond the viewport rows are mounted. Every row that is mounted before the list is shown delays the first
 * bubble, and the list applies its own lower initial distance only to a list that opens at the top of a row.
 */
const DRAW_DISTANCES_DP = { hidden: 64, shown: 250 }

export interface ScrollTarget {
  key: string
  /** 0 is the top of the viewport, and 0.5 its centre. */
  viewPosition: number
}

interface MessageListProps {
  listRef: RefObject<LegendListRef | null>
  viewport: ListViewport
  items: TimelineItem[]
  renderItem: (props: LegendListRenderItemProps<TimelineItem>) => ReactElement
  /** Follows the last row. */
  footer: ReactElement | null
  /** The row at which the list opens; undefined for its end. */
  initialTarget: ScrollTarget | undefined
  /** A row that the list scrolls to, and keeps there while rows are added around it. */
  target: ScrollTarget | undefined
  /** Whether a list at its end stays there when rows are added or the keyboard shrinks it. */
  shouldFollowEnd: boolean
  onUserScroll: () => void
}

/** Does nothing if `index` is -1. */
function scrollToRow(list: LegendListRef | null, index: number, viewPosition: number | undefined): void {
  if (index !== -1) void list?.scrollToIndex({ index, viewPosition, viewPositionFallback: 'start', animated: false })
}

/** Positions the rows of a chat. */
export function MessageList({
  listRef,
  viewport,
  items,
  renderItem,
  footer,
  initialTarget,
  target,
  shouldFollowEnd,
  onUserScroll
}: MessageListProps): ReactElement {
  const { isReady } = viewport
  const findIndex = (row: ScrollTarget | undefined): number =>
    row ? items.findIndex(({ key }) => key === row.key) : -1

  // The list reads its initial index once. If a page shifts that row while the list is still hidden, it starts again.
  const [initialIndex, setInitialIndex] = useState(() => findIndex(initialTarget))
  if (!isReady && initialIndex !== findIndex(initialTarget)) setInitialIndex(findIndex(initialTarget))

  // The initial scroll to an index ignores a change of the list's height, as when the composer grows meanwhile.
  const repeatInitialScroll = useEffectEvent(() => {
    // A scroll in progress would keep a list at its end from following a new message.
    if (!listRef.current?.getState().isAtEnd) scrollToRow(listRef.current, initialIndex, initialTarget?.viewPosition)
  })
  useLayoutEffect(() => {
    if (isReady) repeatInitialScroll()
  }, [isReady])

  // A scroll to unmeasured rows uses estimated heights, so it is repeated as they are measured.
  const [measurementCount, countMeasurement] = useReducer((count: number) => count + 1, 0)
  const targetIndex = findIndex(target)
  const viewPosition = target?.viewPosition
  useLayoutEffect(() => {
    if (isReady) scrollToRow(listRef.current, targetIndex, viewPosition)
  }, [listRef, isReady, targetIndex, viewPosition, items.length, measurementCount])

  return (
    <RecyclerList
      key={initialIndex}
      ref={listRef}
      testID='message-list'
      data={items}
      renderItem={renderItem}
      ListFooterComponent={footer}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      drawDistance={isReady ? DRAW_DISTANCES_DP.shown : DRAW_DISTANCES_DP.hidden}
      alignItemsAtEnd
      contentContainerStyle={CONTENT_STYLE}
      initialScrollAtEnd={initialIndex === -1}
      // A row that is taller than the viewport shows its start.
      initialScrollIndex={{
        index: initialIndex,
        viewPosition: initialTarget?.viewPosition,
        viewPositionFallback: 'start'
      }}
      maintainVisibleContentPosition={ANCHOR_CONFIG}
      // This also selects the row that is held still: the last visible one if true, and otherwise the first.
      maintainScrollAtEnd={shouldFollowEnd && target === undefined}
      onItemSizeChanged={target && (() => countMeasurement())}
      onUserScroll={onUserScroll}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps='handled'
      {...viewport.listProps}
    />
  )
}
