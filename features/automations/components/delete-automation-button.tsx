import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'
import { showToast } from '@/components/ui/toast'

import { useDeleteAutomation } from '../queries/use-mutations'
import type { Automation } from '../schemas/automation.schema'

interface DeleteAutomationButtonProps {
  automation: Automation
  onDeleted: () => void
}

export function DeleteAutomationButton({ automation, onDeleted }: DeleteAutomationButtonProps): ReactElement {
  const { t } = useTranslation(['automations', 'common'])
  const [isConfirming, setIsConfirming] = useState(false)
  const mutation = useDeleteAutomation(automation.id)

  function deleteRule(): void {
    mutation.mutate(undefined, {
      onSuccess: () => {
        showToast({ message: t('delete.done') })
        onDeleted()
      },
      onSettled: () => setIsConfirming(false)
    })
  }

  return (
    <>
      <IconButton
        icon='trash-outline'
        color='onHeader'
        label={t('delete.button')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        isLoading={mutation.isPending}
        title={t('delete.title', { name: automation.name })}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={deleteRule}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
