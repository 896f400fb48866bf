import type { LegendListRef } from '@legendapp/list/react-native'
import { useLayoutEffect, useRef, useState, type ReactElement, type RefObject } from 'react'
import { createStore } from 'zustand'

import { useRetainedState } from '@/context/retained-state'

import { RecyclerList, type RecyclerListProps } from './recycler-list'

/** Scroll offsets are rounded to pixels. Without a margin, the row above could count as the first visible one. */
const ROUNDING_MARGIN_DP = 1

type TabListProps<Item> = RecyclerListProps<Item> & {
  /** Names the filter or search that `data` belongs to. The list scrolls to its top when this changes. */
  contentKey: string
  ref?: RefObject<LegendListRef | null>
  initialScrollIndex?: number
}

/** A tab's list. When the tabs enter or leave the list pane, it starts again at its first visible row. */
export function TabList<Item>({ contentKey, ref, initialScrollIndex, ...props }: TabListProps<Item>): ReactElement {
  const ownRef = useRef<LegendListRef>(null)
  const listRef = ref ?? ownRef
  // A store, so that scrolling does not render the list.
  const [indexStore] = useRetainedState(`index:${contentKey}`, () => createStore<number>(() => initialScrollIndex ?? 0))
  const [initialIndex] = useState(indexStore.getState)

  // Scrolling recycles the rows, where a new `key` would mount them again.
  const previousContentKey = useRef(contentKey)
  useLayoutEffect(() => {
    if (contentKey !== previousContentKey.current) void listRef.current?.scrollToOffset({ offset: 0, animated: false })
    previousContentKey.current = contentKey
  }, [contentKey, listRef])

  return (
    <RecyclerList<Item>
      {...props}
      ref={listRef}
      // Index 0 would scroll past the list's header.
      initialScrollIndex={initialIndex > 0 ? { index: initialIndex, viewOffset: -ROUNDING_MARGIN_DP } : undefined}
      onFirstVisibleItemChanged={({ index }) => indexStore.setState(index)}
    />
  )
}
