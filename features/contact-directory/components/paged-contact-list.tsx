import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { DelayedSpinner } from '@/components/common/delayed-spinner'
import { loadNextPage, PagingFooter } from '@/components/common/paging-footer'
import { QueryFallback } from '@/components/common/query-content'
import { ListSkeleton } from '@/components/ui/skeleton'
import { useContacts } from '@/features/contacts/queries/use-queries'
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus'
import { useRefreshControl } from '@/hooks/use-refresh-control'
import { isApiError } from '@/lib/api-error'
import { reportError } from '@/lib/error-reporter'

import { CachedContactList } from './cached-contact-list'
import { ContactList } from './contact-list'
import { ContactsEmptyState } from './contacts-empty-state'

export function PagedContactList({ searchText }: { searchText: string }): ReactElement {
  const [startLetter, setStartLetter] = useState<string>()
  const params = searchText === '' ? { startLetter } : { query: searchText }
  const contactsQuery = useContacts(params)
  const { data, error, hasPreviousPage, hasNextPage, isPlaceholderData, refetch, fetchPreviousPage } = contactsQuery
  const refreshControl = useRefreshControl(() => refetch({ throwOnError: true }))
  useRefetchOnFocus(refetch, contactsQuery.isStale)

  function loadPreviousPage(): void {
    if (hasPreviousPage) fetchPreviousPage({ throwOnError: true }).catch(reportError)
  }

  const skeleton = <ListSkeleton rowCount={12} />
  if (data === undefined && isApiError(error, 'offline', 'unreachable')) {
    return <CachedContactList searchText={searchText} startLetter={params.startLetter} onRetry={() => void refetch()} />
  }
  if (data === undefined) return <QueryFallback query={contactsQuery} skeleton={skeleton} />
  if (data.contacts.length === 0) return isPlaceholderData ? skeleton : <ContactsEmptyState searchText={searchText} />

  return (
    <View className='flex-1'>
      <ContactList
        contacts={data.contacts}
        searchText={data.params.query ?? ''}
        startLetter={data.params.startLetter}
        hasPreviousPage={hasPreviousPage}
        hasNextPage={hasNextPage}
        isPlaceholder={isPlaceholderData}
        onLoadLetter={setStartLetter}
        onStartReached={loadPreviousPage}
        onEndReached={() => loadNextPage(contactsQuery)}
        refreshControl={refreshControl}
        ListFooterComponent={<PagingFooter query={contactsQuery} />}
      />
      {isPlaceholderData && <DelayedSpinner />}
    </View>
  )
}
