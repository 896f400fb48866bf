import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import {
  createContext,
  type ReactElement,
  type RefAttributes,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState
} from 'react'
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native'

/** FlashList's default on phones. */
const DRAW_DISTANCE_DP = 250
/** The length of a screen transition, which mounting more rows would make stutter. */
const OFFSCREEN_ROW_DELAY_MS = 400

interface VirtualListProps<Item> extends FlashListProps<Item>, RefAttributes<FlashListRef<Item>> {
  /** Changes when `data` is replaced as a whole, for example by another filter. */
  contentKey?: string
}

const ItemCountContext = createContext({ current: 0 })

/** FlashList throws if a cell's layout event arrives after `data` has shrunk below its index: Shopify/flash-list#2291. */
function Cell({
  ref,
  index,
  style,
  onLayout,
  children
}: ViewProps & RefAttributes<View> & { index: number }): ReactElement {
  const itemCountRef = useContext(ItemCountContext)

  function handleLayout(event: LayoutChangeEvent): void {
    if (index < itemCountRef.current) onLayout?.(event)
  }

  return (
    <View ref={ref} style={style} onLayout={handleLayout} cssInterop={false}>
      {children}
    </View>
  )
}

/** A `FlashList` that paints its visible rows before it mounts the rows outside the viewport. */
export function VirtualList<Item>({ contentKey = '', ...props }: VirtualListProps<Item>): ReactElement {
  const [paintedContentKey, setPaintedContentKey] = useState<string | null>(null)
  const itemCount = props.data?.length ?? 0
  const itemCountRef = useRef(itemCount)

  useLayoutEffect(() => {
    itemCountRef.current = itemCount
  }, [itemCount])

  useEffect(() => {
    const timer = setTimeout(() => setPaintedContentKey(contentKey), OFFSCREEN_ROW_DELAY_MS)
    return () => clearTimeout(timer)
  }, [contentKey])

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        drawDistance={paintedContentKey === contentKey ? DRAW_DISTANCE_DP : 0}
        CellRendererComponent={Cell}
        {...props}
      />
    </ItemCountContext>
  )
}
