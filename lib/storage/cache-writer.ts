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
  /** `encodeValue` returns the record that `schema` parses. It runs when the buffer is written, not on every change. */
  openCache<Value>(
    name: string,
    schema: RecordSchema<Value>,
    encodeValue?: (value: Value) => unknown
  ): CacheStore<Value>
  /** Writes the buffered changes. Resolves to false if that fails; they then stay buffered for the next flush. */
  flushCache(): Promise<boolean>
  clearCache(): Promise<void>
}

/** Returns the JSON of an unwritten value. Null is a removal. */
type BufferedChange = (() => string) | null

export function createCacheWriter(storage: KeyValueStorage, prefix: string, signal: AbortSignal): CacheWriter {
  const buffer = new Map<string, BufferedChange>()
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

  function bufferChange(key: string, change: BufferedChange): void {
    buffer.set(key, change)
    scheduleFlush()
  }

  async function writeBuffer(): Promise<boolean> {
    if (buffer.size === 0) return true
    const changes = [...buffer]
    try {
      await storage.multiRemove(changes.filter(([, change]) => change === null).map(([key]) => key))
      await storage.multiSet(changes.filter(([, change]) => change !== null).map(serializeRow))
    } catch {
      return false
    }
    for (const [key, change] of changes) {
      if (buffer.get(key) === change) buffer.delete(key)
    }
    return true
  }

  function flushCache(): Promise<boolean> {
    return enqueueTask(writeBuffer)
  }

  return {
    flushCache,
    openCache(name, schema, encodeValue = (value) => value) {
      const storePrefix = `${prefix}${name}:`
      const { read, readAll } = createRecordStore(bufferedStorage, storePrefix, schema)
      return {
        read,
        readAll,
        write: (id, value) => bufferChange(storePrefix + id, () => JSON.stringify(encodeValue(value))),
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

function serializeRow([key, change]: [string, BufferedChange | undefined]): [string, string] {
  return [key, change ? change() : 'null']
}
