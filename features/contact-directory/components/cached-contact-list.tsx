import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useCachedChats } from '@/features/chats/queries/use-queries'
import { parseSearchQuery } from '@/lib/text-search'

import { filterChatsByContact, getSortedContacts } from '../utils/cached-contacts'
import { CacheNotice } from './cache-notice'
import { ContactList } from './contact-list'
import { ContactsEmptyState } from './contacts-empty-state'

interface CachedContactListProps {
  searchText: string
  startLetter?: string
  onRetry: () => void
}

/** The contacts of the cached chats, for when the site cannot be reached. */
export function CachedContactList({ searchText, startLetter, onRetry }: CachedContactListProps): ReactElement {
  const { t } = useTranslation('contact-directory')
  const contacts = getSortedContacts(filterChatsByContact(useCachedChats(), parseSearchQuery(searchText)))

  return (
    <>
      <CacheNotice message={t('cachedNotice')} onRetry={onRetry} />
      {contacts.length === 0 ? (
        <ContactsEmptyState searchText={searchText} />
      ) : (
        <ContactList contacts={contacts} searchText={searchText} startLetter={startLetter} />
      )}
    </>
  )
}
