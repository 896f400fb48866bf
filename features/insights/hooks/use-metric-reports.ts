import { daysInWeek, millisecondsInSecond } from 'date-fns/constants'
import { useTranslation } from 'react-i18next'

import type { Figure } from '@/adapters/local-ai'
import { useFormatter } from '@/hooks/use-formatter'

import type { Insights, Metrics } from '../schemas/insights.schema'
import { getCountAxisMaximum, getDurationAxisMaximum } from '../utils/chart-scale'
import { type DailyPoint, findExtremes, getDailyPoints } from '../utils/daily-series'
import { getChatCountChange, getResponseTimeChange, type MetricChange } from '../utils/metric-change'

interface MetricDefinition {
  change: MetricChange | null
  getAxisMaximum: (highestValue: number) => number
  formatChange: (amount: number) => string
  /** "32" or "9m". */
  formatValue: (value: number) => string
  /** "32 chats", "9m" or "No replies". */
  describeValue: (value: number | null) => string
}

/** What a metric's tile, chart, screen-reader summary and AI explanation show. */
export interface MetricReport extends Pick<MetricDefinition, 'formatValue' | 'describeValue'> {
  label: string
  chartTitle: string
  totalText: string
  change: (MetricChange & { text: string }) | null
  points: DailyPoint[]
  axisMaximum: number
  /** The period's total and its change. */
  totalFigures: Figure[]
  /** The highest and the lowest day. */
  extremeFigures: Figure[]
  /** Empty for a period longer than a week, to keep the model's input short. */
  dailyFigures: Figure[]
}

const MISSING_VALUE_TEXT = '–'

function useMetricReport(insights: Insights, metric: keyof Metrics, definition: MetricDefinition): MetricReport {
  const { t } = useTranslation('insights')
  const { formatFullDate } = useFormatter()
  const { formatValue, describeValue } = definition
  const total = insights.current[metric]
  const points = getDailyPoints(insights.days, metric)
  const extremes = findExtremes(points)
  const change = definition.change && { ...definition.change, text: definition.formatChange(definition.change.amount) }

  function describePoint({ date, value }: DailyPoint): string {
    return t('valueOnDate', { value: describeValue(value), date: formatFullDate(date) })
  }

  return {
    label: t(`${metric}.label`),
    chartTitle: t(`${metric}.chartTitle`),
    totalText: total === null ? MISSING_VALUE_TEXT : formatValue(total),
    change,
    points,
    axisMaximum: definition.getAxisMaximum(extremes?.highest.value ?? 0),
    formatValue,
    describeValue,
    totalFigures: [
      { label: t(`${metric}.total`), value: describeValue(total) },
      {
        label: t('change.label'),
        value: change ? t(`change.${change.direction}`, { amount: change.text }) : t('change.unknown')
      }
    ],
    extremeFigures: extremes
      ? [
          { label: t(`${metric}.highest`), value: describePoint(extremes.highest) },
          { label: t(`${metric}.lowest`), value: describePoint(extremes.lowest) }
        ]
      : [],
    dailyFigures:
      points.length > daysInWeek
        ? []
        : points.map(({ date, value }) => ({ label: formatFullDate(date), value: describeValue(value) }))
  }
}

export function useChatCountReport(insights: Insights): MetricReport {
  const { t } = useTranslation('insights')
  const { formatNumber, formatPercent } = useFormatter()

  return useMetricReport(insights, 'chatCount', {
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
    change: getResponseTimeChange(insights),
    getAxisMaximum: getDurationAxisMaximum,
    formatChange: formatSeconds,
    formatValue: formatSeconds,
    describeValue: (seconds) => (seconds === null ? t('responseSeconds.none') : formatSeconds(seconds))
  })
}
