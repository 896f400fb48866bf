import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { useThemeColors } from '@/context/theme-context'

const FRAME_SIZE_DP = 256
const FRAME_CENTER_HEIGHT_RATIO = 0.45
const CORNER_RADIUS_DP = 20
const MARK_ARM_LENGTH_DP = 20
const MASK_OPACITY = 0.6

const EDGE_LENGTH_DP = FRAME_SIZE_DP - 2 * CORNER_RADIUS_DP
const MARK_LENGTH_DP = (Math.PI / 2) * CORNER_RADIUS_DP + 2 * MARK_ARM_LENGTH_DP

function getFramePath(x: number, y: number): string {
  const radius = CORNER_RADIUS_DP
  const arc = `a${radius} ${radius} 0 0 1`
  return [
    `M${x + radius} ${y}`,
    `h${EDGE_LENGTH_DP} ${arc} ${radius} ${radius}`,
    `v${EDGE_LENGTH_DP} ${arc} ${-radius} ${radius}`,
    `h${-EDGE_LENGTH_DP} ${arc} ${-radius} ${-radius}`,
    `v${-EDGE_LENGTH_DP} ${arc} ${radius} ${-radius}z`
  ].join(' ')
}

/** Dims the camera image around a frame with corner marks. */
export function ScannerMask(): ReactElement {
  const colors = useThemeColors()
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 })
  const framePath = getFramePath((width - FRAME_SIZE_DP) / 2, height * FRAME_CENTER_HEIGHT_RATIO - FRAME_SIZE_DP / 2)

  return (
    <View
      aria-hidden
      className='pointer-events-none absolute inset-0'
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height}H0z ${framePath}`}
          fill={colors.scrim}
          fillOpacity={MASK_OPACITY}
          fillRule='evenodd'
        />
        {/* The outline is dashed so that exactly one dash covers each corner. */}
        <Path
          d={framePath}
          fill='none'
          stroke={colors.actionFill}
          strokeWidth={5}
          strokeLinecap='round'
          strokeDasharray={[MARK_LENGTH_DP, EDGE_LENGTH_DP - 2 * MARK_ARM_LENGTH_DP]}
          strokeDashoffset={MARK_LENGTH_DP - MARK_ARM_LENGTH_DP}
        />
      </Svg>
    </View>
  )
}
