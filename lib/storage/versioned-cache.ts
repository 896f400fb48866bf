import * as z from 'zod'

import { hashText } from '../text/hash-text'
import type { CacheStore, CacheWriter } from './cache-writer'

interface VersionedRecord<Value> {
  schemaVersion: number
  value: Value
}

/** Returns the structure of `schema` as text. It cannot see a schema that is used only inside a `transform`. */
export function describeSchema(schema: z.ZodType): string {
  return JSON.stringify(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }))
}

function isVersionedRecord<Value>(record: unknown): record is VersionedRecord<Value> {
  return typeof record === 'object' && record !== null && 'schemaVersion' in record
}

/**
 * Opens cache records that are too large to validate on every read. Each is stored with a hash of `schema`, so a new
 * field changes the version by itself. A record of the current version needs only to pass `hasExpectedShape`. Any other
 * is parsed with `schema`, which fills in the new fields' defaults.
 */
export function openVersionedCache<Value>(
  storage: CacheWriter,
  name: string,
  schema: z.ZodType<Value>,
  hasExpectedShape: (value: Value) => boolean
): CacheStore<Value> {
  let schemaVersion: number | undefined

  // Start-up does not pay for the hash of a store that it does not read.
  function getSchemaVersion(): number {
    schemaVersion ??= hashText(describeSchema(schema))
    return schemaVersion
  }

  function parseRecord(record: unknown): VersionedRecord<Value> {
    // Storage format 1 holds bare values.
    if (!isVersionedRecord<Value>(record)) return createRecord(schema.parse(record))
    const isCurrent = record.schemaVersion === getSchemaVersion() && hasExpectedShape(record.value)
    return isCurrent ? record : createRecord(schema.parse(record.value))
  }

  function createRecord(value: Value): VersionedRecord<Value> {
    return { schemaVersion: getSchemaVersion(), value }
  }

  const records = storage.openCache(name, { parse: parseRecord })
  return {
    read: async (id) => (await records.read(id))?.value ?? null,
    readAll: async () => new Map([...(await records.readAll())].map(([id, { value }]) => [id, value])),
    write: (id, value) => records.write(id, createRecord(value)),
    remove: records.remove
  }
}
