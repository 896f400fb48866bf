import pLimit from 'p-limit'
import * as z from 'zod'

import type { SecureStorage } from '@/adapters/secure-storage'
import { parseRecord } from '@/lib/storage/record-store'

import { trackedTokenSchema, type TrackedToken } from '../schemas/account.schema'

const KEY_PREFIX = 'device-token.'
/** One key holds the whole list, because secure storage cannot enumerate its keys. */
const TRACKED_TOKENS_KEY = 'tracked-tokens'

export interface TokenStore {
  readToken(accountId: string): Promise<string | null>
  writeToken(accountId: string, deviceToken: string): Promise<void>
  deleteToken(accountId: string): Promise<void>
  readTrackedTokens(): Promise<TrackedToken[]>
  writeTrackedTokens(trackedTokens: TrackedToken[]): Promise<void>
}

export function createTokenStore(secureStorage: SecureStorage): TokenStore {
  const enqueueWrite = pLimit(1)

  return {
    readToken: (accountId) => secureStorage.getItem(KEY_PREFIX + accountId),
    writeToken: (accountId, deviceToken) => secureStorage.setItem(KEY_PREFIX + accountId, deviceToken),
    deleteToken: (accountId) => secureStorage.deleteItem(KEY_PREFIX + accountId),
    async readTrackedTokens() {
      const json = (await secureStorage.getItem(TRACKED_TOKENS_KEY)) ?? '[]'
      return parseRecord(json, z.array(trackedTokenSchema)) ?? []
    },
    writeTrackedTokens: (trackedTokens) =>
      enqueueWrite(() =>
        trackedTokens.length === 0
          ? secureStorage.deleteItem(TRACKED_TOKENS_KEY)
          : secureStorage.setItem(TRACKED_TOKENS_KEY, JSON.stringify(trackedTokens))
      )
  }
}
