import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Header } from '@/components/common/header'
import { QueryContent } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { ScreenScrollView } from '@/components/common/screen-scroll-view'
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton'
import { usePolledTeam } from '@/features/accounts/queries/use-queries'
import { useRefreshControl } from '@/hooks/use-refresh-control'

import { WorkloadReport } from '../components/workload-report'
import { useLiveWorkload } from '../hooks/use-live-workload'

const TILE_COUNT = 3

function TeamSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className='flex-row gap-2 p-3'>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <SkeletonBlock key={index} className='h-[90px] flex-1 rounded-2xl bg-surface-elevated' />
        ))}
      </Skeleton>
      <View className='shrink bg-surface'>
        <ListSkeleton rowCount={5} />
      </View>
    </>
  )
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation('team')
  const workloadQuery = useLiveWorkload()
  const teamQuery = usePolledTeam(useIsFocused())
  const refreshControl = useRefreshControl(() =>
    Promise.all([workloadQuery.refetch({ throwOnError: true }), teamQuery.refetch({ throwOnError: true })])
  )

  return (
    <Screen background='surfaceGrouped' header={<Header hasBackButton title={t('title')} />}>
      <QueryContent query={workloadQuery} skeleton={<TeamSkeleton />}>
        {(workload) => (
          <QueryContent query={teamQuery} skeleton={<TeamSkeleton />}>
            {(team) => (
              <ScreenScrollView refreshControl={refreshControl} className='pb-4'>
                <WorkloadReport workload={workload} team={team} />
              </ScreenScrollView>
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  )
}
