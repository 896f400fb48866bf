import { useStore } from 'zustand'

import type { AccountClient } from '@/lib/network/account-client'
import { hasPermission, type Permission } from '@/lib/permissions'
import { createRequiredContext } from '@/lib/ui/required-context'

import type { Account, PairingRequest } from '../schemas/account.schema'
import type { AccountStore } from '../store/account-store'

export interface AccountActions {
  /**
   * Adds the account or replaces its token, without activating it. Rejects with a `PairingError`. If `signal` aborts
   * before the site has answered, it revokes the issued token and resolves to null.
   */
  pairAccount(request: PairingRequest, signal?: AbortSignal): Promise<Account | null>
  activateAccount(accountId: string): Promise<void>
  renameAccount(accountId: string, label: string): Promise<void>
  /** `isRevokedOnSite` is false if the site could not be told; the user must then revoke the device there. */
  removeAccount(accountId: string): Promise<{ isRevokedOnSite: boolean }>
  /** Deletes everything stored under the ID of a corrupt record. Its site is unknown and cannot be told. */
  removeDamagedAccount(accountId: string): Promise<void>
  clearCaches(): Promise<void>
  /** Returns undefined unless the account is connected. */
  getClient(accountId: string): AccountClient | undefined
}

export const [AccountStoreContext, useAccountStore] = createRequiredContext<AccountStore>('AccountStore')
export const [AccountActionsContext, useAccountActions] = createRequiredContext<AccountActions>('AccountActions')
export const [ActiveAccountContext, useActiveAccount] = createRequiredContext<Account>('ActiveAccount')

export function useAccounts(): Account[] {
  return useStore(useAccountStore().state, (state) => state.accounts)
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useActiveAccount().role, permission)
}

export function useAccountUnreadCount(accountId: string): number {
  return useStore(useAccountStore().state, (state) => state.unreadCounts[accountId] ?? 0)
}

export function useHasUnreadInOtherAccount(): boolean {
  const activeAccountId = useActiveAccount().id
  return useStore(useAccountStore().state, ({ accounts, unreadCounts }) =>
    accounts.some(({ id }) => id !== activeAccountId && (unreadCounts[id] ?? 0) > 0)
  )
}
