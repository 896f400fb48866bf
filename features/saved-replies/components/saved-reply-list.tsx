import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState, NoResultsState } from '@/components/common/empty-state'
import { RecyclerList, type RecyclerListProps } from '@/components/common/recycler-list'
import { SearchField } from '@/components/ui/search-field'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { parseSearchQuery } from '@/lib/text/text-search'

import type { SavedReply } from '../schemas/saved-reply.schema'
import { searchSavedReplies } from '../utils/saved-reply-search'
import { SavedReplyRow } from './saved-reply-row'

interface SavedReplyListProps extends Pick<RecyclerListProps<SavedReply>, 'refreshControl' | 'ListFooterComponent'> {
  savedReplies: SavedReply[]
  hasChevrons?: boolean
  onSelect: (reply: SavedReply) => void
  onAdd: () => void
}

/** The searchable list that the Saved replies screen and the composer's sheet share. */
export function SavedReplyList({
  savedReplies,
  hasChevrons,
  onSelect,
  onAdd,
  ...listProps
}: SavedReplyListProps): ReactElement {
  const { t } = useTranslation('saved-replies')
  const canEdit = usePermission('editSavedReplies')
  const [input, setInput] = useState('')

  if (savedReplies.length === 0) {
    return (
      <EmptyState
        icon='flash-outline'
        title={t('empty.title')}
        message={t(canEdit ? 'empty.editorMessage' : 'empty.readerMessage')}
        action={canEdit ? { label: t('add'), onPress: onAdd } : undefined}
      />
    )
  }

  const replies = searchSavedReplies(savedReplies, input)
  const query = parseSearchQuery(input)
  return (
    <>
      <SearchField value={input} onChangeText={setInput} placeholder={t('search')} className='mx-4 mb-2 mt-3' />
      {replies.length === 0 ? (
        <NoResultsState query={input.trim()} />
      ) : (
        <RecyclerList
          data={replies}
          keyExtractor={(reply) => reply.id}
          renderItem={({ item }) => (
            <SavedReplyRow reply={item} query={query} hasChevron={hasChevrons} onPress={onSelect} />
          )}
          keyboardDismissMode='on-drag'
          keyboardShouldPersistTaps='handled'
          {...listProps}
        />
      )}
    </>
  )
}
