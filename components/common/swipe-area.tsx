import { type ReactElement, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { SHEET_SPRING } from '@/constants/motion'
import { playHaptic } from '@/lib/ui/haptics'

const ACTIVATION_DISTANCE_DP = 14
/** A release counts as if the finger had moved on for this long, so a short flick is a swipe too. */
const PROJECTION_SECONDS = 0.05

export type SwipeDirection = 'left' | 'right'

const ACTIVATION_OFFSETS_DP: Record<SwipeDirection | 'both', number | [number, number]> = {
  left: -ACTIVATION_DISTANCE_DP,
  right: ACTIVATION_DISTANCE_DP,
  both: [-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP]
}

interface SwipeAreaProps {
  /** On the screen; it is not mirrored in right-to-left layouts. */
  direction: SwipeDirection | 'both'
  isEnabled: boolean
  triggerDistanceDp: number
  maxDistanceDp: number
  onSwipe: (direction: SwipeDirection) => void
  /** Renders what the swipe reveals. It is mounted only during a swipe, which keeps list rows cheap. */
  renderBackground: (offsetDp: SharedValue<number>) => ReactNode
  children: ReactNode
}

/** Calls `onSwipe` when `children` are dragged sideways and released. They always spring back. */
export function SwipeArea({
  direction,
  isEnabled,
  triggerDistanceDp,
  maxDistanceDp,
  onSwipe,
  renderBackground,
  children
}: SwipeAreaProps): ReactElement {
  const [isSwiping, setIsSwiping] = useState(false)
  const offsetDp = useSharedValue(0)
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetDp.get() }] }))
  const minOffsetDp = direction === 'right' ? 0 : -maxDistanceDp
  const maxOffsetDp = direction === 'left' ? 0 : maxDistanceDp

  function completeSwipe(swipeDirection: SwipeDirection): void {
    playHaptic('impact')
    onSwipe(swipeDirection)
  }

  const panGesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(ACTIVATION_OFFSETS_DP[direction])
    .failOffsetY(ACTIVATION_OFFSETS_DP.both)
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offsetDp.set(clamp(translationX, minOffsetDp, maxOffsetDp)))
    .onEnd(({ velocityX }, isCompleted) => {
      const offsetSign = Math.sign(offsetDp.get())
      const distanceDp = Math.abs(offsetDp.get())
      // At most doubling the distance keeps a quick move back past the start from running the opposite action.
      const projectionDp = Math.min(velocityX * offsetSign * PROJECTION_SECONDS, distanceDp)
      if (isCompleted && distanceDp + projectionDp >= triggerDistanceDp) {
        scheduleOnRN(completeSwipe, offsetSign > 0 ? 'right' : 'left')
      }
      offsetDp.set(
        withSpring(0, SHEET_SPRING, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false)
        })
      )
    })

  return (
    <GestureDetector gesture={panGesture} touchAction='pan-y'>
      <View collapsable={false}>
        {isSwiping && renderBackground(offsetDp)}
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}
