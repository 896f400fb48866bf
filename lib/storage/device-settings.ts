import type { KeyValueStorage } from '@/adapters/key-value-storage'

import { createRecordStore, type RecordSchema, type RecordStore } from './record-store'

const DEVICE_SETTINGS_PREFIX = 'settings:'

/** Opens records that belong to the phone and outlive every account. */
export function openDeviceSettings<Value>(storage: KeyValueStorage, schema: RecordSchema<Value>): RecordStore<Value> {
  return createRecordStore(storage, DEVICE_SETTINGS_PREFIX, schema)
}

export async function deleteAllExceptDeviceSettings(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys()
  await storage.multiRemove(keys.filter((key) => !key.startsWith(DEVICE_SETTINGS_PREFIX)))
}
