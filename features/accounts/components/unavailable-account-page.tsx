import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { Button } from '@/components/ui/button'
import { TextButton } from '@/components/ui/text-button'
import { BarToastSlot } from '@/components/ui/toast'

import { useAccounts, useActiveAccount } from '../hooks/use-accounts'
import { AccountSheet } from './account-sheet'
import { AccountSwitcher } from './account-switcher'
import { RemoveAccountDialog } from './remove-account-dialog'

interface UnavailableAccountPageProps {
  /** Buttons, shown above Switch account and Remove account. */
  actions: ReactNode
  children: ReactNode
}

/** The frame of a screen that explains why the active account cannot be used. */
export function UnavailableAccountPage({ actions, children }: UnavailableAccountPageProps): ReactElement {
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
      {children}
      <BarToastSlot />
      <View className='gap-3 p-4' style={{ marginBottom: insets.bottom }}>
        {actions}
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
