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

import { IconCircle } from '@/components/ui/icon-circle'
import { SHEET_SPRING } from '@/constants/motion'
import { useIsRtl } from '@/hooks/use-is-rtl'
import { playHaptic } from '@/lib/haptics'

const ACTIVATION_DISTANCE_DP = 14
const REPLY_DISTANCE_DP = 56
const MAX_DISTANCE_DP = 72

interface SwipeToReplyProps {
  isEnabled: boolean
  onReply: () => void
  children: ReactNode
}

function ReplyIcon({ distanceDp }: { distanceDp: SharedValue<number> }): ReactElement {
  const style = useAnimatedStyle(() => ({ opacity: clamp(distanceDp.get() / REPLY_DISTANCE_DP, 0, 1) }))
  return (
    <Animated.View style={[{ position: 'absolute', start: 4 }, style]}>
      <IconCircle icon='arrow-undo' size={32} iconSize={18} />
    </Animated.View>
  )
}

/** Calls `onReply` when `children` are dragged towards the end edge and released. */
export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps): ReactElement {
  const directionSign = useIsRtl() ? -1 : 1
  const distanceDp = useSharedValue(0)
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distanceDp.get() * directionSign }] }))
  // Most rows are never swiped, so the icon is mounted by the first swipe.
  const [hasIcon, setHasIcon] = useState(false)

  function completeSwipe(): void {
    playHaptic('selection')
    onReply()
  }

  const panGesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(ACTIVATION_DISTANCE_DP * directionSign)
    .failOffsetY([-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP])
    .onStart(() => scheduleOnRN(setHasIcon, true))
    .onUpdate(({ translationX }) => distanceDp.set(clamp(translationX * directionSign, 0, MAX_DISTANCE_DP)))
    .onEnd((_event, isCompleted) => {
      if (isCompleted && distanceDp.get() >= REPLY_DISTANCE_DP) scheduleOnRN(completeSwipe)
      distanceDp.set(withSpring(0, SHEET_SPRING))
    })

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} className='justify-center'>
        {hasIcon && <ReplyIcon distanceDp={distanceDp} />}
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}
