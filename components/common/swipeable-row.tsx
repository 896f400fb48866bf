import { useRecyclingState } from '@shopify/flash-list'
import { useRef, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import Swipeable, { SwipeDirection, type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { mergeClassNames } from '@/lib/class-names'
import { playHaptic } from '@/lib/haptics'

import { Icon, type IconName } from '../ui/icon'
import { Text } from '../ui/text'

export interface SwipeAction {
  icon: IconName
  label: string
  /** The background of the panel that the swipe reveals. */
  className: string
  onSwipe: () => void
}

/** The icon and label are left out until the first drag, which keeps scrolling cheap. */
function SwipePanel({ action, isRevealed }: { action: SwipeAction; isRevealed: boolean }): ReactElement {
  return (
    <View aria-hidden className={mergeClassNames('w-32 items-center justify-center gap-1', action.className)}>
      {isRevealed && (
        <>
          <Icon name={action.icon} color='onFill' />
          <Text variant='label' color='onFill'>
            {action.label}
          </Text>
        </>
      )}
    </View>
  )
}

interface SwipeableRowProps {
  /** Resets the row when the list recycles it for another item. */
  itemId: string
  isEnabled?: boolean
  swipeRightAction?: SwipeAction
  swipeLeftAction?: SwipeAction
  children: ReactNode
}

/** A list row that runs an action when swiped, and then closes. */
export function SwipeableRow({
  itemId,
  isEnabled = true,
  swipeRightAction,
  swipeLeftAction,
  children
}: SwipeableRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId])

  function handleSwipe(direction: SwipeDirection): void {
    swipeableRef.current?.close()
    playHaptic('impact')
    const action = direction === SwipeDirection.RIGHT ? swipeRightAction : swipeLeftAction
    action?.onSwipe()
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={handleSwipe}
      renderLeftActions={swipeRightAction && (() => <SwipePanel action={swipeRightAction} isRevealed={isRevealed} />)}
      renderRightActions={swipeLeftAction && (() => <SwipePanel action={swipeLeftAction} isRevealed={isRevealed} />)}
    >
      {children}
    </Swipeable>
  )
}
