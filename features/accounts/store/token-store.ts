import type { SecureStorage } from '@/adapters/secure-storage'

const KEY_PREFIX = 'device-token.'

export interface TokenStore {
  readToken(accountId: string): Promise<string | null>
  writeToken(accountId: string, deviceToken: string): Promise<void>
  deleteToken(accountId: string): Promise<void>
}

export function createTokenStore(secureStorage: SecureStorage): TokenStore {
  return {
    readToken: (accountId) => secureStorage.getItem(KEY_PREFIX + accountId),
    writeToken: (accountId, deviceToken) => secureStorage.setItem(KEY_PREFIX + accountId, deviceToken),
    deleteToken: (accountId) => secureStorage.deleteItem(KEY_PREFIX + accountId)
  }
}
