import type { LegendListProps, LegendListRef } from '@legendapp/list/react-native'
import { useScrollToTop } from '@react-navigation/native'
import { useRef, useState, type RefObject } from 'react'

const TOP_THRESHOLD_DP = 32

interface ListScrollProps extends Pick<LegendListProps, 'onScroll' | 'maintainVisibleContentPosition'> {
  ref: RefObject<LegendListRef | null>
}

/** At the top of the list, new items come into view. Further down, the visible rows stay still under the user's finger. */
export function useListScroll(): ListScrollProps {
  const listRef = useRef<LegendListRef>(null)
  const [isAtTop, setIsAtTop] = useState(true)
  useScrollToTop(listRef)

  return {
    ref: listRef,
    maintainVisibleContentPosition: { data: !isAtTop },
    onScroll: ({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < TOP_THRESHOLD_DP)
  }
}
