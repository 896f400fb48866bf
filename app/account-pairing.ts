import type { KeyValueStorage } from '@/adapters/key-value-storage'
import { discardToken, requestPairing } from '@/features/accounts/api/pairing.api'
import type { AccountActions } from '@/features/accounts/hooks/use-accounts'
import type { Account, PairingRequest, PairingResult } from '@/features/accounts/schemas/account.schema'
import type { AccountStore } from '@/features/accounts/store/account-store'
import type { TokenStore } from '@/features/accounts/store/token-store'
import { createPairedAccount } from '@/features/accounts/utils/paired-account'
import { PairingError } from '@/features/accounts/utils/pairing-error'
import { writeStorageVersion } from '@/lib/storage/storage-version'
import type { AppConfig } from '@/types/app-config'

import type { SessionRegistry } from './session-registry'

interface AccountPairing extends Pick<AccountActions, 'pairAccount'> {
  /** Resolves once every pairing in progress has succeeded or failed. */
  waitForPairings(): Promise<unknown>
}

interface PairingDependencies {
  config: AppConfig
  keyValueStorage: KeyValueStorage
  accountStore: AccountStore
  tokens: TokenStore
  sessions: SessionRegistry
  /** Serialises changes to the account list. Requests stay outside it, so a slow site delays no other pairing. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>
}

export function createAccountPairing(dependencies: PairingDependencies): AccountPairing {
  const { config, keyValueStorage, accountStore, tokens, sessions, enqueueTask } = dependencies
  const activePairings = new Set<Promise<unknown>>()

  /** Stores the account with its new token and revokes the old one. After a failure, it does the opposite. */
  async function storeAccount(account: Account, { deviceToken, siteProfile }: PairingResult): Promise<void> {
    const previousToken = await tokens.readToken(account.id)

    function revokeUnusedToken(unusedToken: string | null): void {
      // A site may answer a second pairing with the same token.
      if (unusedToken === null || previousToken === deviceToken) return
      discardToken(account.siteUrl, { deviceToken: unusedToken, siteProfile }, config)
    }

    try {
      await writeStorageVersion(keyValueStorage)
      await tokens.writeToken(account.id, deviceToken)
      await accountStore.saveAccount(account)
    } catch (error) {
      revokeUnusedToken(deviceToken)
      await (previousToken === null ? tokens.deleteToken(account.id) : tokens.writeToken(account.id, previousToken))
      throw error
    }
    revokeUnusedToken(previousToken)
  }

  async function addAccount(siteUrl: string, pairing: PairingResult): Promise<Account> {
    const account = createPairedAccount(siteUrl, pairing, accountStore.state.getState().accounts)
    const previousRole = accountStore.getAccount(account.id)?.role ?? account.role
    try {
      await storeAccount(account, pairing)
      await sessions.openSession(account, pairing.deviceToken)
      if (previousRole !== account.role) await sessions.getSession(account.id)?.resetCache()
    } catch (error) {
      throw new PairingError('storage_failed', error)
    }
    return account
  }

  async function runPairing(request: PairingRequest, signal?: AbortSignal): Promise<Account | null> {
    // The request is never aborted: the site may already have issued a token, which only its response reveals.
    const pairing = await requestPairing(request, config)
    if (!signal?.aborted) return enqueueTask(() => addAccount(request.siteUrl, pairing))

    const storedTokens = await Promise.all(accountStore.state.getState().accounts.map(({ id }) => tokens.readToken(id)))
    if (!storedTokens.includes(pairing.deviceToken)) discardToken(request.siteUrl, pairing, config)
    return null
  }

  return {
    pairAccount(request, signal) {
      const pairing: Promise<Account | null> = runPairing(request, signal).finally(() => activePairings.delete(pairing))
      activePairings.add(pairing)
      return pairing
    },
    waitForPairings: () => Promise.allSettled([...activePairings])
  }
}
