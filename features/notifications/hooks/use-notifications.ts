import { useEffect } from 'react'
import { useStore, type StoreApi } from 'zustand'

import type { NotificationReference } from '@/adapters/notifier'
import { useAccountClient } from '@/context/account-client-context'
import { createRequiredContext } from '@/lib/ui/required-context'

import type { AccountNotifications } from '../store/account-notifications'
import type { Presenter } from '../store/presenter'
import type { SystemStatus, SystemStatusState } from '../store/system-status'

/** The account to show, and the chat to open in it. */
export type PressTarget = Pick<NotificationReference, 'accountId' | 'chatId'>

/** The app-wide notification services. */
export interface Notifications {
  presenter: Presenter
  systemStatus: SystemStatus
  /** The connected accounts, by account ID. */
  accounts: StoreApi<ReadonlyMap<string, AccountNotifications>>
  /** The target of a pressed notification. It stays here until a navigator is ready to take it. */
  pendingPress: StoreApi<PressTarget | null>
}

export const [NotificationsContext, useNotifications] = createRequiredContext<Notifications>('Notifications')

/** Returns undefined unless the account is connected. */
export function useAccountNotifications(accountId: string): AccountNotifications | undefined {
  return useStore(useNotifications().accounts, (accounts) => accounts.get(accountId))
}

export function useSystemStatus(): SystemStatusState {
  return useStore(useNotifications().systemStatus.state)
}

/** Dismisses and suppresses the notifications of the active account's chat while `isOnScreen` is true. */
export function useChatOnScreen(chatId: string, isOnScreen: boolean): void {
  const notifications = useAccountNotifications(useAccountClient().accountId)

  useEffect(() => {
    if (isOnScreen) return notifications?.markChatOnScreen(chatId)
  }, [notifications, chatId, isOnScreen])
}
