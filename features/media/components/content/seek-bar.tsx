import Slider from '@react-native-community/slider'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { clamp } from 'react-native-reanimated'

import { useThemeColors } from '@/context/theme-context'
import { useIsRtl } from '@/hooks/use-is-rtl'

import { WaveformBars } from './waveform-bars'

const THUMB_SIZE_DP = 12
/** 40% opacity, as the suffix of a hex colour. */
const TRACK_ALPHA_HEX = '66'
/** Less than the distance that starts a swipe to reply, so that a drag on the bar only seeks. */
const DRAG_THRESHOLD_DP = 4
const SCROLL_THRESHOLD_DP = 6

interface SeekBarProps {
  positionMs: number
  durationMs: number
  /** Is drawn in place of the track and the thumb. */
  waveform?: number[] | null
  /** Called during a drag, with the position under the finger. */
  onDrag: (positionMs: number) => void
  onSeek: (positionMs: number) => void
}

/** The slider draws the plain bar and serves screen readers. It takes no touches, because iOS drags only its thumb. */
export function SeekBar({ positionMs, durationMs, waveform, onDrag, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation('media')
  const colors = useThemeColors()
  const isRtl = useIsRtl()
  const [widthDp, setWidthDp] = useState(1)
  const isEnabled = durationMs > 0
  const hasWaveform = !!waveform?.length
  const playedColor = hasWaveform ? 'transparent' : colors.actionText

  function getPositionMs({ x }: { x: number }): number {
    const fraction = clamp(x / widthDp, 0, 1)
    return (isRtl ? 1 - fraction : fraction) * durationMs
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(isEnabled)
    .activeOffsetX([-DRAG_THRESHOLD_DP, DRAG_THRESHOLD_DP])
    .failOffsetY([-SCROLL_THRESHOLD_DP, SCROLL_THRESHOLD_DP])
    .onUpdate((event) => onDrag(getPositionMs(event)))
    .onEnd((event) => onSeek(getPositionMs(event)))
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(isEnabled)
    .onStart((event) => onSeek(getPositionMs(event)))

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      {/* The negative margin keeps a full touch target without changing the bubble's height. */}
      <View
        testID='seek-bar'
        className='-my-2 h-11 flex-1 justify-center'
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidthDp(nativeEvent.layout.width)}
      >
        {hasWaveform && <WaveformBars waveform={waveform} playedFraction={positionMs / Math.max(1, durationMs)} />}
        <View className='pointer-events-none'>
          <Slider
            accessibilityLabel={t('audio.seek')}
            disabled={!isEnabled}
            maximumValue={Math.max(1, durationMs)}
            value={positionMs}
            thumbSize={THUMB_SIZE_DP}
            thumbTintColor={playedColor}
            minimumTrackTintColor={playedColor}
            maximumTrackTintColor={hasWaveform ? 'transparent' : colors.controlBorder + TRACK_ALPHA_HEX}
            onSlidingComplete={onSeek}
          />
        </View>
      </View>
    </GestureDetector>
  )
}
