import type { LegendListProps, LegendListRef } from '@legendapp/list/react-native'
import { useScrollToTop } from '@react-navigation/native'
import { useLayoutEffect, useRef, useState, type RefObject } from 'react'

const TOP_THRESHOLD_DP = 32

interface ListScrollProps extends Pick<LegendListProps, 'onScroll' | 'maintainVisibleContentPosition'> {
  ref: RefObject<LegendListRef | null>
}

/**
 * At the top of the list, new items come into view. Further down, the visible rows stay still under the user's finger.
 * Another `listName` starts at the top.
 */
export function useListScroll(listName: string): ListScrollProps {
  const listRef = useRef<LegendListRef>(null)
  const [isAtTop, setIsAtTop] = useState(true)
  useScrollToTop(listRef)

  useLayoutEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [listName])

  return {
    ref: listRef,
    maintainVisibleContentPosition: { data: !isAtTop },
    onScroll: ({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < TOP_THRESHOLD_DP)
  }
}
