import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Notice } from '@/components/ui/notice'
import { reportError } from '@/lib/error-reporter'

import { useAccountActions, useAccountStore } from '../hooks/use-accounts'
import { formatUserDataCounts } from '../utils/user-data-summary'

/** Reports an account whose record is corrupt, at each launch until the user removes it. */
export function DamagedAccountDialog(): ReactElement | null {
  const { t } = useTranslation(['accounts', 'common'])
  const { state, dismissDamagedAccount } = useAccountStore()
  const { removeDamagedAccount } = useAccountActions()
  const account = useStore(state, ({ damagedAccounts }) => damagedAccounts[0])
  if (!account) return null
  const summary = formatUserDataCounts(account.counts, t)

  function removeAccount(accountId: string): void {
    dismissDamagedAccount(accountId)
    removeDamagedAccount(accountId).catch(reportError)
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      isChoiceRequired
      title={t('damaged.title')}
      message={t('damaged.message')}
      confirmLabel={t('common:actions.remove')}
      cancelLabel={t('damaged.later')}
      onConfirm={() => removeAccount(account.id)}
      onCancel={() => dismissDamagedAccount(account.id)}
    >
      {summary !== '' && (
        <Notice tone='danger' icon='trash-outline' title={t('damaged.lostTitle')} message={summary} className='mt-2' />
      )}
    </ConfirmDialog>
  )
}
