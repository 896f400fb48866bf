import { daysInWeek } from 'date-fns/constants'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Line } from 'react-native-svg'

import { Text, type TextProps } from '@/components/ui/text'
import { useThemeColors } from '@/context/theme-context'
import { useFormatter } from '@/hooks/use-formatter'

import type { MetricReport } from '../hooks/use-metric-reports'
import { GRID_LINE_FRACTIONS, type Plot } from '../utils/chart-scale'
import type { SeriesPoint } from '../utils/time-series'

/** The plot has a fixed size, so larger labels would overlap. */
const MAX_AXIS_FONT_SCALE = 1.3

function AxisLabel(props: TextProps): ReactElement {
  return (
    <Text variant='tab' color='textMuted' numberOfLines={1} maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE} {...props} />
  )
}

export function GridLines({ plot }: { plot: Plot }): ReactElement[] {
  const colors = useThemeColors()
  return GRID_LINE_FRACTIONS.map((fraction) => {
    const y = plot.heightDp * fraction
    return <Line key={fraction} x1={0} x2={plot.widthDp} y1={y} y2={y} stroke={colors.separator} />
  })
}

export function ValueAxis({ report, heightDp }: { report: MetricReport; heightDp: number }): ReactElement {
  const { formatNumber } = useFormatter()

  return (
    <View aria-hidden className='min-w-6 items-end justify-between' style={{ height: heightDp }}>
      {GRID_LINE_FRACTIONS.map((fraction) => (
        <AxisLabel key={fraction}>
          {fraction === 0 ? formatNumber(0) : report.formatValue(report.axisMaximum * fraction)}
        </AxisLabel>
      ))}
    </View>
  )
}

/** Labels every day of a week, and the first, middle and last day of a longer period. */
export function DateAxis({ points }: { points: SeriesPoint[] }): ReactElement {
  const { formatWeekday, formatShortDate } = useFormatter()
  const isWeek = points.length <= daysInWeek
  const lastIndex = points.length - 1
  const labelledIndexes = [0, Math.floor(points.length / 2), lastIndex]

  return (
    <View aria-hidden className='flex-row justify-between'>
      {points
        .map(({ date, endDate = date }, index) => (index === lastIndex ? endDate : date))
        .filter((_date, index) => isWeek || labelledIndexes.includes(index))
        .map((date, index) => (
          <AxisLabel key={index} className={isWeek ? 'flex-1 text-center' : undefined}>
            {isWeek ? formatWeekday(date) : formatShortDate(date)}
          </AxisLabel>
        ))}
    </View>
  )
}
