import type { KeyValueStorage } from '@/adapters/key-value-storage'

/** A zod schema, or another parser that throws for an invalid record. */
export interface RecordSchema<Value> {
  parse(record: unknown): Value
}

export interface RecordStore<Value> {
  /** Returns the valid records by ID. A corrupt row is skipped; a failed read rejects. */
  readAll(): Promise<Map<string, Value>>
  read(id: string): Promise<Value | null>
  write(id: string, value: Value): Promise<void>
  remove(id: string): Promise<void>
}

export async function getKeysWithPrefix(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))
}

export async function removeKeysWithPrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  await storage.multiRemove(await getKeysWithPrefix(storage, prefix))
}

/** Stores each record as JSON under its own key, `prefix` + ID. */
export function createRecordStore<Value>(
  storage: KeyValueStorage,
  prefix: string,
  schema: RecordSchema<Value>
): RecordStore<Value> {
  return {
    async readAll() {
      const records = new Map<string, Value>()
      for (const [key, json] of await storage.multiGet(await getKeysWithPrefix(storage, prefix))) {
        const record = json === null ? null : parseRecord(json, schema)
        if (record !== null) records.set(key.slice(prefix.length), record)
      }
      return records
    },
    async read(id) {
      const json = (await storage.multiGet([prefix + id]))[0]?.[1]
      return json ? parseRecord(json, schema) : null
    },
    write: (id, value) => storage.multiSet([[prefix + id, JSON.stringify(value)]]),
    remove: (id) => storage.multiRemove([prefix + id])
  }
}

/** Returns null if `json` is malformed or does not match `schema`. */
export function parseRecord<Value>(json: string, schema: RecordSchema<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(json))
  } catch {
    return null
  }
}
