import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { PagingError } from '@/components/common/paging-footer'
import { RecyclerList } from '@/components/common/recycler-list'
import { SearchField } from '@/components/ui/search-field'
import { ListSkeleton } from '@/components/ui/skeleton'
import { useChatPaging } from '@/features/chats/queries/use-chat-paging'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { RecipientRow } from '@/features/contacts/components/recipient-row'
import { matchesContact } from '@/features/contacts/utils/contact-index'
import { isApiError } from '@/lib/network/api-error'
import { parseSearchQuery } from '@/lib/text/text-search'

import type { getRecipientRestriction } from '../utils/forward-rules'

export interface Candidate {
  chat: Chat
  restriction: ReturnType<typeof getRecipientRestriction>
  isSelected: boolean
}

interface RecipientListProps {
  candidates: Candidate[]
  onToggle: (candidate: Candidate) => void
}

/** Lists the chats that can receive the message first. It loads every chat whose reply window is open. */
export function RecipientList({ candidates, onToggle }: RecipientListProps): ReactElement {
  const { t } = useTranslation(['forward', 'common'])
  const [queryText, setQueryText] = useState('')
  const paging = useChatPaging({ filter: 'all', topic: null }, { shouldLoadOpenWindows: true })
  const isLoading = paging.isIncomplete && paging.error === null
  const hasError = paging.isIncomplete && paging.error !== null && !isApiError(paging.error, 'offline')

  const query = parseSearchQuery(queryText)
  const matches = candidates
    .filter(({ chat }) => matchesContact(chat.contact, query))
    .sort((first, second) => Number(first.restriction !== null) - Number(second.restriction !== null))

  return (
    <>
      <SearchField value={queryText} onChangeText={setQueryText} placeholder={t('search')} className='mx-4 mb-2 mt-3' />
      {hasError && <PagingError error={paging.error} onRetry={paging.loadMore} />}
      {matches.length === 0 && !isLoading ? (
        <EmptyState
          icon='chatbubbles-outline'
          title={candidates.length === 0 ? t('emptyTitle') : t('common:states.noResultsTitle')}
          message={t('emptyMessage')}
        />
      ) : (
        <RecyclerList
          data={matches}
          keyExtractor={({ chat }) => chat.id}
          keyboardDismissMode='on-drag'
          keyboardShouldPersistTaps='handled'
          renderItem={({ item }) => (
            <RecipientRow
              contact={item.chat.contact}
              disabledReason={item.restriction && t(`restrictions.${item.restriction}`)}
              isSelected={item.isSelected}
              onPress={() => onToggle(item)}
            />
          )}
          ListFooterComponent={isLoading ? <ListSkeleton rowCount={3} /> : null}
        />
      )}
    </>
  )
}
