import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/common/empty-state'
import { Header } from '@/components/common/header'
import { QueryContent } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { ScreenScrollView } from '@/components/common/screen-scroll-view'
import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import { useContentMarginDp } from '@/context/pane-context'
import { useRefreshControl } from '@/hooks/use-refresh-control'

import { MAX_DAY_COUNT } from '../api/insights.api'
import { InsightsReport } from '../components/insights-report'
import { InsightsSkeleton } from '../components/insights-skeleton'
import { useInsights } from '../queries/use-queries'

const SHORTEST_DAY_COUNT = 7
const PERIOD_DAY_COUNTS = [SHORTEST_DAY_COUNT, 30, MAX_DAY_COUNT]

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation('insights')
  const marginDp = useContentMarginDp()
  const [dayCount, setDayCount] = useState(SHORTEST_DAY_COUNT)
  const query = useInsights(dayCount)
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }))

  const showLongestPeriodAction = {
    label: t('period.show', { count: MAX_DAY_COUNT }),
    onPress: () => setDayCount(MAX_DAY_COUNT)
  }

  return (
    <Screen background='surfaceGrouped' header={<Header hasBackButton title={t('title')} />}>
      <View className='bg-surface' style={{ marginHorizontal: -marginDp, paddingHorizontal: marginDp }}>
        <ChipRow>
          {PERIOD_DAY_COUNTS.map((count) => (
            <Chip
              key={count}
              label={t('period.days', { count })}
              isSelected={count === dayCount}
              onPress={() => setDayCount(count)}
            />
          ))}
        </ChipRow>
      </View>
      <QueryContent query={query} skeleton={<InsightsSkeleton />}>
        {(insights) =>
          insights.current.chatCount === 0 ? (
            <EmptyState
              icon='bar-chart-outline'
              title={t('empty.title')}
              message={t('empty.message')}
              action={dayCount < MAX_DAY_COUNT ? showLongestPeriodAction : undefined}
            />
          ) : (
            <ScreenScrollView refreshControl={refreshControl}>
              <InsightsReport key={dayCount} insights={insights} dayCount={dayCount} />
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </Screen>
  )
}
