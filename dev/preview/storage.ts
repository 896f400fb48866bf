import type { KeyValueStorage } from '@/adapters/key-value-storage'
import type { SecureStorage } from '@/adapters/secure-storage'

const SECURE_PREFIX = 'secure/'

export const previewKeyValueStorage: KeyValueStorage = {
  getAllKeys: async () => Object.keys(localStorage).filter((key) => !key.startsWith(SECURE_PREFIX)),
  multiGet: async (keys) => keys.map((key) => [key, localStorage.getItem(key)]),
  multiSet: async (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
  multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(key))
}

/** A browser has no keychain. The preview holds only tokens of the site stand-in. */
export const previewSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(SECURE_PREFIX + key)
}
