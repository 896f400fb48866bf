import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { GroupLabel } from '@/components/ui/section-heading'
import { Separator } from '@/components/ui/separator'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { parseSearchQuery } from '@/lib/text/text-search'

import { useSavedReplies } from '../queries/use-queries'
import type { SavedReply } from '../schemas/saved-reply.schema'
import { fillSavedReplies } from '../utils/fill-saved-reply'
import { getShortcutInput, searchSavedReplies } from '../utils/saved-reply-search'
import { SavedReplyRow } from './saved-reply-row'

const MAX_SUGGESTION_COUNT = 12

interface SuggestionsProps {
  contact: Contact
  /** Receives the reply with the contact's name filled in. */
  onSelect: (reply: SavedReply) => void
}

function Suggestions({ input, contact, onSelect }: SuggestionsProps & { input: string }): ReactElement | null {
  const { t } = useTranslation('saved-replies')
  const { data: savedReplies = [] } = useSavedReplies()
  const replies = searchSavedReplies(fillSavedReplies(savedReplies, contact.name), input)
  if (replies.length === 0) return null

  const query = parseSearchQuery(input)
  return (
    <View className='shrink bg-surface'>
      <Separator />
      <GroupLabel title={t('title')} />
      <ScrollView keyboardShouldPersistTaps='always' className='max-h-[170px]'>
        {replies.slice(0, MAX_SUGGESTION_COUNT).map((reply) => (
          <SavedReplyRow key={reply.id} reply={reply} query={query} lineCount={1} onPress={() => onSelect(reply)} />
        ))}
      </ScrollView>
      <Separator />
    </View>
  )
}

/** Lists the matching saved replies above the composer while the draft is a `/shortcut`. */
export function SavedReplyDropdown({
  draftText,
  ...props
}: SuggestionsProps & { draftText: string }): ReactElement | null {
  const input = getShortcutInput(draftText)
  return input === null ? null : <Suggestions input={input} {...props} />
}
