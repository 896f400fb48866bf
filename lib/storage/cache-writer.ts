import pLimit from 'p-limit'

import type { KeyValueStorage } from '@/adapters/key-value-storage'

import { createThrottledTask } from '../async/throttle'
import { createRecordStore, removeKeysWithPrefix, type RecordSchema, type RecordStore } from './record-store'

const FLUSH_DELAY_MS = 1000

/** Like `RecordStore`, but changes are buffered and written in batches. Reads see the buffered changes. */
export interface CacheStore<Value> extends Pick<RecordStore<Value>, 'readAll' | 'read'> {
  write(id: string, value: Value): void
  remove(id: string): void
}

export interface CacheWriter {
  openCache<Value>(name: string, schema: RecordSchema<Value>): CacheStore<Value>
  /** Writes the buffered changes. Resolves to false if that fails; they then stay buffered for the next flush. */
  flushCache(): Promise<boolean>
  clearCache(): Promise<void>
}

export function createCacheWriter(storage: KeyValueStorage, prefix: string, signal: AbortSignal): CacheWriter {
  /** Unwritten values by key. Null is a removal. */
  const buffer = new Map<string, unknown>()
  const enqueueTask = pLimit(1)
  const scheduleFlush = createThrottledTask(() => void flushCache(), FLUSH_DELAY_MS, signal)
  /** Reads wait for it, so that they return no record that `clearCache` is about to delete. */
  let pendingClear: Promise<unknown> = Promise.resolve()

  const bufferedStorage: KeyValueStorage = {
    ...storage,
    getAllKeys: async () => [...new Set([...buffer.keys(), ...(await storage.getAllKeys())])],
    async multiGet(keys) {
      await pendingClear
      const bufferedRows = keys.filter((key) => buffer.has(key)).map((key) => serializeRow([key, buffer.get(key)]))
      return [...bufferedRows, ...(await storage.multiGet(keys.filter((key) => !buffer.has(key))))]
    }
  }

  function bufferChange(key: string, value: unknown): void {
    buffer.set(key, value)
    scheduleFlush()
  }

  async function writeBuffer(): Promise<boolean> {
    if (buffer.size === 0) return true
    const changes = [...buffer]
    try {
      await storage.multiRemove(changes.filter(([, value]) => value === null).map(([key]) => key))
      await storage.multiSet(changes.filter(([, value]) => value !== null).map(serializeRow))
    } catch {
      return false
    }
    for (const [key, value] of changes) {
      if (buffer.get(key) === value) buffer.delete(key)
    }
    return true
  }

  function flushCache(): Promise<boolean> {
    return enqueueTask(writeBuffer)
  }

  return {
    flushCache,
    openCache(name, schema) {
      const storePrefix = `${prefix}${name}:`
      const { read, readAll } = createRecordStore(bufferedStorage, storePrefix, schema)
      return {
        read,
        readAll,
        write: (id, value) => bufferChange(storePrefix + id, value),
        remove: (id) => bufferChange(storePrefix + id, null)
      }
    },
    clearCache() {
      buffer.clear()
      const removal = enqueueTask(() => removeKeysWithPrefix(storage, prefix))
      pendingClear = Promise.allSettled([removal])
      return removal
    }
  }
}

function serializeRow([key, value]: [string, unknown]): [string, string] {
  return [key, JSON.stringify(value)]
}
