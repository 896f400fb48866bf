import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CacheNotice } from '@/components/common/cache-notice'
import { NoResultsState } from '@/components/common/empty-state'
import { loadNextPage, PagingFooter } from '@/components/common/paging-footer'
import { RecyclerList } from '@/components/common/recycler-list'
import { SearchField } from '@/components/ui/search-field'
import { ListSkeleton } from '@/components/ui/skeleton'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import { RecipientRow } from '@/features/contacts/components/recipient-row'
import { useContacts, useLoadedContacts } from '@/features/contacts/queries/use-queries'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getSortedContacts, matchesContact } from '@/features/contacts/utils/contact-index'
import type { Template } from '@/features/templates/schemas/template.schema'
import { getTemplateRestriction } from '@/features/templates/utils/template-restriction'
import { useDebouncedInput } from '@/hooks/use-debounced-input'
import { parseSearchQuery } from '@/lib/text/text-search'

interface RecipientPickerProps {
  template: Template
  onSelect: (contact: Contact) => void
}

/** A searchable list of contacts. It lists cached matches while the request is pending or has failed. */
export function RecipientPicker({ template, onSelect }: RecipientPickerProps): ReactElement {
  const { t } = useTranslation(['templates', 'contact-directory'])
  const insets = useSafeAreaInsets()
  const { text, debouncedText, changeText } = useDebouncedInput()
  const contactsQuery = useContacts(debouncedText === '' ? {} : { query: debouncedText })
  const loadedContacts = useLoadedContacts()
  const chats = useCachedChats()

  const { data, error, isPlaceholderData } = contactsQuery
  const hasResponse = data !== undefined && !isPlaceholderData && debouncedText === text.trim()
  const isLoading = !hasResponse && error === null
  const query = parseSearchQuery(text)
  const contacts = hasResponse
    ? data.contacts
    : getSortedContacts([...loadedContacts, ...chats.map(({ contact }) => contact)]).filter((contact) =>
        matchesContact(contact, query)
      )

  function getDisabledReason(contact: Contact): string | null {
    const restriction = getTemplateRestriction(template, contact)
    return restriction && t(`restrictions.${restriction}`)
  }

  return (
    <>
      <SearchField
        value={text}
        onChangeText={changeText}
        placeholder={t('recipients.search')}
        className='mx-4 mb-2 mt-3'
      />
      {!hasResponse && error && (
        <CacheNotice message={t('contact-directory:cachedNotice')} onRetry={() => void contactsQuery.refetch()} />
      )}
      {contacts.length === 0 && !isLoading ? (
        <NoResultsState query={text.trim()} />
      ) : (
        <RecyclerList
          data={contacts}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <RecipientRow contact={item} disabledReason={getDisabledReason(item)} onPress={() => onSelect(item)} />
          )}
          onEndReached={() => loadNextPage(contactsQuery)}
          ListFooterComponent={isLoading ? <ListSkeleton rowCount={3} /> : <PagingFooter query={contactsQuery} />}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          keyboardDismissMode='on-drag'
          keyboardShouldPersistTaps='handled'
        />
      )}
    </>
  )
}
