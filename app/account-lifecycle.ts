import pLimit from 'p-limit'

import type { Adapters } from '@/adapters/adapters'
import { revokeDeviceToken } from '@/features/accounts/api/accounts.api'
import { requestPairing } from '@/features/accounts/api/pairing.api'
import type { AccountActions } from '@/features/accounts/hooks/use-accounts'
import type { Account, PairingRequest } from '@/features/accounts/schemas/account.schema'
import type { AccountStore } from '@/features/accounts/store/account-store'
import { createTokenStore } from '@/features/accounts/store/token-store'
import { createPairedAccount } from '@/features/accounts/utils/paired-account'
import { PairingError } from '@/features/accounts/utils/pairing-error'
import { reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { writeStorageVersion } from '@/lib/storage/storage-version'
import type { AppConfig } from '@/types/app-config'

import type { AccountSession } from './account-session'
import type { SessionRegistry } from './session-registry'

export interface AccountLifecycle extends AccountActions {
  /** Opens the stored accounts, and finishes any removal or revocation that was interrupted. */
  restoreAccounts(): Promise<void>
  /** Marks the account "Reconnect" and deletes its data, unless `session` has been replaced by a new pairing. */
  revokeSession(session: AccountSession): Promise<void>
}

interface LifecycleDependencies {
  adapters: Adapters
  config: AppConfig
  accountStore: AccountStore
  sessions: SessionRegistry
  /** Runs during a removal, while `client` still has a valid token. */
  unregisterPush(account: Account, client: AccountClient): Promise<void>
  /** Removes the account's displayed and scheduled notifications. */
  clearNotifications(accountId: string): Promise<void>
}

export function createAccountLifecycle(dependencies: LifecycleDependencies): AccountLifecycle {
  const { adapters, config, accountStore, sessions } = dependencies
  const { keyValueStorage } = adapters
  const tokens = createTokenStore(adapters.secureStorage)
  // Pairing again invalidates the old token, so that token's 401 must wait until the pairing has finished.
  const enqueueTask = pLimit(1)

  async function pairAccount(request: PairingRequest): Promise<Account> {
    const response = await requestPairing(request, config)
    const account = createPairedAccount(request.siteUrl, response, accountStore.state.getState().accounts)
    const previousRole = accountStore.getAccount(account.id)?.role ?? account.role
    try {
      await writeStorageVersion(keyValueStorage)
      await tokens.writeToken(account.id, response.deviceToken)
      await accountStore.saveAccount(account)
      await sessions.openSession(account, response.deviceToken)
      if (previousRole !== account.role) await sessions.getSession(account.id)?.resetCache()
      await accountStore.selectAccount(account.id)
    } catch (error) {
      throw new PairingError('storage_failed', error)
    }
    return account
  }

  async function deleteAccountData(account: Account): Promise<void> {
    const session = sessions.getSession(account.id) ?? sessions.createSession(account, null)
    sessions.closeSession(account.id)
    await Promise.all([session.deleteData(), dependencies.clearNotifications(account.id)])
  }

  async function revokeAccount(account: Account): Promise<void> {
    try {
      // Every launch repeats this for a revoked account, and must also succeed on a full disk.
      if (account.status === 'revoked') return
      await accountStore.updateAccount(account.id, { status: 'revoked', pushRegistered: false })
    } finally {
      await Promise.all([deleteAccountData(account), tokens.deleteToken(account.id)])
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
    return revocation.status === 'fulfilled'
  }

  async function finishRemoval(account: Account): Promise<{ isRevokedOnSite: boolean }> {
    await deleteAccountData(account)
    const isRevokedOnSite = await revokeOnSite(account)
    await tokens.deleteToken(account.id)
    await enqueueTask(async () => {
      const remainingCount = await accountStore.deleteAccountRecord(account.id)
      if (remainingCount === 0) await keyValueStorage.multiRemove(await keyValueStorage.getAllKeys())
    })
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
    },
    pairAccount: (request) => enqueueTask(() => pairAccount(request)),
    revokeSession: (session) =>
      enqueueTask(async () => {
        const account = accountStore.getAccount(session.client.accountId)
        if (account && sessions.getSession(account.id) === session) await revokeAccount(account)
      }),
    async removeAccount(accountId) {
      const account = accountStore.getAccount(accountId)
      if (!account) throw new Error(`Cannot remove an unknown account: accountId=${accountId}`)
      await accountStore.updateAccount(accountId, { status: 'removing' })
      return finishRemoval(account)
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
