import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, type RefAttributes, useEffect, useState } from 'react'

/** FlashList's default on phones. */
const DRAW_DISTANCE_DP = 250
/** The length of a screen transition, which mounting more rows would make stutter. */
const OFFSCREEN_ROW_DELAY_MS = 400

interface VirtualListProps<Item> extends FlashListProps<Item>, RefAttributes<FlashListRef<Item>> {
  /** Changes when `data` is replaced as a whole, for example by another filter. */
  contentKey?: string
}

/** A `FlashList` that paints its visible rows before it mounts the rows outside the viewport. */
export function VirtualList<Item>({ contentKey = '', ...props }: VirtualListProps<Item>): ReactElement {
  const [paintedContentKey, setPaintedContentKey] = useState<string | null>(null)

  useEffect(() => {
    const timer = setTimeout(() => setPaintedContentKey(contentKey), OFFSCREEN_ROW_DELAY_MS)
    return () => clearTimeout(timer)
  }, [contentKey])

  return <FlashList drawDistance={paintedContentKey === contentKey ? DRAW_DISTANCE_DP : 0} {...props} />
}
