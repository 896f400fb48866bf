import { useState, type ReactElement } from 'react'

import { ErrorState } from '@/components/common/error-state'
import { loadNextPage, PagingFooter } from '@/components/common/paging-footer'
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
  const contactsQuery = useContacts(searchText === '' ? { startLetter } : { query: searchText })
  const { data, error, hasPreviousPage, hasNextPage, isPlaceholderData, refetch, fetchPreviousPage } = contactsQuery
  const refreshControl = useRefreshControl(() => refetch({ throwOnError: true }))
  useRefetchOnFocus(refetch)

  function loadPreviousPage(): void {
    if (hasPreviousPage) fetchPreviousPage({ throwOnError: true }).catch(reportError)
  }

  if (data === undefined) {
    const retryQuery = (): void => void refetch()
    if (isApiError(error, 'offline', 'unreachable'))
      return <CachedContactList searchText={searchText} onRetry={retryQuery} />
    return error ? <ErrorState error={error} onRetry={retryQuery} /> : <ListSkeleton rowCount={12} />
  }
  if (data.contacts.length === 0) return <ContactsEmptyState searchText={data.params.query ?? ''} />

  return (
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
  )
}
