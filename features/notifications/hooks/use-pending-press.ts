import { StackActions, useNavigation } from '@react-navigation/native'
import { useContext, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import type { NotificationReference } from '@/adapters/notifier'
import { showToast } from '@/components/ui/toast'
import { ActiveAccountContext, useAccountStore } from '@/features/accounts/hooks/use-accounts'
import { reportError } from '@/lib/error-reporter'

import { useNotifications } from './use-notifications'

/** Opens the chat of a pressed notification. Call it inside a navigation container that is ready. */
export function usePendingPress(): void {
  const { t } = useTranslation('notifications')
  const navigation = useNavigation()
  const accountStore = useAccountStore()
  const navigatorAccountId = useContext(ActiveAccountContext)?.id
  const { pendingPress } = useNotifications()
  const pressedNotification = useStore(pendingPress)

  function openChat(chatId: string): void {
    const { name, params = {} } = navigation.getState()?.routes.at(-1) ?? {}
    const isAlreadyOpen = name === 'Chat' && 'chatId' in params && params.chatId === chatId
    if (!isAlreadyOpen) navigation.dispatch(StackActions.push('Chat', { chatId }))
  }

  const handlePress = useEffectEvent(({ accountId, chatId }: NotificationReference) => {
    const account = accountStore.getAccount(accountId)
    if (account && accountId !== navigatorAccountId) {
      // Switching mounts that account's navigator, which then finds the press still pending.
      accountStore.selectAccount(accountId).catch(reportError)
      return
    }
    pendingPress.setState(null)
    if (!account) showToast({ message: t('press.accountRemoved') })
    else if (account.status === 'revoked') showToast({ message: t('press.accountRevoked', { label: account.label }) })
    else if (chatId !== null) openChat(chatId)
  })

  useEffect(() => {
    if (pressedNotification) handlePress(pressedNotification)
  }, [pressedNotification])
}
