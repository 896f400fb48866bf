import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { TextButton } from '@/components/ui/text-button'
import { showToast } from '@/components/ui/toast'

import { useDeleteSavedReply } from '../queries/use-mutations'
import type { SavedReply } from '../schemas/saved-reply.schema'

interface DeleteSavedReplyButtonProps {
  reply: SavedReply
  onDeleted: () => void
}

export function DeleteSavedReplyButton({ reply, onDeleted }: DeleteSavedReplyButtonProps): ReactElement {
  const { t } = useTranslation(['saved-replies', 'common'])
  const deletion = useDeleteSavedReply()
  const [isConfirming, setIsConfirming] = useState(false)

  function finishDeletion(): void {
    showToast({ message: t('delete.done') })
    onDeleted()
  }

  function deleteReply(): void {
    setIsConfirming(false)
    deletion.mutate({ id: reply.id }, { onSuccess: finishDeletion })
  }

  return (
    <>
      <TextButton
        icon='trash-outline'
        color='dangerText'
        label={t('delete.action')}
        isLoading={deletion.isPending}
        onPress={() => setIsConfirming(true)}
        className='self-start'
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('delete.title', { shortcut: reply.shortcut })}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={deleteReply}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
