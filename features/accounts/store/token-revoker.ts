import { millisecondsInWeek } from 'date-fns/constants'

import { createCoalescedTask } from '@/lib/async/task-queue'
import { isApiError } from '@/lib/network/api-error'
import type { AppConfig } from '@/types/app-config'

import { revokeUnusedToken } from '../api/pairing.api'
import type { TrackedToken } from '../schemas/account.schema'
import type { AccountStore } from './account-store'
import type { TokenStore } from './token-store'

/** After this time, a token that its site has not revoked is deleted from the phone. */
export const REVOCATION_TIMEOUT_MS = millisecondsInWeek

/** Revokes the tokens that a cancelled, failed, interrupted or repeated pairing leaves without an account. */
export interface TokenRevoker {
  restore(): Promise<void>
  /** Records a token durably. A pairing calls this before any step that could leave the token without an account. */
  trackToken(token: Omit<TrackedToken, 'trackedAtMs'>): Promise<void>
  /** Revokes each tracked token that no account holds. A token whose request fails stays tracked for the next call. */
  revokeUnusedTokens(): Promise<void>
}

interface RevokerDependencies {
  config: AppConfig
  accountStore: AccountStore
  tokens: TokenStore
  waitForPairings(): Promise<unknown>
}

export function createTokenRevoker(dependencies: RevokerDependencies): TokenRevoker {
  const { config, accountStore, tokens, waitForPairings } = dependencies
  const trackedTokens = new Set<TrackedToken>()

  async function isHeldByAccount({ deviceToken }: TrackedToken): Promise<boolean> {
    const { accounts } = accountStore.state.getState()
    return (await Promise.all(accounts.map(({ id }) => tokens.readToken(id)))).includes(deviceToken)
  }

  /** A crash between storing a token and storing its account leaves the token under an ID that no account has. */
  async function deleteOrphanedCopy({ accountId, deviceToken }: TrackedToken): Promise<void> {
    if (accountId && (await tokens.readToken(accountId)) === deviceToken) await tokens.deleteToken(accountId)
  }

  async function revokeIfUnused(token: TrackedToken): Promise<void> {
    if (!(await isHeldByAccount(token))) {
      await deleteOrphanedCopy(token)
      const [revocation] = await Promise.allSettled([revokeUnusedToken(token, config)])
      const isRevoked = revocation.status === 'fulfilled' || isApiError(revocation.reason, 'unauthorized')
      if (!isRevoked && Date.now() - token.trackedAtMs < REVOCATION_TIMEOUT_MS) return
    }
    trackedTokens.delete(token)
    await tokens.writeTrackedTokens([...trackedTokens])
  }

  return {
    async restore() {
      const storedTokens = await tokens.readTrackedTokens()
      storedTokens.forEach((token) => trackedTokens.add(token))
    },
    async trackToken(token) {
      trackedTokens.add({ ...token, trackedAtMs: Date.now() })
      await tokens.writeTrackedTokens([...trackedTokens])
    },
    revokeUnusedTokens: createCoalescedTask(async () => {
      const candidates = [...trackedTokens]
      // A pairing in progress has tracked its token, but has not yet stored the account that will hold it.
      await waitForPairings()
      await Promise.all(candidates.map(revokeIfUnused))
    })
  }
}
