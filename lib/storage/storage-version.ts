import * as z from 'zod'

import type { KeyValueStorage } from '@/adapters/key-value-storage'

import { createRecordStore, type RecordStore } from './record-store'
import { StorageError } from './storage-error'

const STORAGE_VERSION = 2

function openFormatRecords(storage: KeyValueStorage): RecordStore<number> {
  return createRecordStore(storage, 'format:', z.number())
}

/**
 * Rejects data written by a newer release, which this one could misread and then overwrite. Raises an older version, so
 * that an older release does the same. Each store migrates its own records when it reads them.
 */
export async function checkStorageVersion(storage: KeyValueStorage): Promise<void> {
  const storedVersion = await openFormatRecords(storage).read('version')
  if (storedVersion !== null && storedVersion > STORAGE_VERSION) {
    throw new StorageError('newer_version', `expected at most version ${STORAGE_VERSION}, received ${storedVersion}`)
  }
  // A full disk must not keep the app from opening. The next launch repeats the write.
  if (storedVersion !== null && storedVersion < STORAGE_VERSION)
    await Promise.allSettled([writeStorageVersion(storage)])
}

export function writeStorageVersion(storage: KeyValueStorage): Promise<void> {
  return openFormatRecords(storage).write('version', STORAGE_VERSION)
}
