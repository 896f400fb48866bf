import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { EmptyState } from '@/components/common/empty-state'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { SectionHeading } from '@/components/ui/section-heading'
import { GroupGap } from '@/components/ui/separator'
import { TextButton } from '@/components/ui/text-button'

import type { RecentSearches } from '../schemas/recent-searches.schema'
import { RecentPeople } from './recent-people'

interface SearchHistoryProps {
  recents: RecentSearches
  onChange: (recents: RecentSearches) => void
  onSelectQuery: (query: string) => void
}

export function SearchHistory({
  recents: { contacts, queries },
  onChange,
  onSelectQuery
}: SearchHistoryProps): ReactElement {
  const { t } = useTranslation('search')

  if (contacts.length === 0 && queries.length === 0) {
    return <EmptyState icon='search-outline' title={t('idle.title')} message={t('idle.message')} />
  }

  const clearPeopleButton = (
    <TextButton
      label={t('recent.clear')}
      accessibilityLabel={t('recent.clearPeople')}
      onPress={() => onChange({ contacts: [], queries })}
    />
  )
  const clearQueriesButton = (
    <TextButton
      label={t('recent.clear')}
      accessibilityLabel={t('recent.clearQueries')}
      onPress={() => onChange({ contacts, queries: [] })}
    />
  )

  return (
    <ScrollView keyboardDismissMode='on-drag' keyboardShouldPersistTaps='handled'>
      {contacts.length > 0 && (
        <View>
          <SectionHeading title={t('recent.people')} action={clearPeopleButton} />
          <RecentPeople contacts={contacts} />
          <GroupGap />
        </View>
      )}
      {queries.length > 0 && <SectionHeading title={t('recent.queries')} action={clearQueriesButton} />}
      {queries.map((query) => (
        <ListRow
          key={query}
          title={query}
          leading={<Icon name='time-outline' color='textMuted' />}
          control={
            <IconButton
              icon='close'
              iconSize={20}
              label={t('recent.removeQuery', { query })}
              onPress={() => onChange({ contacts, queries: queries.filter((other) => other !== query) })}
              className='-me-3'
            />
          }
          onPress={() => onSelectQuery(query)}
          className='min-h-12'
        />
      ))}
    </ScrollView>
  )
}
