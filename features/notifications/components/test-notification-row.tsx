import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ui/list-row'
import { Spinner } from '@/components/ui/spinner'
import { showToast } from '@/components/ui/toast'

import { useSystemStatus } from '../hooks/use-notifications'
import type { AccountNotifications } from '../store/account-notifications'

/** Asks the site of each of `accounts` whose notifications are on for a test push. */
export function TestNotificationRow({ accounts }: { accounts: AccountNotifications[] }): ReactElement {
  const { t } = useTranslation('notifications')
  const { isPermitted } = useSystemStatus()
  const { mutate: requestTestPushes, isPending } = useMutation({
    mutationFn: (targets: AccountNotifications[]) => Promise.all(targets.map((target) => target.requestTestPush())),
    onSuccess: () => showToast({ message: t('test.requested') })
  })

  function sendTest(): void {
    const enabledAccounts = accounts.filter(({ settings }) => settings.state.getState().isEnabled)
    if (!isPermitted || enabledAccounts.length === 0) showToast({ message: t('test.unavailable') })
    else if (!isPending) requestTestPushes(enabledAccounts)
  }

  return (
    <ListRow
      title={t('test.action')}
      titleColor='actionText'
      icon='notifications-outline'
      trailing={isPending && <Spinner />}
      onPress={sendTest}
    />
  )
}
