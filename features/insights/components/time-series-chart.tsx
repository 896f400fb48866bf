import { daysInWeek } from 'date-fns/constants'
import { type ComponentType, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { G, Svg } from 'react-native-svg'

import { useFormatter } from '@/hooks/use-formatter'
import { useIsRtl } from '@/hooks/use-is-rtl'

import { useColumnSelection } from '../hooks/use-column-selection'
import type { MetricReport } from '../hooks/use-metric-reports'
import type { SeriesPoint } from '../utils/time-series'
import { describeFigures } from '../utils/figures'
import { DateAxis, GridLines, ValueAxis } from './chart-axes'
import type { MarksProps } from './chart-marks'
import { ChartTooltip } from './chart-tooltip'

const PLOT_HEIGHT_DP = 68
/** Half of an axis label's height, so the outer labels are centred on their grid lines. */
const VERTICAL_INSET_DP = 7
const CHART_HEIGHT_DP = PLOT_HEIGHT_DP + 2 * VERTICAL_INSET_DP
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface TimeSeriesChartProps {
  report: MetricReport
  Marks: ComponentType<MarksProps>
}

export function TimeSeriesChart({ report, Marks }: TimeSeriesChartProps): ReactElement {
  const { points, axisMaximum, describeValue } = report
  const { t } = useTranslation('insights')
  const { formatShortDate, formatFullDate } = useFormatter()
  const isRtl = useIsRtl()
  const [widthDp, setWidthDp] = useState(0)
  const plot = { widthDp, heightDp: PLOT_HEIGHT_DP, columnCount: points.length, axisMaximum }
  const { selectedIndex, gesture, handleAccessibilityAction } = useColumnSelection(plot)
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex]

  function formatPeriod({ date, endDate }: SeriesPoint, formatDate: (date: Date) => string): string {
    return endDate ? t('dateRange', { start: formatDate(date), end: formatDate(endDate) }) : formatDate(date)
  }

  function getTooltipText(point: SeriesPoint): string {
    if (points.length <= daysInWeek) return describeValue(point.value)
    return t('tooltip', { date: formatPeriod(point, formatShortDate), value: describeValue(point.value) })
  }

  return (
    <View className='flex-row gap-2'>
      <ValueAxis report={report} heightDp={CHART_HEIGHT_DP} />
      <View className='flex-1'>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            accessibilityRole='adjustable'
            aria-label={`${report.chartTitle}. ${describeFigures(report.extremeFigures)}`}
            aria-valuetext={
              selectedPoint && `${formatPeriod(selectedPoint, formatFullDate)}: ${describeValue(selectedPoint.value)}`
            }
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            onLayout={(event) => setWidthDp(event.nativeEvent.layout.width)}
          >
            <View style={{ height: CHART_HEIGHT_DP, transform: [{ scaleX: isRtl ? -1 : 1 }] }}>
              <Svg width={widthDp} height={CHART_HEIGHT_DP}>
                <G transform={`translate(0 ${VERTICAL_INSET_DP})`}>
                  <GridLines plot={plot} />
                  <Marks plot={plot} values={points.map(({ value }) => value)} selectedIndex={selectedIndex} />
                </G>
              </Svg>
            </View>
            {selectedPoint && (
              <ChartTooltip
                plot={plot}
                columnIndex={points.indexOf(selectedPoint)}
                value={selectedPoint.value ?? 0}
                text={getTooltipText(selectedPoint)}
              />
            )}
          </View>
        </GestureDetector>
        <DateAxis points={points} />
      </View>
    </View>
  )
}
