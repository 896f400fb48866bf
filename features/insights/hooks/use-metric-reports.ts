import { daysInWeek, millisecondsInSecond } from 'date-fns/constants'
import { useTranslation } from 'react-i18next'

import type { Figure } from '@/adapters/local-ai'
import { useFormatter } from '@/hooks/use-formatter'

import type { ComparableInsights, Insights, Metrics } from '../schemas/insights.schema'
import { getCountAxisMaximum, getDurationAxisMaximum } from '../utils/chart-scale'
import {
  type SeriesPoint,
  canAggregateByWeek,
  findExtremes,
  getDailyPoints,
  getWeeklyPoints
} from '../utils/time-series'
import { getChatCountChange, getResponseTimeChange, type MetricChange } from '../utils/metric-change'

interface MetricDefinition {
  chartTitle: string
  change: MetricChange | null
  getAxisMaximum: (highestValue: number) => number
  formatChange: (amount: number) => string
  /** "32" or "9m". */
  formatValue: (value: number) => string
  /** "32 chats", "9m" or "No replies". */
  describeValue: (value: number | null) => string
}

/** What a metric's tile, chart, screen-reader summary and AI explanation show. */
export interface MetricReport extends Pick<MetricDefinition, 'chartTitle' | 'formatValue' | 'describeValue'> {
  label: string
  totalText: string
  change: (MetricChange & { text: string }) | null
  /** One per day, or one per week in a long period. */
  points: SeriesPoint[]
  axisMaximum: number
  /** The period's total and its change. */
  totalFigures: Figure[]
  /** The highest and the lowest day. */
  extremeFigures: Figure[]
  /** Empty for a period longer than a week, to keep the model's input short. */
  dailyFigures: Figure[]
}

const MISSING_VALUE_TEXT = '–'
const MAX_DAILY_POINT_COUNT = 31

function isChartedByWeek({ days }: Insights, metric: keyof Metrics): boolean {
  return days.length > MAX_DAILY_POINT_COUNT && canAggregateByWeek(days, metric)
}

function useMetricReport(insights: Insights, metric: keyof Metrics, definition: MetricDefinition): MetricReport {
  const { t } = useTranslation('insights')
  const { formatFullDate } = useFormatter()
  const { chartTitle, formatValue, describeValue } = definition
  const total = insights.current[metric]
  const dailyPoints = getDailyPoints(insights.days, metric)
  const points = isChartedByWeek(insights, metric) ? getWeeklyPoints(insights.days, metric) : dailyPoints
  const highestDay = findExtremes(dailyPoints)?.highest
  // The last point is today, whose incomplete value would be the lowest one each morning.
  const lowestDay = findExtremes(dailyPoints.slice(0, -1))?.lowest ?? highestDay
  const change = definition.change && { ...definition.change, text: definition.formatChange(definition.change.amount) }

  function describePoint({ date, value }: SeriesPoint): string {
    return t('valueOnDate', { value: describeValue(value), date: formatFullDate(date) })
  }

  return {
    label: t(`${metric}.label`),
    chartTitle,
    totalText: total === null ? MISSING_VALUE_TEXT : formatValue(total),
    change,
    points,
    axisMaximum: definition.getAxisMaximum(findExtremes(points)?.highest.value ?? 0),
    formatValue,
    describeValue,
    totalFigures: [
      { label: t(`${metric}.total`), value: describeValue(total) },
      {
        label: t('change.label'),
        value: change ? t(`change.${change.direction}`, { amount: change.text }) : t('change.unknown')
      }
    ],
    extremeFigures:
      highestDay && lowestDay
        ? [
            { label: t(`${metric}.highest`), value: describePoint(highestDay) },
            { label: t(`${metric}.lowest`), value: describePoint(lowestDay) }
          ]
        : [],
    dailyFigures:
      dailyPoints.length > daysInWeek
        ? []
        : dailyPoints.map(({ date, value }) => ({ label: formatFullDate(date), value: describeValue(value) }))
  }
}

export function useChatCountReport(insights: ComparableInsights): MetricReport {
  const { t } = useTranslation('insights')
  const { formatNumber, formatPercent } = useFormatter()

  return useMetricReport(insights, 'chatCount', {
    chartTitle: t(isChartedByWeek(insights, 'chatCount') ? 'chatCount.weeklyChartTitle' : 'chatCount.chartTitle'),
    change: getChatCountChange(insights),
    getAxisMaximum: getCountAxisMaximum,
    formatChange: formatPercent,
    formatValue: formatNumber,
    describeValue: (count) => t('chatCount.value', { count: count ?? 0 })
  })
}

export function useResponseTimeReport(insights: Insights): MetricReport {
  const { t } = useTranslation('insights')
  const { formatPreciseDuration } = useFormatter()

  function formatSeconds(seconds: number): string {
    return formatPreciseDuration(seconds * millisecondsInSecond)
  }

  return useMetricReport(insights, 'responseSeconds', {
    chartTitle: t('responseSeconds.chartTitle'),
    change: getResponseTimeChange(insights),
    getAxisMaximum: getDurationAxisMaximum,
    formatChange: formatSeconds,
    formatValue: formatSeconds,
    describeValue: (seconds) => (seconds === null ? t('responseSeconds.none') : formatSeconds(seconds))
  })
}
