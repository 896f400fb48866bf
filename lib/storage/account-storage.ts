import pLimit from 'p-limit'
import type * as z from 'zod'

import type { KeyValueStorage } from '@/adapters/key-value-storage'

import { createEmitter, type Subscribe } from '../async/emitter'
import { ApiError } from '../network/api-error'
import { createCacheWriter, type CacheWriter } from './cache-writer'
import { createRecordStore, getKeysWithPrefix, removeKeysWithPrefix, type RecordStore } from './record-store'

const CACHE_PREFIX = 'cache:'
const USER_DATA_PREFIX = 'data:'

/** Names the user data that holds an account's settings. All its other records are content. */
export const ACCOUNT_SETTINGS_NAME = 'notification-settings'

/** `content` keeps the account's settings. */
export type DeletionScope = 'content' | 'all'

/** Reports that a full disk has cost every account its cache. */
const evictions = createEmitter()

export interface AccountStorage extends CacheWriter {
  /** Opens records that exist only on this device. They are written at once and never evicted. */
  openUserData<Value>(name: string, schema: z.ZodType<Value>): RecordStore<Value>
  /** Deletes the account's cache and user data, after the writes in progress. */
  deleteRecords(scope: DeletionScope): Promise<void>
  /** Fires after `clearCache` and after an eviction. Stores write only changes, so they must now write what they hold. */
  onCacheDeleted: Subscribe<void>
}

export function getUserDataPrefix(accountId: string): string {
  return `${USER_DATA_PREFIX}${accountId}:`
}

/** Wraps `storage` for user data: on a full disk, every account's cache is deleted and the write is repeated. */
export function evictCacheWhenFull(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    async multiSet(entries) {
      try {
        await storage.multiSet(entries)
      } catch {
        await removeKeysWithPrefix(storage, CACHE_PREFIX)
        await storage.multiSet(entries).finally(evictions.emit)
      }
    }
  }
}

/** Creates one account's storage. Once `signal` aborts it refuses writes, so deleted data cannot reappear. */
export function createAccountStorage(storage: KeyValueStorage, accountId: string, signal: AbortSignal): AccountStorage {
  const cachePrefix = `${CACHE_PREFIX}${accountId}:`
  const userDataPrefix = getUserDataPrefix(accountId)
  const settingsPrefix = `${userDataPrefix}${ACCOUNT_SETTINGS_NAME}:`
  const enqueueTask = pLimit(1)

  async function enqueueWrite(write: () => Promise<void>): Promise<void> {
    if (signal.aborted) throw new ApiError('cancelled')
    await enqueueTask(write)
  }

  const cacheStorage: KeyValueStorage = {
    ...storage,
    multiSet: (entries) => enqueueWrite(() => storage.multiSet(entries)),
    multiRemove: (keys) => enqueueWrite(() => storage.multiRemove(keys))
  }
  const userDataStorage: KeyValueStorage = {
    ...cacheStorage,
    multiSet: (entries) => enqueueWrite(() => evictCacheWhenFull(storage).multiSet(entries))
  }

  const cacheWriter = createCacheWriter(cacheStorage, cachePrefix, signal)
  const deletions = createEmitter()
  signal.addEventListener('abort', evictions.subscribe(deletions.emit))

  return {
    ...cacheWriter,
    onCacheDeleted: deletions.subscribe,
    clearCache: () => cacheWriter.clearCache().finally(deletions.emit),
    openUserData: (name, schema) => createRecordStore(userDataStorage, `${userDataPrefix}${name}:`, schema),
    deleteRecords: (scope) =>
      enqueueTask(async () => {
        await removeKeysWithPrefix(storage, cachePrefix)
        const keys = await getKeysWithPrefix(storage, userDataPrefix)
        await storage.multiRemove(keys.filter((key) => scope === 'all' || !key.startsWith(settingsPrefix)))
      })
  }
}
