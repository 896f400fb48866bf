import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'

import { getColumnCenterX, getValueY, type Plot } from '../utils/chart-scale'

const POINTER_SIZE_DP = 8
const POINT_GAP_DP = 14
/** How far the tooltip may extend past each side of the plot. */
const OVERHANG_DP = 12

interface ChartTooltipProps {
  plot: Plot
  columnIndex: number
  value: number
  text: string
}

export function ChartTooltip({ plot, columnIndex, value, text }: ChartTooltipProps): ReactElement {
  const [labelWidthDp, setLabelWidthDp] = useState(0)
  const centerX = OVERHANG_DP + getColumnCenterX(plot, columnIndex)
  const bottom = plot.heightDp - getValueY(plot, value) + POINT_GAP_DP

  return (
    <View
      className='absolute inset-x-0'
      style={{ bottom, marginHorizontal: -OVERHANG_DP, opacity: labelWidthDp === 0 ? 0 : 1, pointerEvents: 'none' }}
    >
      <View className='z-10 flex-row'>
        <View className='shrink' style={{ width: Math.max(0, centerX - labelWidthDp / 2) }} />
        <View
          className='rounded-md bg-surface-inverse px-2 py-0.5'
          onLayout={(event) => setLabelWidthDp(event.nativeEvent.layout.width)}
        >
          <Text variant='caption' color='onInverse'>
            {text}
          </Text>
        </View>
      </View>
      <View className='-mt-[5px] flex-row'>
        <View style={{ width: centerX - POINTER_SIZE_DP / 2 }} />
        <View className='rotate-45 bg-surface-inverse' style={{ width: POINTER_SIZE_DP, height: POINTER_SIZE_DP }} />
      </View>
    </View>
  )
}
