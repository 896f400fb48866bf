import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { EmptyState } from '@/components/common/empty-state'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { Button } from '@/components/ui/button'
import { TextButton } from '@/components/ui/text-button'
import type { RootScreenProps } from '@/types/navigation'

import { AccountSheet } from '../components/account-sheet'
import { AccountSwitcher } from '../components/account-switcher'
import { RemoveAccountDialog } from '../components/remove-account-dialog'
import { useAccounts, useActiveAccount } from '../hooks/use-accounts'
import { getSiteHost } from '../utils/site-host'

/** Shown in place of the tabs while the active account's token is revoked. */
export function ReconnectScreen({ navigation }: RootScreenProps<'Reconnect'>): ReactElement {
  const { t } = useTranslation('accounts')
  const insets = useSafeAreaInsets()
  const account = useActiveAccount()
  const hasOtherAccounts = useAccounts().length > 1
  const [overlay, setOverlay] = useState<'accounts' | 'remove' | null>(null)

  return (
    <Screen
      header={
        <Header>
          <AccountSwitcher />
        </Header>
      }
    >
      <EmptyState
        icon='unlink-outline'
        tone='danger'
        title={t('reconnect.title', { label: account.label })}
        message={t('reconnect.message', { host: getSiteHost(account.siteUrl) })}
      />
      <View className='gap-3 p-4' style={{ marginBottom: insets.bottom }}>
        <Button icon='qr-code-outline' label={t('scanner.title')} onPress={() => navigation.navigate('Scanner')} />
        {hasOtherAccounts && (
          <Button variant='tonal' label={t('reconnect.switch')} onPress={() => setOverlay('accounts')} />
        )}
        <TextButton color='dangerText' label={t('remove.action')} onPress={() => setOverlay('remove')} />
      </View>
      <AccountSheet isOpen={overlay === 'accounts'} onClose={() => setOverlay(null)} />
      {overlay === 'remove' && <RemoveAccountDialog account={account} onClose={() => setOverlay(null)} />}
    </Screen>
  )
}
