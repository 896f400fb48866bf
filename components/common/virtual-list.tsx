import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { createContext, type ReactElement, type RefAttributes, useContext, useLayoutEffect, useRef } from 'react'
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native'

type VirtualListProps<Item> = FlashListProps<Item> & RefAttributes<FlashListRef<Item>>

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

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const itemCount = props.data?.length ?? 0
  const itemCountRef = useRef(itemCount)

  useLayoutEffect(() => {
    itemCountRef.current = itemCount
  }, [itemCount])

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList CellRendererComponent={Cell} {...props} />
    </ItemCountContext>
  )
}
