import type { KeyValueStorage } from '@/adapters/key-value-storage'

export type StorageErrorKind = 'read_failed' | 'write_failed' | 'newer_version'

export class StorageError extends Error {
  override readonly name = 'StorageError'
  readonly kind: StorageErrorKind

  constructor(kind: StorageErrorKind, cause: unknown) {
    super(`Storage operation failed: kind=${kind}, cause=${String(cause)}`, { cause })
    this.kind = kind
  }
}

function throwReadError(cause: unknown): never {
  throw new StorageError('read_failed', cause)
}

function throwWriteError(cause: unknown): never {
  throw new StorageError('write_failed', cause)
}

/** Wraps `storage` so that every failure is a `StorageError`, which has its own user text. */
export function wrapStorageErrors(storage: KeyValueStorage): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys().catch(throwReadError),
    multiGet: (keys) => storage.multiGet(keys).catch(throwReadError),
    multiSet: (entries) => storage.multiSet(entries).catch(throwWriteError),
    multiRemove: (keys) => storage.multiRemove(keys).catch(throwWriteError)
  }
}
