import type { UseMutationResult } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'
import { showToast } from '@/components/ui/toast'

interface HeaderDeleteButtonProps {
  label: string
  dialogTitle: string
  dialogMessage: string
  successMessage: string
  deletion: UseMutationResult<void, Error, void>
  onDeleted: () => void
}

/** Runs `deletion` after a confirmation. */
export function HeaderDeleteButton({
  label,
  dialogTitle,
  dialogMessage,
  successMessage,
  deletion,
  onDeleted
}: HeaderDeleteButtonProps): ReactElement {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmDeletion(): void {
    deletion.mutate(undefined, {
      onSuccess() {
        showToast({ message: successMessage })
        onDeleted()
      },
      onSettled: () => setIsConfirming(false)
    })
  }

  return (
    <>
      <IconButton icon='trash-outline' color='onHeader' label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        isLoading={deletion.isPending}
        title={dialogTitle}
        message={dialogMessage}
        confirmLabel={t('actions.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
