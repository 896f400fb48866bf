import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react'
import { View } from 'react-native'

import { useIsRtl } from '@/hooks/use-is-rtl'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Icon, type IconName } from '../ui/icon'
import { Text } from '../ui/text'
import { SwipeArea, type SwipeDirection } from './swipe-area'

const PANEL_WIDTH_DP = 128

export interface SwipeAction {
  icon: IconName
  label: string
  /** The background of the panel that the swipe reveals. */
  className: string
  onSwipe: () => void
}

function SwipePanel({ action, screenEdge }: { action: SwipeAction; screenEdge: SwipeDirection }): ReactElement {
  const startEdge = useIsRtl() ? 'right' : 'left'

  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'absolute inset-y-0 items-center justify-center gap-1',
        screenEdge === startEdge ? 'start-0' : 'end-0',
        action.className
      )}
      style={{ width: PANEL_WIDTH_DP }}
    >
      <Icon name={action.icon} color='onFill' />
      <Text variant='label' color='onFill'>
        {action.label}
      </Text>
    </View>
  )
}

/** Mounted during a swipe. Sets `isRecycledRef` while `itemId` differs from the one that the swipe started on. */
function RecycleDetector({ itemId, isRecycledRef }: { itemId: string; isRecycledRef: RefObject<boolean> }): null {
  const [swipedItemId] = useState(itemId)

  useLayoutEffect(() => {
    isRecycledRef.current = itemId !== swipedItemId
    return () => {
      isRecycledRef.current = false
    }
  }, [itemId, swipedItemId, isRecycledRef])

  return null
}

interface SwipeableRowProps {
  /** A swipe runs no action if the list recycles the row for another item before the release. */
  itemId: string
  isEnabled?: boolean
  swipeLeftAction: SwipeAction
  swipeRightAction?: SwipeAction
  /** Must be opaque, because it covers the panels. */
  children: ReactNode
}

/** A list row that runs an action when swiped, and then closes. */
export function SwipeableRow({
  itemId,
  isEnabled = true,
  swipeLeftAction,
  swipeRightAction,
  children
}: SwipeableRowProps): ReactElement {
  const isRecycledRef = useRef(false)

  function runAction(direction: SwipeDirection): void {
    const action = direction === 'left' ? swipeLeftAction : swipeRightAction
    if (!isRecycledRef.current) action?.onSwipe()
  }

  return (
    <SwipeArea
      direction={swipeRightAction ? 'both' : 'left'}
      isEnabled={isEnabled}
      triggerDistanceDp={PANEL_WIDTH_DP / 2}
      maxDistanceDp={PANEL_WIDTH_DP}
      onSwipe={runAction}
      renderBackground={() => (
        <>
          {swipeRightAction && <SwipePanel action={swipeRightAction} screenEdge='left' />}
          <SwipePanel action={swipeLeftAction} screenEdge='right' />
          <RecycleDetector itemId={itemId} isRecycledRef={isRecycledRef} />
        </>
      )}
    >
      {children}
    </SwipeArea>
  )
}
