import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryContent } from '@/components/common/query-content'
import { Sheet } from '@/components/ui/sheet'
import { ListSkeleton } from '@/components/ui/skeleton'
import type { Contact } from '@/features/contacts/schemas/contact.schema'

import { useSavedReplies } from '../queries/use-queries'
import type { SavedReply } from '../schemas/saved-reply.schema'
import { fillSavedReplies } from '../utils/fill-saved-reply'
import { SavedReplyList } from './saved-reply-list'

interface SheetContentProps {
  contact: Contact
  /** Receives the reply with the contact's name filled in, after `onClose`. */
  onSelect: (reply: SavedReply) => void
  onClose: () => void
}

function SheetContent({ contact, onSelect, onClose }: SheetContentProps): ReactElement {
  const navigation = useNavigation()
  const savedRepliesQuery = useSavedReplies()

  function selectReply(reply: SavedReply): void {
    onClose()
    onSelect(reply)
  }

  function openForm(): void {
    onClose()
    navigation.navigate('SavedReplyForm', {})
  }

  return (
    <QueryContent query={savedRepliesQuery} skeleton={<ListSkeleton avatarSize={0} />}>
      {(savedReplies) => (
        <SavedReplyList
          savedReplies={fillSavedReplies(savedReplies, contact.name)}
          onSelect={selectReply}
          onAdd={openForm}
        />
      )}
    </QueryContent>
  )
}

export function SavedReplySheet(contentProps: SheetContentProps): ReactElement {
  const { t } = useTranslation('saved-replies')
  return (
    <Sheet isOpen isFullHeight title={t('title')} onClose={contentProps.onClose}>
      <SheetContent {...contentProps} />
    </Sheet>
  )
}
