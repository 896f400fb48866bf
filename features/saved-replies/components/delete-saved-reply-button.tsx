import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { HeaderDeleteButton } from '@/components/common/header-delete-button'

import { useDeleteSavedReply } from '../queries/use-mutations'
import type { SavedReply } from '../schemas/saved-reply.schema'

interface DeleteSavedReplyButtonProps {
  reply: SavedReply
  onDeleted: () => void
}

export function DeleteSavedReplyButton({ reply, onDeleted }: DeleteSavedReplyButtonProps): ReactElement {
  const { t } = useTranslation('saved-replies')
  const deletion = useDeleteSavedReply(reply.id)

  return (
    <HeaderDeleteButton
      label={t('delete.action')}
      dialogTitle={t('delete.title', { shortcut: reply.shortcut })}
      dialogMessage={t('delete.message')}
      successMessage={t('delete.done')}
      deletion={deletion}
      onDeleted={onDeleted}
    />
  )
}
