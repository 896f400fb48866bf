import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DelayedSpinner } from '@/components/common/delayed-spinner'
import { loadNextPage, PagingFooter } from '@/components/common/paging-footer'
import { QueryFallback } from '@/components/common/query-content'
import { ListSkeleton } from '@/components/ui/skeleton'
import { useRetainedState } from '@/context/retained-state'
import { useChatCache } from '@/features/chats/store/chat-cache'
import { useContacts } from '@/features/contacts/queries/use-queries'
import { INDEX_LETTERS } from '@/features/contacts/utils/contact-order'
import { useIsOffline } from '@/hooks/use-is-offline'
import { useIsSiteUnreachable } from '@/hooks/use-is-site-unreachable'
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus'
import { useRefreshControl } from '@/hooks/use-refresh-control'
import { reportError } from '@/lib/error-reporter'
import { isApiError } from '@/lib/network/api-error'
import { parseSearchQuery } from '@/lib/text/text-search'

import { findPartialContacts } from '../utils/partial-contacts'
import { CachedContactList } from './cached-contact-list'
import { ContactList } from './contact-list'
import { ContactsEmptyState } from './contacts-empty-state'

interface PagedContactListProps {
  /** The trimmed text in the field. */
  inputText: string
  /** The query that is sent to the site. It follows `inputText` after the debounce delay. */
  searchText: string
}

export function PagedContactList({ inputText, searchText }: PagedContactListProps): ReactElement {
  const [startLetter, setStartLetter] = useRetainedState<string | undefined>('startLetter', undefined)
  const params = searchText === '' ? { startLetter } : { query: searchText }
  const contactsQuery = useContacts(params)
  const { data, error, hasPreviousPage, hasNextPage, isPlaceholderData, refetch, fetchPreviousPage } = contactsQuery
  const refreshControl = useRefreshControl(() => refetch({ throwOnError: true }))
  const chatCache = useChatCache()
  const isOffline = useIsOffline()
  const isSiteUnreachable = useIsSiteUnreachable()
  useRefetchOnFocus(refetch, contactsQuery.isStale)

  function loadLetter(letter: string): void {
    // The list without a start letter begins at the first one, and is already cached.
    setStartLetter(letter === INDEX_LETTERS[0] ? undefined : letter)
  }

  function loadPreviousPage(): void {
    if (hasPreviousPage) fetchPreviousPage({ throwOnError: true }).catch(reportError)
  }

  const responseQuery = data?.params.query ?? ''
  // While the response for `inputText` is pending, the list shows the matches among the loaded contacts.
  const isPartial = responseQuery !== inputText
  const hasConnectionError = data === undefined && isApiError(error, 'offline', 'unreachable')
  const skeleton = <ListSkeleton rowCount={12} />
  if (hasConnectionError || (isPartial && (isOffline || isSiteUnreachable))) {
    return <CachedContactList searchText={inputText} startLetter={params.startLetter} onRetry={() => void refetch()} />
  }
  if (data === undefined) return <QueryFallback query={contactsQuery} skeleton={skeleton} />

  // The empty state stays while the user extends a query without results, instead of alternating with the skeleton.
  if (data.contacts.length === 0 && inputText.startsWith(responseQuery)) {
    return <ContactsEmptyState searchText={responseQuery} />
  }

  const query = parseSearchQuery(inputText)
  const contacts = isPartial ? findPartialContacts(data.contacts, chatCache.getChats(), query) : data.contacts
  if (contacts.length === 0) return skeleton

  return (
    <View className='flex-1'>
      <ContactList
        contacts={contacts}
        searchText={inputText}
        startLetter={isPartial ? undefined : data.params.startLetter}
        hasPreviousPage={hasPreviousPage}
        hasNextPage={hasNextPage}
        isPlaceholder={isPlaceholderData}
        onLoadLetter={loadLetter}
        onStartReached={isPartial ? undefined : loadPreviousPage}
        onEndReached={isPartial ? undefined : () => loadNextPage(contactsQuery)}
        refreshControl={refreshControl}
        ListFooterComponent={isPartial ? <ListSkeleton rowCount={2} /> : <PagingFooter query={contactsQuery} />}
      />
      {isPlaceholderData && !isPartial && <DelayedSpinner />}
    </View>
  )
}
