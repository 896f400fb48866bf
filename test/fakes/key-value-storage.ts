import type { KeyValueStorage } from '@/adapters/key-value-storage'

interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>
  /** A write fails if the total length of the values would exceed this. */
  capacity: number
  shouldFailReads: boolean
}

function getTotalLength(values: Map<string, string>) {
  return [...values.values()].reduce((total, value) => total + value.length, 0)
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const storage: FakeKeyValueStorage = {
    values: new Map(),
    capacity: Infinity,
    shouldFailReads: false,
    getAllKeys: async () => [...storage.values.keys()],
    async multiGet(keys) {
      if (storage.shouldFailReads) throw new Error('disk I/O error')
      return keys.map((key) => [key, storage.values.get(key) ?? null])
    },
    async multiSet(entries) {
      const isLimited = storage.capacity !== Infinity
      if (isLimited && getTotalLength(new Map([...storage.values, ...entries])) > storage.capacity) {
        throw new Error('database or disk is full')
      }
      entries.forEach(([key, value]) => storage.values.set(key, value))
    },
    multiRemove: async (keys) => keys.forEach((key) => storage.values.delete(key))
  }
  return storage
}
