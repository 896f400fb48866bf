import type { SecureStorage } from '@/adapters/secure-storage'

export function createFakeSecureStorage(): SecureStorage & { values: Map<string, string> } {
  const values = new Map<string, string>()
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key)
  }
}
