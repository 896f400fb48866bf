import type { LegendListProps, LegendListRef } from '@legendapp/list/react-native'
import { type RefObject, useEffect, useState } from 'react'
import { useDebounce } from 'use-debounce'

import type { TimelineItem } from '@/features/outbox/utils/timeline'

const MIN_VIEW_TIME_MS = 200
const VISIBLE_CONFIG = { id: 'visible', viewAreaCoveragePercentThreshold: 0 }
/** Excludes a row that shows only its edge, passes in a fast scroll, or has an estimated position. */
const VIEWED_CONFIG = { id: 'viewed', viewAreaCoveragePercentThreshold: 10, minimumViewTime: MIN_VIEW_TIME_MS }

export interface ListViewport {
  /** False while the list is hidden to take its initial position. */
  isReady: boolean
  isAtEnd: boolean
  /** The items that touch the viewport, oldest first. The list reports them one render after its data changes. */
  visibleItems: TimelineItem[]
  /** The visible items that the user has had time to see. */
  viewedItems: TimelineItem[]
  listProps: Pick<LegendListProps<TimelineItem>, 'onReady' | 'viewabilityConfigCallbackPairs'>
}

/** Reports what the message list shows. */
export function useListViewport(listRef: RefObject<LegendListRef | null>): ListViewport {
  const [isReady, setIsReady] = useState(false)
  const [isAtEnd, setIsAtEnd] = useState(true)
  const [visibleItems, setVisibleItems] = useState<TimelineItem[]>([])
  const [viewedItems, setViewedItems] = useState<TimelineItem[]>([])
  // `minimumViewTime` also elapses while the list is hidden, when its rows have only estimated positions.
  const [hasBeenShown] = useDebounce(isReady, MIN_VIEW_TIME_MS)

  useEffect(() => {
    if (!isReady || listRef.current === null) return
    const listState = listRef.current.getState()
    setIsAtEnd(listState.isWithinMaintainScrollAtEndThreshold)
    return listState.listen('isWithinMaintainScrollAtEndThreshold', setIsAtEnd)
  }, [listRef, isReady])

  return {
    isReady,
    isAtEnd,
    visibleItems,
    viewedItems: hasBeenShown ? viewedItems : [],
    listProps: {
      onReady: () => setIsReady(true),
      viewabilityConfigCallbackPairs: [
        {
          viewabilityConfig: VISIBLE_CONFIG,
          onViewableItemsChanged: ({ viewableItems }) => setVisibleItems(viewableItems.map(({ item }) => item))
        },
        {
          viewabilityConfig: VIEWED_CONFIG,
          onViewableItemsChanged: ({ viewableItems }) => setViewedItems(viewableItems.map(({ item }) => item))
        }
      ]
    }
  }
}
