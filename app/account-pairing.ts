import type { KeyValueStorage } from '@/adapters/key-value-storage'
import { fetchSiteProfile, requestPairing } from '@/features/accounts/api/pairing.api'
import type { AccountActions } from '@/features/accounts/hooks/use-accounts'
import type { Account, PairingRequest, PairingResult } from '@/features/accounts/schemas/account.schema'
import type { AccountStore } from '@/features/accounts/store/account-store'
import { createTokenRevoker, type TokenRevoker } from '@/features/accounts/store/token-revoker'
import type { TokenStore } from '@/features/accounts/store/token-store'
import { createPairedAccount } from '@/features/accounts/utils/paired-account'
import { PairingError } from '@/features/accounts/utils/pairing-error'
import { reportBackgroundError } from '@/lib/error-reporter'
import { writeStorageVersion } from '@/lib/storage/storage-version'
import type { AppConfig } from '@/types/app-config'

import type { SessionRegistry } from './session-registry'

interface AccountPairing extends Pick<AccountActions, 'pairAccount'> {
  /** Resolves once every pairing in progress has succeeded or failed. */
  waitForPairings(): Promise<unknown>
  tokenRevoker: TokenRevoker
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
  const tokenRevoker = createTokenRevoker({ config, accountStore, tokens, waitForPairings })

  function waitForPairings(): Promise<unknown> {
    return Promise.allSettled([...activePairings])
  }

  /** Stores the account with its new token. After a failure, the account keeps its previous token. */
  async function storeAccount(account: Account, { deviceToken, siteProfile }: PairingResult): Promise<void> {
    const owner = { accountId: account.id, siteUrl: account.siteUrl, siteProfile }
    await tokenRevoker.trackToken({ ...owner, deviceToken })
    const previousToken = await tokens.readToken(account.id)
    if (previousToken !== null) await tokenRevoker.trackToken({ ...owner, deviceToken: previousToken })

    try {
      await writeStorageVersion(keyValueStorage)
      await tokens.writeToken(account.id, deviceToken)
      await accountStore.saveAccount(account)
    } catch (error) {
      await (previousToken === null ? tokens.deleteToken(account.id) : tokens.writeToken(account.id, previousToken))
      throw error
    }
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
    const { siteUrl } = request
    // The request is never aborted: the site may already have issued a token, which only its response reveals.
    const pairing = await requestPairing(request, config)
    const { deviceToken } = pairing
    const siteProfile = await fetchSiteProfile(siteUrl, pairing, config).catch(async (error: unknown) => {
      await tokenRevoker.trackToken({ siteUrl, deviceToken, siteProfile: pairing.siteProfile })
      throw error
    })
    if (!signal?.aborted) return enqueueTask(() => addAccount(siteUrl, { ...pairing, siteProfile }))

    await tokenRevoker.trackToken({ siteUrl, deviceToken, siteProfile })
    return null
  }

  return {
    tokenRevoker,
    waitForPairings,
    pairAccount(request, signal) {
      const pairing: Promise<Account | null> = runPairing(request, signal).finally(() => {
        activePairings.delete(pairing)
        tokenRevoker.revokeUnusedTokens().catch(reportBackgroundError)
      })
      activePairings.add(pairing)
      return pairing
    }
  }
}
