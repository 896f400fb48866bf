import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useIsRtl } from '@/hooks/use-is-rtl'
import { mergeClassNames } from '@/lib/class-names'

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

interface SwipeableRowProps {
  isEnabled?: boolean
  swipeLeftAction: SwipeAction
  swipeRightAction?: SwipeAction
  /** Must be opaque, because it covers the panels. */
  children: ReactNode
}

/** A list row that runs an action when swiped, and then closes. */
export function SwipeableRow({
  isEnabled = true,
  swipeLeftAction,
  swipeRightAction,
  children
}: SwipeableRowProps): ReactElement {
  return (
    <SwipeArea
      direction={swipeRightAction ? 'both' : 'left'}
      isEnabled={isEnabled}
      triggerDistanceDp={PANEL_WIDTH_DP / 2}
      maxDistanceDp={PANEL_WIDTH_DP}
      onSwipe={(direction) => (direction === 'left' ? swipeLeftAction : swipeRightAction)?.onSwipe()}
      renderBackground={() => (
        <>
          {swipeRightAction && <SwipePanel action={swipeRightAction} screenEdge='left' />}
          <SwipePanel action={swipeLeftAction} screenEdge='right' />
        </>
      )}
    >
      {children}
    </SwipeArea>
  )
}
