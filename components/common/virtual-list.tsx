import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, type RefAttributes, useEffect, useState } from 'react'
import { View, type ViewProps } from 'react-native'

/** FlashList's default on phones. */
const DRAW_DISTANCE_DP = 250
/** The length of a screen transition, which mounting more rows would make stutter. */
const OFFSCREEN_ROW_DELAY_MS = 400

interface VirtualListProps<Item> extends FlashListProps<Item>, RefAttributes<FlashListRef<Item>> {
  /** Changes when `data` is replaced as a whole, for example by another filter. */
  contentKey?: string
  /** Whether a row's height changes only when the list renders. Set it on a list that typing narrows. */
  hasStaticRows?: boolean
}

/** Omits `onLayout`: FlashList throws if that event arrives after `data` has shrunk below the cell's index. */
function StaticCell({ ref, style, children }: ViewProps & RefAttributes<View>): ReactElement {
  return (
    <View ref={ref} style={style} collapsable={false} cssInterop={false}>
      {children}
    </View>
  )
}

/** A `FlashList` that paints its visible rows before it mounts the rows outside the viewport. */
export function VirtualList<Item>({
  contentKey = '',
  hasStaticRows = false,
  ...props
}: VirtualListProps<Item>): ReactElement {
  const [paintedContentKey, setPaintedContentKey] = useState<string | null>(null)

  useEffect(() => {
    const timer = setTimeout(() => setPaintedContentKey(contentKey), OFFSCREEN_ROW_DELAY_MS)
    return () => clearTimeout(timer)
  }, [contentKey])

  return (
    <FlashList
      drawDistance={paintedContentKey === contentKey ? DRAW_DISTANCE_DP : 0}
      CellRendererComponent={hasStaticRows ? StaticCell : undefined}
      {...props}
    />
  )
}
