import Slider from '@react-native-community/slider'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { useThemeColors } from '@/context/theme-context'

import { WaveformBars } from './waveform-bars'

const THUMB_SIZE_DP = 12
/** 40% opacity, as the suffix of a hex colour. */
const TRACK_ALPHA_HEX = '66'
/** The native slider overflows this height without changing the bubble's, to keep a full touch target. */
const SLIDER_STYLE = { height: 44, marginVertical: -8 }

interface SeekBarProps {
  positionMs: number
  durationMs: number
  /** Is drawn in place of the track and the thumb. */
  waveform?: number[] | null
  /** Called during a drag, with the position under the finger. */
  onDrag: (positionMs: number) => void
  onSeek: (positionMs: number) => void
}

export function SeekBar({ positionMs, durationMs, waveform, onDrag, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation('media')
  const colors = useThemeColors()
  // Progress updates would move the thumb from under the finger, so the value is frozen during a drag.
  const [dragStartMs, setDragStartMs] = useState<number | null>(null)
  // Claims the drag, which would otherwise swipe the bubble to reply.
  const dragGesture = Gesture.Native().shouldActivateOnStart(true).disallowInterruption(true)
  const hasWaveform = !!waveform?.length
  const playedColor = hasWaveform ? 'transparent' : colors.actionText

  return (
    <GestureDetector gesture={dragGesture}>
      <View className='flex-1' collapsable={false}>
        {hasWaveform && <WaveformBars waveform={waveform} playedFraction={positionMs / Math.max(1, durationMs)} />}
        <Slider
          accessibilityLabel={t('audio.seek')}
          style={SLIDER_STYLE}
          disabled={durationMs === 0}
          maximumValue={Math.max(1, durationMs)}
          value={dragStartMs ?? positionMs}
          tapToSeek
          thumbSize={THUMB_SIZE_DP}
          thumbTintColor={playedColor}
          minimumTrackTintColor={playedColor}
          maximumTrackTintColor={hasWaveform ? 'transparent' : colors.controlBorder + TRACK_ALPHA_HEX}
          onSlidingStart={() => setDragStartMs(positionMs)}
          onValueChange={(targetMs) => dragStartMs !== null && onDrag(targetMs)}
          onSlidingComplete={(targetMs) => {
            onSeek(targetMs)
            setDragStartMs(null)
          }}
        />
      </View>
    </GestureDetector>
  )
}
