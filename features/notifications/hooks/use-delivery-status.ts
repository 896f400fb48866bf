import { useStore } from 'zustand'

import type { PushStatus } from '@/adapters/push-gateway'
import { useIsOffline } from '@/hooks/use-is-offline'

import type { AccountNotifications } from '../store/account-notifications'
import { useSystemStatus } from './use-notifications'

export type DeliveryStatus = PushStatus | 'off' | 'blocked' | 'offline' | 'revoked'

/** Returns the first obstacle between the site and the user, or the gateway's status if there is none. */
export function useDeliveryStatus(accountId: string, notifications: AccountNotifications): DeliveryStatus {
  const isEnabled = useStore(notifications.settings.state, (settings) => settings.isEnabled)
  const pushStatus = useStore(notifications.pushStatus)
  const { isPermitted, blockedAccountIds } = useSystemStatus()
  const isOffline = useIsOffline()

  if (!isEnabled) return 'off'
  if (!isPermitted || blockedAccountIds.includes(accountId)) return 'blocked'
  return isOffline ? 'offline' : pushStatus
}
