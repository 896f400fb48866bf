import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'

import { SwipeArea } from '@/components/common/swipe-area'
import { IconCircle } from '@/components/ui/icon-circle'
import { useIsRtl } from '@/hooks/use-is-rtl'

const REPLY_DISTANCE_DP = 56
const MAX_DISTANCE_DP = 72

interface SwipeToReplyProps {
  isEnabled: boolean
  onReply: () => void
  children: ReactNode
}

function ReplyIcon({ offsetDp }: { offsetDp: SharedValue<number> }): ReactElement {
  const style = useAnimatedStyle(() => ({ opacity: Math.min(Math.abs(offsetDp.get()) / REPLY_DISTANCE_DP, 1) }))
  return (
    <View className='absolute inset-y-0 start-1 justify-center'>
      <Animated.View style={style}>
        <IconCircle icon='arrow-undo' size={32} iconSize={18} />
      </Animated.View>
    </View>
  )
}

/** Calls `onReply` when `children` are dragged towards the end edge and released. */
export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps): ReactElement {
  const isRtl = useIsRtl()

  return (
    <SwipeArea
      direction={isRtl ? 'left' : 'right'}
      isEnabled={isEnabled}
      triggerDistanceDp={REPLY_DISTANCE_DP}
      maxDistanceDp={MAX_DISTANCE_DP}
      onSwipe={() => onReply()}
      renderBackground={(offsetDp) => <ReplyIcon offsetDp={offsetDp} />}
    >
      {children}
    </SwipeArea>
  )
}
