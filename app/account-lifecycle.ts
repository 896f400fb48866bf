import pLimit from 'p-limit'

import type { Adapters } from '@/adapters/adapters'
import { revokeDeviceToken } from '@/features/accounts/api/accounts.api'
import type { AccountActions } from '@/features/accounts/hooks/use-accounts'
import type { Account } from '@/features/accounts/schemas/account.schema'
import type { AccountStore } from '@/features/accounts/store/account-store'
import { createTokenStore } from '@/features/accounts/store/token-store'
import { countUserData } from '@/features/accounts/store/user-data-counts'
import { reportBackgroundError, reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { isApiError } from '@/lib/network/api-error'
import type { DeletionScope } from '@/lib/storage/account-storage'
import { deleteAllExceptDeviceSettings } from '@/lib/storage/device-settings'
import type { AppConfig } from '@/types/app-config'

import { createAccountPairing } from './account-pairing'
import type { AccountSession } from './account-session'
import type { SessionRegistry } from './session-registry'

export interface AccountLifecycle extends AccountActions {
  /** Opens the stored accounts, and finishes any removal or revocation that was interrupted. */
  restoreAccounts(): Promise<void>
  /** Marks the account "Reconnect" and deletes its data, unless `session` has been replaced by a new pairing. */
  revokeSession(session: AccountSession): Promise<void>
  /** Revokes each token that a pairing has left without an account, unless an earlier call has succeeded. */
  revokeUnusedTokens(): Promise<void>
  /** Resolves once the pairings and revocations in progress have finished. */
  waitUntilIdle(): Promise<void>
}

interface LifecycleDependencies {
  adapters: Adapters
  config: AppConfig
  accountStore: AccountStore
  sessions: SessionRegistry
  /** Runs during a removal, while `client` still has a valid token. */
  unregisterPush(account: Account, client: AccountClient): Promise<void>
  /** Removes the account's displayed and scheduled notifications. */
  clearNotifications(accountId: string, scope: DeletionScope): Promise<void>
  /** Runs during a revocation, while the account's session is still open. */
  announceRevocation(account: Account): Promise<void>
}

/** Deleting an account's data needs only its ID, which is all that remains of a corrupt record. */
const BLANK_ACCOUNT: Omit<Account, 'id'> = {
  siteUrl: '',
  label: '',
  role: 'support',
  userId: '',
  pushRegistered: false,
  addedAt: '',
  status: 'removing'
}

export function createAccountLifecycle(dependencies: LifecycleDependencies): AccountLifecycle {
  const { adapters, config, accountStore, sessions } = dependencies
  const { keyValueStorage } = adapters
  const tokens = createTokenStore(adapters.secureStorage)
  const enqueueTask = pLimit(1)
  const pairing = createAccountPairing({ config, keyValueStorage, accountStore, tokens, sessions, enqueueTask })

  /** Pairing again invalidates the old token, so that token's 401 must wait until the pairing has finished. */
  async function enqueueAfterPairings(task: () => Promise<void>): Promise<void> {
    await pairing.waitForPairings()
    await enqueueTask(task)
  }

  async function deleteAccountData(accountId: string, scope: DeletionScope): Promise<void> {
    const session = sessions.getSession(accountId) ?? sessions.createSession({ ...BLANK_ACCOUNT, id: accountId }, null)
    sessions.closeSession(accountId)
    await Promise.all([session.deleteData(scope), dependencies.clearNotifications(accountId, scope)])
  }

  async function markRevoked(account: Account): Promise<void> {
    // A failed read must not keep the account connected.
    const [countResult] = await Promise.allSettled([countUserData(keyValueStorage, account.id)])
    const deletedCounts = countResult.status === 'fulfilled' ? countResult.value : undefined
    await dependencies.announceRevocation({ ...account, deletedCounts }).catch(reportError)
    // If this cannot be stored, the next launch infers the revocation from the missing token.
    await accountStore.applySiteChange(account.id, { status: 'revoked', pushRegistered: false, deletedCounts })
  }

  async function revokeAccount(account: Account): Promise<void> {
    try {
      // Every launch repeats this for a revoked account, and must also succeed on a full disk.
      if (account.status !== 'revoked') await markRevoked(account)
    } finally {
      await Promise.all([deleteAccountData(account.id, 'content'), tokens.deleteToken(account.id)])
    }
  }

  /** Resolves to whether the site no longer accepts the account's token. */
  async function revokeOnSite(account: Account): Promise<boolean> {
    const deviceToken = await tokens.readToken(account.id)
    if (deviceToken === null) return true

    const { client } = sessions.createSession(account, deviceToken)
    await Promise.allSettled([dependencies.unregisterPush(account, client)])
    const [revocation] = await Promise.allSettled([revokeDeviceToken(client)])
    client.dispose()
    return revocation.status === 'fulfilled' || isApiError(revocation.reason, 'unauthorized')
  }

  /** The record is deleted last, so that the next launch finds an interrupted removal. */
  async function deleteTokenAndRecord(accountId: string): Promise<void> {
    await tokens.deleteToken(accountId)
    await enqueueTask(async () => {
      const remainingCount = await accountStore.deleteAccountRecord(accountId)
      if (remainingCount === 0) await deleteAllExceptDeviceSettings(keyValueStorage)
    })
  }

  async function finishRemoval(account: Account): Promise<{ isRevokedOnSite: boolean }> {
    await deleteAccountData(account.id, 'all')
    const isRevokedOnSite = await revokeOnSite(account)
    await deleteTokenAndRecord(account.id)
    return { isRevokedOnSite }
  }

  async function restoreAccount(account: Account): Promise<void> {
    // Start-up does not wait for the removal's requests.
    if (account.status === 'removing') return void finishRemoval(account).catch(reportError)

    const deviceToken = account.status === 'connected' ? await tokens.readToken(account.id) : null
    await (deviceToken === null ? revokeAccount(account) : sessions.openSession(account, deviceToken))
  }

  return {
    async restoreAccounts() {
      await Promise.all((await accountStore.restoreAccounts()).map(restoreAccount))
      // Before the accounts are restored, every tracked token would count as unused.
      await pairing.tokenRevoker.restore()
      pairing.tokenRevoker.revokeUnusedTokens().catch(reportBackgroundError)
    },
    revokeUnusedTokens: pairing.tokenRevoker.revokeUnusedTokens,
    pairAccount: pairing.pairAccount,
    waitUntilIdle: () => enqueueAfterPairings(() => Promise.resolve()),
    revokeSession: (session) =>
      enqueueAfterPairings(async () => {
        const account = accountStore.getAccount(session.client.accountId)
        if (account && sessions.getSession(account.id) === session) await revokeAccount(account)
      }),
    async removeAccount(accountId) {
      const account = accountStore.getAccount(accountId)
      if (!account) throw new Error(`Cannot remove an unknown account: accountId=${accountId}`)
      await accountStore.updateAccount(accountId, { status: 'removing' })
      return finishRemoval(account)
    },
    async removeDamagedAccount(accountId) {
      await deleteAccountData(accountId, 'all')
      await deleteTokenAndRecord(accountId)
    },
    activateAccount: accountStore.selectAccount,
    renameAccount: (accountId, label) => accountStore.updateAccount(accountId, { label }),
    getClient: (accountId) => sessions.getSession(accountId)?.client,
    async clearCaches() {
      await Promise.all(
        sessions.getSessions().flatMap(({ resetCache, files }) => [resetCache(), files.clearDownloads()])
      )
    }
  }
}
