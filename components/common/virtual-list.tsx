import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, type RefAttributes, useDeferredValue } from 'react'

/** FlashList's default on phones. */
const DRAW_DISTANCE_DP = 250

/** A `FlashList` that paints its visible rows before it mounts the rows outside the viewport. */
export function VirtualList<Item>(props: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>): ReactElement {
  const drawDistance = useDeferredValue(DRAW_DISTANCE_DP, 0)
  return <FlashList drawDistance={drawDistance} {...props} />
}
