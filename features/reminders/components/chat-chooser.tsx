import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { RecyclerList } from '@/components/common/recycler-list'
import { ListRow } from '@/components/ui/list-row'
import { SearchField } from '@/components/ui/search-field'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import { ContactAvatar } from '@/features/contacts/components/contact-avatar'
import { matchesContact } from '@/features/contacts/utils/contact-index'
import { getContactName, getContactSubtitle } from '@/features/contacts/utils/contact-name'
import { parseSearchQuery } from '@/lib/text/text-search'

interface ChatChooserProps {
  selectedChatId: string
  onSelect: (chatId: string) => void
}

/** A searchable list of the cached chats, so that it also works offline. */
export function ChatChooser({ selectedChatId, onSelect }: ChatChooserProps): ReactElement {
  const { t } = useTranslation(['reminders', 'common'])
  const [queryText, setQueryText] = useState('')
  const chats = useCachedChats()
  if (chats.length === 0) {
    return <EmptyState icon='chatbubbles-outline' title={t('form.noChatsTitle')} message={t('form.noChatsMessage')} />
  }

  const query = parseSearchQuery(queryText)
  const matches = chats.filter((chat) => matchesContact(chat.contact, query))

  return (
    <>
      <SearchField
        value={queryText}
        onChangeText={setQueryText}
        placeholder={t('form.searchChats')}
        className='mx-4 mb-2'
      />
      {matches.length === 0 ? (
        <EmptyState
          icon='search-outline'
          title={t('common:states.noResultsTitle')}
          message={t('form.olderChatsHint')}
        />
      ) : (
        <RecyclerList
          data={matches}
          keyExtractor={(chat) => chat.id}
          keyboardShouldPersistTaps='handled'
          renderItem={({ item: chat }) => (
            <ListRow
              title={getContactName(chat.contact)}
              subtitle={getContactSubtitle(chat.contact)}
              leading={<ContactAvatar contact={chat.contact} />}
              isSelected={chat.id === selectedChatId}
              onPress={() => onSelect(chat.id)}
            />
          )}
        />
      )}
    </>
  )
}
