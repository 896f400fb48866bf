import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { loadNextPage, PagingFooter } from '@/components/common/paging-footer'
import { QueryFallback } from '@/components/common/query-content'
import { RecyclerList } from '@/components/common/recycler-list'
import { SectionHeading } from '@/components/ui/section-heading'
import { useFormatter } from '@/hooks/use-formatter'
import { useRefreshControl } from '@/hooks/use-refresh-control'

import type { Media } from '../../schemas/media.schema'
import { createGridRows, getTileSize, GRID_GAP_DP, type GridRow } from '../../utils/grid-rows'
import { GridSkeleton } from './grid-skeleton'
import { MediaTile, type MediaTileProps } from './media-tile'

interface MediaGridProps extends Pick<MediaTileProps, 'onPress' | 'onLongPress'> {
  query: UseInfiniteQueryResult<Media[]>
  /** Null when the grid is not in selection mode. */
  selection: Media[] | null
  emptyState: ReactElement
  bottomInsetDp?: number
}

export function MediaGrid({
  query,
  selection,
  emptyState,
  bottomInsetDp = 0,
  onPress,
  onLongPress
}: MediaGridProps): ReactElement {
  const { formatMonth } = useFormatter()
  const tileSize = getTileSize(useWindowDimensions().width)
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }))

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.kind === 'month') return <SectionHeading title={formatMonth(row.startTimeMs)} className='bg-transparent' />
    return (
      <View className='flex-row' style={{ gap: GRID_GAP_DP, paddingBottom: GRID_GAP_DP }}>
        {row.items.map((item, columnIndex) => (
          <MediaTile
            // Keyed by column, so that the list can recycle the tiles with their row.
            key={columnIndex}
            item={item}
            size={tileSize}
            isSelected={selection?.some(({ id }) => id === item.id)}
            onPress={onPress}
            onLongPress={onLongPress}
          />
        ))}
      </View>
    )
  }

  if (query.data === undefined) return <QueryFallback query={query} skeleton={<GridSkeleton />} />
  if (query.data.length === 0 && !query.hasNextPage) return emptyState

  return (
    <RecyclerList
      testID='media-grid'
      data={createGridRows(query.data)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      contentContainerStyle={{ paddingBottom: bottomInsetDp }}
      refreshControl={refreshControl}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      ListFooterComponent={<PagingFooter query={query} />}
    />
  )
}
