import * as z from 'zod'

import type { KeyValueStorage } from '@/adapters/key-value-storage'

import { createRecordStore, type RecordStore } from './record-store'
import { StorageError } from './storage-error'

const STORAGE_VERSION = 1

function openFormatRecords(storage: KeyValueStorage): RecordStore<number> {
  return createRecordStore(storage, 'format:', z.number())
}

/** Rejects data written by a newer release, which this one could misread and then overwrite. */
export async function checkStorageVersion(storage: KeyValueStorage): Promise<void> {
  const storedVersion = await openFormatRecords(storage).read('version')
  if (storedVersion !== null && storedVersion > STORAGE_VERSION) {
    throw new StorageError('newer_version', `expected at most version ${STORAGE_VERSION}, received ${storedVersion}`)
  }
}

export function writeStorageVersion(storage: KeyValueStorage): Promise<void> {
  return openFormatRecords(storage).write('version', STORAGE_VERSION)
}
