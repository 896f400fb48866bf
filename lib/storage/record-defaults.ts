import type * as z from 'zod'

export interface RecordDefaults<Value> {
  /** Returns `record` without the fields that have their default value. `schema` parses the result as `record`. */
  omitDefaults(record: Value): Partial<Value>
  /** Reverses `omitDefaults`, without validation. */
  restoreDefaults(record: Partial<Value>): Value
}

function isEmptyArray(value: unknown): boolean {
  return Array.isArray(value) && value.length === 0
}

/** Most fields of a message are null. Storage omits them, which halves the JSON to write and to parse. */
export function createRecordDefaults<Value extends object>(
  schema: z.ZodObject & z.ZodType<Value>
): RecordDefaults<Value> {
  // A required field has the value undefined.
  const defaultEntries = Object.entries(schema.shape).map(([name, field]) => [name, field.safeParse(undefined).data])
  const defaults: Value = Object.fromEntries(defaultEntries)

  return {
    restoreDefaults: (record) => ({ ...defaults, ...record }),
    omitDefaults(record) {
      const fields: Partial<Value> = {}
      for (const name in record) {
        const value = record[name]
        const isDefault = value === defaults[name] || (isEmptyArray(value) && isEmptyArray(defaults[name]))
        if (!isDefault) fields[name] = value
      }
      return fields
    }
  }
}
