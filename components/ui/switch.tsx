import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { MENU_DURATION_MS } from '@/constants/motion'
import { useIsRtl } from '@/hooks/use-is-rtl'
import { mergeClassNames } from '@/lib/ui/class-names'
import { playHaptic } from '@/lib/ui/haptics'

import { Pressable } from './pressable'

const THUMB_TRAVEL_DP = 20

interface SwitchProps {
  /** Read by screen readers. */
  label: string
  value: boolean
  onValueChange: (value: boolean) => void
}

export function Switch({ label, value, onValueChange }: SwitchProps): ReactElement {
  const checkedOffset = useIsRtl() ? -THUMB_TRAVEL_DP : THUMB_TRAVEL_DP
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? checkedOffset : 0, { duration: MENU_DURATION_MS }) }]
  }))

  function toggleValue(): void {
    playHaptic('selection')
    onValueChange(!value)
  }

  return (
    <Pressable
      accessibilityRole='switch'
      aria-label={label}
      aria-checked={value}
      onPress={toggleValue}
      className='min-h-11 justify-center'
    >
      <View
        className={mergeClassNames(
          'h-8 w-[52px] flex-row rounded-full p-0.5',
          value ? 'bg-action-fill' : 'bg-control-border'
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className='h-7 w-7 rounded-full bg-on-fill' />
        </Animated.View>
      </View>
    </Pressable>
  )
}
