import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'

interface DeleteDraftButtonProps {
  label: string
  confirmationTitle: string
  onDelete: () => void
}

/** Asks before it calls `onDelete`, because a draft has no other copy. */
export function DeleteDraftButton({ label, confirmationTitle, onDelete }: DeleteDraftButtonProps): ReactElement {
  const { t } = useTranslation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  function confirmDeletion(): void {
    setIsDialogOpen(false)
    onDelete()
  }

  return (
    <>
      <IconButton icon='trash-outline' color='dangerText' label={label} onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        title={confirmationTitle}
        confirmLabel={t('actions.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  )
}
