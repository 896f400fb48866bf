import type { LegendListRenderItemProps } from '@legendapp/list/react-native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { NoResultsState } from '@/components/common/empty-state'
import type { RecyclerListProps } from '@/components/common/recycler-list'
import { TabList } from '@/components/common/tab-list'
import { SectionHeading } from '@/components/ui/section-heading'
import { GroupGap } from '@/components/ui/separator'
import { ListSkeleton } from '@/components/ui/skeleton'
import { TextButton } from '@/components/ui/text-button'
import { parseSearchQuery } from '@/lib/text/text-search'

import type { SearchResults } from '../schemas/search.schema'
import { createResultItems, type ResultItem, type SearchResult, type SearchTab } from '../utils/result-items'
import { ResultRow } from './result-row'

export interface ResultsProps {
  searchText: string
  tab: SearchTab
  onSelectTab: (tab: SearchTab) => void
  onOpenResult: (result: SearchResult) => void
}

interface ResultListProps
  extends ResultsProps, Pick<RecyclerListProps<ResultItem>, 'onEndReached' | 'ListFooterComponent'> {
  pages: SearchResults[]
  /** Whether the site has yet to answer, so that more results may follow and their count is unknown. */
  isPartial?: boolean
}

export function ResultList({
  pages,
  isPartial = false,
  searchText,
  tab,
  onSelectTab,
  onOpenResult,
  ...pagingProps
}: ResultListProps): ReactElement {
  const { t } = useTranslation(['search', 'common'])
  const items = createResultItems(pages, tab)
  const query = parseSearchQuery(searchText)

  function renderItem({ item, index }: LegendListRenderItemProps<ResultItem>): ReactElement {
    if (item.type !== 'heading') {
      return (
        <ResultRow
          result={item}
          query={query}
          hasSeparator={items[index - 1]?.type !== 'heading'}
          onPress={onOpenResult}
        />
      )
    }
    const seeAllButton = item.isTruncated && (
      <TextButton
        label={t('common:actions.seeAll')}
        accessibilityLabel={t(`seeAll.${item.kind}`)}
        onPress={() => onSelectTab(item.kind)}
      />
    )
    return (
      <>
        {index > 0 && <GroupGap />}
        <SectionHeading
          title={t(`tabs.${item.kind}`)}
          count={isPartial ? undefined : item.totalCount}
          action={seeAllButton}
        />
      </>
    )
  }

  if (items.length === 0 && isPartial) return <ListSkeleton />
  if (items.length === 0) {
    const action = tab === 'all' ? undefined : { label: t('searchEverything'), onPress: () => onSelectTab('all') }
    return <NoResultsState query={searchText} action={action} />
  }

  return (
    <TabList
      contentKey={`${tab}:${searchText}`}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      // One type for every kind of result, so a change of tab recycles the rows.
      getItemType={(item) => (item.type === 'heading' ? 'heading' : 'result')}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      ListFooterComponent={isPartial ? <ListSkeleton rowCount={2} /> : null}
      {...pagingProps}
    />
  )
}
