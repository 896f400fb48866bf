import { useScrollToTop } from '@react-navigation/native'
import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type RefObject } from 'react'

const TOP_THRESHOLD_DP = 32

interface ListScrollProps<Item> extends Pick<FlashListProps<Item>, 'onScroll' | 'maintainVisibleContentPosition'> {
  ref: RefObject<FlashListRef<Item> | null>
}

/**
 * At the top of the list, new items come into view. Further down, the visible rows stay still under the user's finger.
 * Another `listName` starts at the top.
 */
export function useListScroll<Item>(listName: string, items: Item[]): ListScrollProps<Item> {
  const listRef = useRef<FlashListRef<Item>>(null)
  const isAtTopRef = useRef(true)
  useScrollToTop(listRef)

  useEffect(() => {
    isAtTopRef.current = true
  }, [listName])

  useEffect(() => {
    if (isAtTopRef.current) listRef.current?.scrollToTop({ animated: false })
  }, [items])

  return {
    ref: listRef,
    maintainVisibleContentPosition: { autoscrollToTopThreshold: TOP_THRESHOLD_DP },
    onScroll({ nativeEvent }) {
      isAtTopRef.current = nativeEvent.contentOffset.y < TOP_THRESHOLD_DP
    }
  }
}
