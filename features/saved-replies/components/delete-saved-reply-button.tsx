import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'

interface DeleteSavedReplyButtonProps {
  shortcut: string
  isDeleting: boolean
  onDelete: () => void
}

export function DeleteSavedReplyButton({ shortcut, isDeleting, onDelete }: DeleteSavedReplyButtonProps): ReactElement {
  const { t } = useTranslation(['saved-replies', 'common'])
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <>
      <IconButton
        icon='trash-outline'
        color='onHeader'
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        isLoading={isDeleting}
        title={t('delete.title', { shortcut })}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={onDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
