import Slider from '@react-native-community/slider'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { useThemeColors } from '@/context/theme-context'

const THUMB_SIZE_DP = 12
/** 40% opacity, as the suffix of a hex colour. */
const TRACK_ALPHA_HEX = '66'
/** The native slider overflows this height without changing the bubble's, to keep a full touch target. */
const SLIDER_STYLE = { height: 44, marginVertical: -8 }

interface SeekBarProps {
  positionMs: number
  durationMs: number
  onSeek: (positionMs: number) => void
}

export function SeekBar({ positionMs, durationMs, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation('media')
  const colors = useThemeColors()
  // Progress updates would move the thumb from under the finger, so the value is frozen during a drag.
  const [dragStartMs, setDragStartMs] = useState<number | null>(null)
  // Claims the drag, which would otherwise swipe the bubble to reply.
  const dragGesture = Gesture.Native().shouldActivateOnStart(true).disallowInterruption(true)

  return (
    <GestureDetector gesture={dragGesture}>
      <View className='flex-1' collapsable={false}>
        <Slider
          accessibilityLabel={t('audio.seek')}
          style={SLIDER_STYLE}
          disabled={durationMs === 0}
          maximumValue={Math.max(1, durationMs)}
          value={dragStartMs ?? positionMs}
          tapToSeek
          thumbSize={THUMB_SIZE_DP}
          thumbTintColor={colors.actionText}
          minimumTrackTintColor={colors.actionText}
          maximumTrackTintColor={colors.controlBorder + TRACK_ALPHA_HEX}
          onSlidingStart={() => setDragStartMs(positionMs)}
          onSlidingComplete={(targetMs) => {
            onSeek(targetMs)
            setDragStartMs(null)
          }}
        />
      </View>
    </GestureDetector>
  )
}
