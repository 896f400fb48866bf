import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import type { RootScreenProps } from '@/types/navigation'

import { UnavailableAccountPage } from '../components/unavailable-account-page'
import { useActiveAccount } from '../hooks/use-accounts'
import { getSiteHost } from '../utils/site-host'
import { formatUserDataCounts } from '../utils/user-data-summary'

/** Shown in place of the tabs while the active account's token is revoked. */
export function ReconnectScreen({ navigation }: RootScreenProps<'Reconnect'>): ReactElement {
  const { t } = useTranslation('accounts')
  const account = useActiveAccount()
  const deletedSummary = formatUserDataCounts(account.deletedCounts, t)

  return (
    <UnavailableAccountPage
      actions={
        <Button icon='qr-code-outline' label={t('scanner.title')} onPress={() => navigation.navigate('Scanner')} />
      }
    >
      <EmptyState
        icon='unlink-outline'
        tone='danger'
        title={t('reconnect.title', { label: account.label })}
        message={t('reconnect.message', { host: getSiteHost(account.siteUrl) })}
      >
        {deletedSummary !== '' && (
          <Notice
            tone='danger'
            icon='trash-outline'
            title={t('reconnect.deletedTitle')}
            message={deletedSummary}
            className='mt-6 w-full max-w-sm'
          />
        )}
      </EmptyState>
    </UnavailableAccountPage>
  )
}
