import * as z from 'zod'

/** IDs are opaque, so any string is one. */
export const idSchema = z.string()

const NORMALIZED_TIMESTAMP_LENGTH = '2000-01-01T00:00:00.000Z'.length

/** Rewrites the offsets `+0100` and `+01`, which PHP and PostgreSQL produce, as `+01:00`. */
function expandUtcOffset(timestamp: string): string {
  if (timestamp.endsWith('Z')) return timestamp
  return timestamp.replace(/([+-]\d\d)(\d\d)?$/, (_offset, hours, minutes = '00') => `${hours}:${minutes}`)
}

/** ISO 8601 allows a time without seconds, but zod requires them. */
function addMissingSeconds(timestamp: string): string {
  return timestamp.replace(/T\d\d:\d\d(?!:)/, '$&:00')
}

function normalizeTimestamp(timestamp: string): string {
  // Start-up parses thousands of stored timestamps, which are already normalised.
  const isNormalized = timestamp.length === NORMALIZED_TIMESTAMP_LENGTH && timestamp.endsWith('Z')
  return isNormalized ? timestamp : new Date(timestamp).toISOString()
}

/** Accepts any UTC offset and yields `Date.toISOString()` form, so timestamps compare and sort as strings. */
export const timestampSchema = z
  .string()
  .overwrite(expandUtcOffset)
  .overwrite(addMissingSeconds)
  .check(z.iso.datetime({ offset: true, abort: true }))
  .overwrite(normalizeTimestamp)

/** A field that the site may omit or set to null; both parse as null. */
export function createNullableSchema<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null)
}

/** An array that drops each item which fails `itemSchema`, so one invalid item never rejects the others. */
export function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((item) => {
      const result = itemSchema.safeParse(item)
      return result.success ? [result.data] : []
    })
  )
}

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

type PageSchema<Item> = z.ZodObject<{ items: z.ZodType<Item[]>; nextCursor: z.ZodType<string | null> }>

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): PageSchema<Item> {
  return z.object({ items: createLenientArraySchema(itemSchema), nextCursor: createNullableSchema(z.string()) })
}
