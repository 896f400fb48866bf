import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { HeaderDeleteButton } from '@/components/common/header-delete-button'

import { useDeleteAutomation } from '../queries/use-mutations'
import type { Automation } from '../schemas/automation.schema'

interface DeleteAutomationButtonProps {
  automation: Automation
  onDeleted: () => void
}

export function DeleteAutomationButton({ automation, onDeleted }: DeleteAutomationButtonProps): ReactElement {
  const { t } = useTranslation('automations')
  const deletion = useDeleteAutomation(automation.id)

  return (
    <HeaderDeleteButton
      label={t('delete.button')}
      dialogTitle={t('delete.title', { name: automation.name })}
      dialogMessage={t('delete.message')}
      successMessage={t('delete.done')}
      deletion={deletion}
      onDeleted={onDeleted}
    />
  )
}
