import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Figure } from '@/adapters/local-ai'

import { type MetricReport, useChatCountReport, useResponseTimeReport } from '../hooks/use-metric-reports'
import type { ComparableInsights } from '../schemas/insights.schema'
import { rankTopicVolumes } from '../utils/topic-volumes'
import { CampaignIdeasCard } from './campaign-ideas-card'
import { ChartCard } from './chart-card'
import { BarMarks, LineMarks } from './chart-marks'
import { TimeSeriesChart } from './time-series-chart'
import { MetricTile } from './metric-tile'
import { TopicChart } from './topic-chart'

function getChartFigures({ totalFigures, extremeFigures, dailyFigures }: MetricReport): Figure[] {
  return [...totalFigures, ...extremeFigures, ...dailyFigures]
}

interface InsightsReportProps {
  insights: ComparableInsights
  dayCount: number
}

export function InsightsReport({ insights, dayCount }: InsightsReportProps): ReactElement {
  const { t } = useTranslation(['insights', 'common'])
  const chatReport = useChatCountReport(insights)
  const responseReport = useResponseTimeReport(insights)
  const topicVolumes = rankTopicVolumes(insights.topics)
  const topicFigures = topicVolumes.map(({ topic, chatCount }) => ({
    label: t(`common:topics.${topic}`),
    value: t('chatCount.value', { count: chatCount })
  }))

  return (
    <View className='gap-2 px-4 py-2'>
      <View className='flex-row gap-2'>
        <MetricTile report={chatReport} dayCount={dayCount} />
        <MetricTile report={responseReport} dayCount={dayCount} />
      </View>
      <ChartCard title={chatReport.chartTitle} dayCount={dayCount} figures={getChartFigures(chatReport)}>
        <TimeSeriesChart report={chatReport} Marks={BarMarks} />
      </ChartCard>
      <ChartCard title={responseReport.chartTitle} dayCount={dayCount} figures={getChartFigures(responseReport)}>
        <TimeSeriesChart report={responseReport} Marks={LineMarks} />
      </ChartCard>
      <ChartCard title={t('topics.title')} dayCount={dayCount} figures={topicFigures}>
        <TopicChart volumes={topicVolumes} />
      </ChartCard>
      <CampaignIdeasCard
        dayCount={dayCount}
        figures={[...chatReport.totalFigures, ...chatReport.extremeFigures, ...topicFigures]}
      />
    </View>
  )
}
