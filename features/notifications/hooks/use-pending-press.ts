import {
  NavigationContainerRefContext,
  StackActions,
  type NavigationContainerRef,
  type ParamListBase
} from '@react-navigation/native'
import { useContext, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import type { NotificationReference } from '@/adapters/notifier'
import { showToast } from '@/components/ui/toast'
import { ActiveAccountContext, useAccountStore } from '@/features/accounts/hooks/use-accounts'
import { reportError } from '@/lib/error-reporter'

import { useNotifications } from './use-notifications'

type Navigation = NavigationContainerRef<ParamListBase>

function openChat(navigation: Navigation, chatId: string): void {
  const { name, params = {} } = navigation.getCurrentRoute() ?? {}
  const isAlreadyOpen = name === 'Chat' && 'chatId' in params && params.chatId === chatId
  if (!isAlreadyOpen) navigation.dispatch(StackActions.push('Chat', { chatId }))
}

/**
 * Closes every screen above the first, so that a form with unsaved changes can ask before it is lost. Calls `onClosed`
 * once they are closed. Returns a function that stops waiting for that.
 */
function closeScreens(navigation: Navigation, onClosed: () => void): () => void {
  const hasOpenScreens = (): boolean => (navigation.getRootState()?.index ?? 0) > 0
  const unsubscribe = navigation.addListener('state', () => {
    if (!hasOpenScreens()) onClosed()
  })
  if (hasOpenScreens()) navigation.dispatch(StackActions.popToTop())
  else onClosed()
  return unsubscribe
}

/** Opens the chat of a pressed notification. Call it inside a navigation container that is ready. */
export function usePendingPress(): void {
  const { t } = useTranslation('notifications')
  const rootNavigation = useContext(NavigationContainerRefContext)
  const accountStore = useAccountStore()
  const navigatorAccountId = useContext(ActiveAccountContext)?.id
  const { pendingPress } = useNotifications()
  const pressedNotification = useStore(pendingPress)

  const handlePress = useEffectEvent((navigation: Navigation, { accountId, chatId }: NotificationReference) => {
    const account = accountStore.getAccount(accountId)
    if (account && accountId !== navigatorAccountId) {
      // Switching mounts that account's navigator, which then finds the press still pending.
      return closeScreens(navigation, () => void accountStore.selectAccount(accountId).catch(reportError))
    }
    pendingPress.setState(null)
    if (!account) showToast({ message: t('press.accountRemoved') })
    else if (account.status === 'revoked') showToast({ message: t('press.accountRevoked', { label: account.label }) })
    else if (chatId !== null && !account.pausedAt) openChat(navigation, chatId)
  })

  useEffect(() => {
    if (rootNavigation && pressedNotification) return handlePress(rootNavigation, pressedNotification)
  }, [rootNavigation, pressedNotification])
}
