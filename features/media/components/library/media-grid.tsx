import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { loadNextPage, PagingFooter } from '@/components/common/paging-footer'
import { QueryFallback } from '@/components/common/query-content'
import { RecyclerList } from '@/components/common/recycler-list'
import { SectionHeading } from '@/components/ui/section-heading'
import { useContentWidthDp } from '@/context/pane-context'
import { useCapability } from '@/hooks/use-capability'
import { useFormatter } from '@/hooks/use-formatter'
import { useRefreshControl } from '@/hooks/use-refresh-control'

import type { LibraryItem, Media } from '../../schemas/media.schema'
import { createGridRows, getTileSize, GRID_GAP_DP, type GridRow } from '../../utils/grid-rows'
import { FileRow } from '../file-row'
import { GridSkeleton } from './grid-skeleton'
import { MediaTile, type MediaTileProps } from './media-tile'

interface MediaGridProps extends Pick<MediaTileProps, 'onPress' | 'onLongPress'> {
  query: UseInfiniteQueryResult<LibraryItem[]>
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
  const tileSize = getTileSize(useContentWidthDp())
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }))
  const rows = createGridRows(query.data ?? [], useCapability('media_sources'))
  const isSelected = (item: LibraryItem): boolean | undefined => selection?.some(({ id }) => id === item.id)

  function renderRow({ item: row, index }: { item: GridRow; index: number }): ReactElement {
    if (row.kind === 'month') return <SectionHeading title={formatMonth(row.startTimeMs)} className='bg-transparent' />
    if (row.kind === 'file') {
      return (
        <FileRow
          file={row.item}
          senderName={row.item.contactName}
          isSelected={isSelected(row.item)}
          hasSeparator={rows[index + 1]?.kind === 'file'}
          onPress={() => onPress(row.item)}
          onLongPress={onLongPress && (() => onLongPress(row.item))}
        />
      )
    }
    return (
      <View className='flex-row' style={{ gap: GRID_GAP_DP, paddingBottom: GRID_GAP_DP }}>
        {row.items.map((item, columnIndex) => (
          <MediaTile
            // Keyed by column, so that the list can recycle the tiles with their row.
            key={columnIndex}
            item={item}
            size={tileSize}
            isSelected={isSelected(item)}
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
      data={rows}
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
