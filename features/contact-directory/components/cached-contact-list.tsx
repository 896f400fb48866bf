import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CacheNotice } from '@/components/common/cache-notice'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import { useLoadedContacts } from '@/features/contacts/queries/use-queries'
import { getSortedContacts, matchesContact } from '@/features/contacts/utils/contact-index'
import { parseSearchQuery } from '@/lib/text/text-search'

import { ContactList } from './contact-list'
import { ContactsEmptyState } from './contacts-empty-state'

interface CachedContactListProps {
  searchText: string
  startLetter?: string
  onRetry: () => void
}

/** The loaded contacts and those of the cached chats, for when the site cannot be reached. */
export function CachedContactList({ searchText, startLetter, onRetry }: CachedContactListProps): ReactElement {
  const { t } = useTranslation('contact-directory')
  const loadedContacts = useLoadedContacts()
  const chatContacts = useCachedChats().map((chat) => chat.contact)
  const cachedContacts = getSortedContacts([...loadedContacts, ...chatContacts])
  const query = parseSearchQuery(searchText)
  const contacts = cachedContacts.filter((contact) => matchesContact(contact, query))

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
