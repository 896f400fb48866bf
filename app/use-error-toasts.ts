import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import { getActiveAccount, type AccountStore } from '@/features/accounts/store/account-store'
import { useErrorMessage } from '@/hooks/use-error-message'
import { subscribeToReportedErrors } from '@/lib/error-reporter'
import { ApiError } from '@/lib/network/api-error'

/** Shows each reported error. A request that fails after the user has switched account names its own account. */
export function useErrorToasts(accountStore: AccountStore): void {
  const { t } = useTranslation('accounts')
  const getErrorMessage = useErrorMessage()

  const showError = useEffectEvent((error: unknown) => {
    const message = getErrorMessage(error)
    const account = error instanceof ApiError && error.accountId ? accountStore.getAccount(error.accountId) : undefined
    const isOtherAccount = account !== undefined && account !== getActiveAccount(accountStore.state.getState())
    showToast({ message: isOtherAccount ? t('list.accountError', { label: account.label, message }) : message })
  })

  useEffect(() => subscribeToReportedErrors((error) => showError(error)), [])
}
