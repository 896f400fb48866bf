import {
  NavigationContainerRefContext,
  StackActions,
  type NavigationContainerRef,
  type ParamListBase
} from '@react-navigation/native'
import { useContext, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { showToast } from '@/components/ui/toast'
import { ActiveAccountContext, useAccountStore } from '@/features/accounts/hooks/use-accounts'
import { reportError } from '@/lib/error-reporter'
import { closeScreens } from '@/lib/ui/close-screens'

import { useNotifications, type PressTarget } from './use-notifications'

type Navigation = NavigationContainerRef<ParamListBase>

function openChat(navigation: Navigation, chatId: string): void {
  const { name, params = {} } = navigation.getCurrentRoute() ?? {}
  const isAlreadyOpen = name === 'Chat' && 'chatId' in params && params.chatId === chatId
  if (!isAlreadyOpen) navigation.dispatch(StackActions.push('Chat', { chatId }))
}

/** Opens the chat of a pressed notification. Call it inside a navigation container that is ready. */
export function usePendingPress(): void {
  const { t } = useTranslation('notifications')
  const rootNavigation = useContext(NavigationContainerRefContext)
  const accountStore = useAccountStore()
  const navigatorAccountId = useContext(ActiveAccountContext)?.id
  const { pendingPress } = useNotifications()
  const pressTarget = useStore(pendingPress)

  const handlePress = useEffectEvent((navigation: Navigation, { accountId, chatId }: PressTarget) => {
    pendingPress.setState(null)
    const account = accountStore.getAccount(accountId)
    if (!account) return showToast({ message: t('press.accountRemoved') })
    if (accountId !== navigatorAccountId) {
      return closeScreens(navigation, () => {
        // Switching mounts that account's navigator, which takes the press from here.
        accountStore.selectAccount(accountId).catch(reportError)
        pendingPress.setState({ accountId, chatId }, true)
      })
    }
    if (chatId === null) return
    if (account.status === 'revoked') showToast({ message: t('press.accountRevoked', { label: account.label }) })
    else if (!account.pausedAt) openChat(navigation, chatId)
  })

  useEffect(() => {
    if (rootNavigation && pressTarget) handlePress(rootNavigation, pressTarget)
  }, [rootNavigation, pressTarget])
}
