import { area } from 'd3-shape'
import type { ReactElement } from 'react'
import { Circle, Path } from 'react-native-svg'

import { useThemeColors } from '@/context/theme-context'

import { getColumnCenterX, getValueY, type Plot } from '../utils/chart-scale'

const BAR_WIDTH_RATIO = 0.66
const MAX_BAR_WIDTH_DP = 22
const MAX_BAR_RADIUS_DP = 4
/** Keeps a small value visible beside an extreme one. */
const MIN_BAR_HEIGHT_DP = 2
const DOT_RADIUS_DP = 3
const MIN_DOTTED_COLUMN_WIDTH_DP = 16
const LINE_WIDTH_DP = 2

export interface MarksProps {
  plot: Plot
  values: (number | null)[]
  selectedIndex: number | null
}

/** Returns the SVG path of a bar with rounded top corners. */
function createBarPath(plot: Plot, columnIndex: number, value: number): string {
  const width = Math.min(MAX_BAR_WIDTH_DP, (plot.widthDp / plot.columnCount) * BAR_WIDTH_RATIO)
  const height = Math.max(MIN_BAR_HEIGHT_DP, plot.heightDp - getValueY(plot, value))
  const radius = Math.min(MAX_BAR_RADIUS_DP, width / 2, height)
  return [
    `M ${getColumnCenterX(plot, columnIndex) - width / 2} ${plot.heightDp}`,
    `v ${radius - height} q 0 ${-radius} ${radius} ${-radius}`,
    `h ${width - 2 * radius} q ${radius} 0 ${radius} ${radius}`,
    `V ${plot.heightDp} Z`
  ].join(' ')
}

export function BarMarks({ plot, values }: MarksProps): ReactElement {
  const colors = useThemeColors()
  const paths = values.map((value, index) => (value ? createBarPath(plot, index, value) : ''))
  return <Path d={paths.join('')} fill={colors.actionFill} />
}

/** A point without a value leaves a gap in the line. */
export function LineMarks({ plot, values, selectedIndex }: MarksProps): ReactElement {
  const colors = useThemeColors()
  const createAreaPath = area<number | null>()
    .defined((value) => value !== null)
    .x((_value, index) => getColumnCenterX(plot, index))
    .y0(plot.heightDp)
    .y1((value) => getValueY(plot, value ?? 0))
  const createLinePath = createAreaPath.lineY1()

  function shouldDrawDot(index: number): boolean {
    const hasNeighbor = typeof values[index - 1] === 'number' || typeof values[index + 1] === 'number'
    return !hasNeighbor || index === selectedIndex || plot.widthDp / plot.columnCount >= MIN_DOTTED_COLUMN_WIDTH_DP
  }

  return (
    <>
      <Path d={createAreaPath(values) ?? ''} fill={colors.actionFill} fillOpacity={0.1} />
      <Path
        d={createLinePath(values) ?? ''}
        fill='none'
        stroke={colors.actionFill}
        strokeWidth={LINE_WIDTH_DP}
        strokeLinejoin='round'
      />
      {values.map(
        (value, index) =>
          value !== null &&
          shouldDrawDot(index) && (
            <Circle
              key={index}
              cx={getColumnCenterX(plot, index)}
              cy={getValueY(plot, value)}
              r={DOT_RADIUS_DP}
              fill={index === selectedIndex ? colors.actionFill : colors.surfaceElevated}
              stroke={colors.actionFill}
              strokeWidth={LINE_WIDTH_DP}
            />
          )
      )}
    </>
  )
}
