import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react'
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

const AT_END_DISTANCE_DP = 24
const NEAR_END_DISTANCE_DP = 240

interface ListPositionOptions {
  itemCount: number
  firstItemKey: string | undefined
  /** The item to centre; -1 for none. */
  targetIndex: number
  /** While more pages follow, the last item is not the end. */
  hasNewer: boolean
}

interface ListPosition {
  isNearEnd: boolean
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void
  handleContainerLayout: (event: LayoutChangeEvent) => void
  handleContentSizeChange: (widthDp: number, heightDp: number) => void
}

/**
 * Keeps a list that is at its end there when the keyboard shrinks it or its rows grow. FlashList does that reliably
 * only for appended items.
 */
export function useListPosition<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  { itemCount, firstItemKey, targetIndex, hasNewer }: ListPositionOptions
): ListPosition {
  const [isNearEnd, setIsNearEnd] = useState(true)
  const isAtEndRef = useRef(false)
  const offsetRef = useRef(0)
  const viewportHeightRef = useRef(0)
  const contentHeightRef = useRef(0)
  const itemCountRef = useRef(itemCount)

  useEffect(() => {
    // Before the first layout, the list's `initialScrollIndex` applies.
    if (targetIndex === -1 || viewportHeightRef.current === 0) return
    void listRef.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.5, animated: false })
  }, [listRef, targetIndex])

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent
    const distanceDp = contentSize.height - contentOffset.y - layoutMeasurement.height
    // A resize also increases `distanceDp`, so only an upward scroll leaves the end.
    if (distanceDp < AT_END_DISTANCE_DP) isAtEndRef.current = !hasNewer
    else if (contentOffset.y < offsetRef.current) isAtEndRef.current = false
    offsetRef.current = contentOffset.y
    setIsNearEnd(isAtEndRef.current || distanceDp < NEAR_END_DISTANCE_DP)
  }

  function followEnd(options: { animated: boolean }): void {
    if (hasNewer || targetIndex !== -1) return
    // Content that fits emits no scroll event.
    if (contentHeightRef.current > 0 && contentHeightRef.current - viewportHeightRef.current < AT_END_DISTANCE_DP) {
      isAtEndRef.current = true
    }
    if (isAtEndRef.current) listRef.current?.scrollToEnd(options)
  }

  // A fetched page drops the oldest stored items, and FlashList's offset correction then looks like an upward scroll.
  const restoreEndPosition = useEffectEvent(() => followEnd({ animated: false }))
  useLayoutEffect(() => restoreEndPosition(), [firstItemKey])

  function handleContainerLayout({ nativeEvent }: LayoutChangeEvent): void {
    followEnd({ animated: false })
    viewportHeightRef.current = nativeEvent.layout.height
  }

  function handleContentSizeChange(_widthDp: number, heightDp: number): void {
    // When existing rows are resized, FlashList corrects the offset, which would stop an animation before the end.
    followEnd({ animated: itemCount > itemCountRef.current })
    itemCountRef.current = itemCount
    contentHeightRef.current = heightDp

    // Content that grows below the viewport moves the end away without a scroll event.
    const list = listRef.current
    if (list === null || isAtEndRef.current) return
    setIsNearEnd(heightDp - list.getAbsoluteLastScrollOffset() - list.getWindowSize().height < NEAR_END_DISTANCE_DP)
  }

  return { isNearEnd, handleScroll, handleContainerLayout, handleContentSizeChange }
}
