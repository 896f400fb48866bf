import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { showToast } from '@/components/ui/toast'
import { reportError } from '@/lib/error-reporter'

import { useAccountActions } from '../hooks/use-accounts'
import type { Account } from '../schemas/account.schema'

interface RemoveAccountDialogProps {
  account: Account
  onClose: () => void
}

export function RemoveAccountDialog({ account, onClose }: RemoveAccountDialogProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common'])
  const { removeAccount } = useAccountActions()
  const { label } = account

  async function confirmRemoval(): Promise<void> {
    onClose()
    const { isRevokedOnSite } = await removeAccount(account.id)
    showToast({ message: t(isRevokedOnSite ? 'remove.removed' : 'remove.removedLocally', { label }) })
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('remove.title', { label })}
      message={t('remove.message')}
      confirmLabel={t('common:actions.remove')}
      onConfirm={() => confirmRemoval().catch(reportError)}
      onCancel={onClose}
    />
  )
}
