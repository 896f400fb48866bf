import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { loadNextPage, PagingFooter } from '@/components/common/paging-footer'
import { RecyclerList } from '@/components/common/recycler-list'
import { GroupLabel } from '@/components/ui/section-heading'
import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { useRefreshControl } from '@/hooks/use-refresh-control'

import type { ActivityEvent } from '../schemas/activity-event.schema'
import { type ActivityListRow, createActivityRows } from '../utils/activity-rows'
import { ActivityRow } from './activity-row'

function DayHeading({ timestamp }: { timestamp: string }): ReactElement {
  const { formatDay } = useFormatter()
  const title = useClock((nowMs) => formatDay(timestamp, nowMs))
  return <GroupLabel title={title} />
}

function renderRow({ item }: { item: ActivityListRow }): ReactElement {
  return item.type === 'heading' ? <DayHeading timestamp={item.event.at} /> : <ActivityRow event={item.event} />
}

interface ActivityListProps {
  events: ActivityEvent[]
  query: UseInfiniteQueryResult<ActivityEvent[]>
}

export function ActivityList({ events, query }: ActivityListProps): ReactElement {
  const insets = useSafeAreaInsets()
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }))
  const rows = createActivityRows(events)

  return (
    <RecyclerList
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ type, event }) => `${type}:${event.id}`}
      getItemType={({ type }) => type}
      stickyHeaderIndices={rows.flatMap(({ type }, index) => (type === 'heading' ? [index] : []))}
      refreshControl={refreshControl}
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={<PagingFooter query={query} />}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  )
}
