import { type ReactElement, useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming
} from 'react-native-reanimated'

import { Text } from '@/components/ui/text'

const DOT_DELAYS_MS = [0, 150, 300]
const PULSE_DURATION_MS = 450
const MIN_OPACITY = 0.3
const INFINITE_REPEAT_COUNT = -1

function PulsingDot({ delayMs }: { delayMs: number }): ReactElement {
  const opacity = useSharedValue(1)
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    const pulse = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS })
    opacity.set(withDelay(delayMs, withRepeat(pulse, INFINITE_REPEAT_COUNT, true)))
    return () => cancelAnimation(opacity)
  }, [delayMs, opacity])

  return (
    <Animated.View style={style}>
      <View className='h-1.5 w-1.5 rounded-full bg-ai-text' />
    </Animated.View>
  )
}

/** Three typing dots and what the model is doing. */
export function AiProgress({ label }: { label: string }): ReactElement {
  return (
    <View accessible role='progressbar' aria-label={label} className='flex-row items-center gap-1'>
      {DOT_DELAYS_MS.map((delayMs) => (
        <PulsingDot key={delayMs} delayMs={delayMs} />
      ))}
      <Text variant='footnote' color='aiText' className='shrink ps-1'>
        {label}
      </Text>
    </View>
  )
}
