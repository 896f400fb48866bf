import type { CacheStore, CacheWriter } from './cache-writer'
import type { RecordSchema } from './record-store'

interface VersionedRecord<Stored> {
  schemaVersion: number
  value: Stored
}

export interface CacheFormat<Value, Stored> {
  /** Validates a `Stored` value of any version. */
  schema: RecordSchema<Value>
  /** A hash of the structure of `schema`. `test/integration/cache-schemas.test.ts` computes it. */
  schemaVersion: number
  encode(value: Value): Stored
  /** Reverses `encode`, without validation. */
  decode(stored: Stored): Value
  hasExpectedShape(value: Value): boolean
}

function isVersionedRecord<Stored>(record: unknown): record is VersionedRecord<Stored> {
  return typeof record === 'object' && record !== null && 'schemaVersion' in record
}

/**
 * Opens cache records that are too large to validate on every read. A record of the current `schemaVersion` needs only
 * to pass `hasExpectedShape`. Any other is parsed with `schema`, which fills in the new fields' defaults.
 */
export function openVersionedCache<Value, Stored>(
  storage: CacheWriter,
  name: string,
  { schema, schemaVersion, encode, decode, hasExpectedShape }: CacheFormat<Value, Stored>
): CacheStore<Value> {
  function parseRecord(record: unknown): Value {
    // Storage format 1 holds bare values.
    if (!isVersionedRecord<Stored>(record)) return schema.parse(record)
    if (record.schemaVersion !== schemaVersion) return schema.parse(record.value)
    const value = decode(record.value)
    return hasExpectedShape(value) ? value : schema.parse(record.value)
  }

  return storage.openCache(name, { parse: parseRecord }, (value) => ({ schemaVersion, value: encode(value) }))
}
