import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { IconButton } from '@/components/ui/icon-button'
import { AccountSwitcher } from '@/features/accounts/components/account-switcher'
import { usePermission } from '@/features/accounts/hooks/use-accounts'

import { useIsSelecting } from '../store/inbox-store'
import { SelectionHeader } from './selection-header'

export function InboxHeader(): ReactElement {
  const { t } = useTranslation('inbox')
  const navigation = useNavigation()
  const canStartChats = usePermission('startChats')
  const isSelecting = useIsSelecting()
  if (isSelecting) return <SelectionHeader />

  const newChatButton = (
    <IconButton
      icon='create-outline'
      color='onHeader'
      label={t('newChat')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Contacts' })}
    />
  )

  return (
    <Header actions={canStartChats && newChatButton}>
      <AccountSwitcher />
    </Header>
  )
}
