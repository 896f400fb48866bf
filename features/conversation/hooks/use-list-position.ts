import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useRef, useState } from 'react'
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

const NEAR_END_DISTANCE_DP = 240

interface ListPosition {
  isNearEnd: boolean
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void
  /** For the list's container. Keeps the last item visible when the keyboard or the composer reduces its height. */
  handleLayout: (event: LayoutChangeEvent) => void
}

export function useListPosition<Item>(listRef: RefObject<FlashListRef<Item> | null>): ListPosition {
  const [isNearEnd, setIsNearEnd] = useState(true)
  const viewportHeightRef = useRef(0)

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent
    setIsNearEnd(contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END_DISTANCE_DP)
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const previousHeightDp = viewportHeightRef.current
    viewportHeightRef.current = nativeEvent.layout.height
    const list = listRef.current
    if (list === null || nativeEvent.layout.height >= previousHeightDp) return

    const distanceDp = list.getChildContainerDimensions().height - list.getAbsoluteLastScrollOffset() - previousHeightDp
    if (distanceDp < NEAR_END_DISTANCE_DP) list.scrollToEnd({ animated: false })
  }

  return { isNearEnd, handleScroll, handleLayout }
}
