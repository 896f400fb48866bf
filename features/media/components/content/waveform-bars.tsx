import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useThemeColors } from '@/context/theme-context'

import { MAX_WAVEFORM_LEVEL } from '../../schemas/media.schema'
import { resampleLevels } from '../../utils/waveform'

const MIN_BAR_COUNT = 32
const MAX_BAR_INTERVAL_DP = 8
const BAR_WIDTH_DP = 2.5
const MIN_BAR_HEIGHT_DP = 3
const MAX_BAR_HEIGHT_DP = 24

function getBarCount(widthDp: number): number {
  return Math.max(MIN_BAR_COUNT, Math.floor(widthDp / MAX_BAR_INTERVAL_DP))
}

function getBarHeight(level: number): number {
  return Math.max(MIN_BAR_HEIGHT_DP, MAX_BAR_HEIGHT_DP * Math.min(1, level / MAX_WAVEFORM_LEVEL))
}

interface WaveformBarsProps {
  waveform: number[]
  playedFraction: number
}

/** Fills its parent. It is decorative: the seek bar above it takes the touches and has the label. */
export function WaveformBars({ waveform, playedFraction }: WaveformBarsProps): ReactElement {
  const colors = useThemeColors()
  const [barCount, setBarCount] = useState(MIN_BAR_COUNT)
  const playedBarCount = Math.round(playedFraction * barCount)

  return (
    <View
      aria-hidden
      testID='waveform'
      className='absolute inset-0 flex-row items-center justify-between'
      onLayout={({ nativeEvent }) => setBarCount(getBarCount(nativeEvent.layout.width))}
    >
      {resampleLevels(waveform, barCount).map((level, index) => (
        <View
          key={index}
          style={{
            width: BAR_WIDTH_DP,
            height: getBarHeight(level),
            borderRadius: BAR_WIDTH_DP,
            backgroundColor: index < playedBarCount ? colors.actionText : colors.controlBorder
          }}
        />
      ))}
    </View>
  )
}
