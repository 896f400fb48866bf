import * as z from 'zod'

import { reportDroppedRecords } from './dropped-records'

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/
const INDEX_PATTERN = /^\d+$/
const TRUE_SPELLINGS: unknown[] = [1, '1', 'true']
/** PHP converts `false` to an empty string. */
const FALSE_SPELLINGS: unknown[] = [0, '0', 'false', '']

// Database drivers return numbers and booleans as strings, and PHP has one type for lists and maps. The schemas below
// convert each spelling that has a single meaning. `withParser` lets a proper value skip the conversion, which would
// triple the time to parse it.

function convertInteger(value: unknown): unknown {
  return Number.isSafeInteger(value) ? String(value) : value
}

function convertDecimalText(value: unknown): unknown {
  return typeof value === 'string' && DECIMAL_PATTERN.test(value) ? Number(value) : value
}

function convertBooleanSpelling(value: unknown): unknown {
  if (TRUE_SPELLINGS.includes(value)) return true
  return FALSE_SPELLINGS.includes(value) ? false : value
}

/** Also accepts an integer, unless it is too large to have been parsed exactly. */
export const stringSchema = z.withParser(z.preprocess(convertInteger, z.string()), (value) =>
  typeof value === 'string' ? value : z.INVALID
)

/** IDs and cursors are opaque, so any string is one. */
export const idSchema = stringSchema

export function createNumberSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(convertDecimalText, schema)
}

export const numberSchema = z.withParser(createNumberSchema(z.number()), (value) =>
  Number.isFinite(value) ? Number(value) : z.INVALID
)

export const booleanSchema = z.withParser(z.preprocess(convertBooleanSpelling, z.boolean()), (value) =>
  typeof value === 'boolean' ? value : z.INVALID
)

/** Accepts the lower-case `names` in any letter case. */
export function createEnumSchema<const Name extends string>(names: readonly Name[]): z.ZodType<Name> {
  const schema: z.ZodType<Name> = z.preprocess(
    (value) => (typeof value === 'string' ? value.toLowerCase() : value),
    z.enum(names)
  )
  const namesByValue = new Map<unknown, Name>(names.map((name) => [name, name]))
  return z.withParser(schema, (value) => namesByValue.get(value) ?? z.INVALID)
}

/** PHP serialises a list with gaps in its indexes as an object. */
function convertIndexedObject(value: unknown): unknown {
  const isIndexed =
    typeof value === 'object' && value !== null && Object.keys(value).every((key) => INDEX_PATTERN.test(key))
  return isIndexed ? Object.values(value) : value
}

export function createArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess(convertIndexedObject, z.array(itemSchema))
}

/** PHP serialises a map as an array if it is empty or its keys count up from 0. */
export function createRecordSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Record<string, Value>> {
  return z.preprocess((value) => (Array.isArray(value) ? { ...value } : value), z.record(z.string(), valueSchema))
}

const NORMALIZED_TIMESTAMP_PATTERN = z.regexes.datetime({ precision: 3 })

/** Rewrites the offsets `+0100` and `+01`, which PHP and PostgreSQL produce, as `+01:00`. */
function expandUtcOffset(timestamp: string): string {
  if (timestamp.endsWith('Z')) return timestamp
  return timestamp.replace(/([+-]\d\d)(\d\d)?$/, (_offset, hours, minutes = '00') => `${hours}:${minutes}`)
}

/** RFC 3339 allows a space in place of the `T`, and ISO 8601 a time without seconds. zod allows neither. */
function expandTime(timestamp: string): string {
  return timestamp.replace(' ', 'T').replace(/T\d\d:\d\d(?!:)/, '$&:00')
}

/** Accepts any UTC offset and yields `Date.toISOString()` form, so timestamps compare and sort as strings. */
export const timestampSchema = z.withParser(
  z
    .string()
    .overwrite(expandUtcOffset)
    .overwrite(expandTime)
    .check(z.iso.datetime({ offset: true, abort: true }))
    .overwrite((timestamp) => new Date(timestamp).toISOString()),
  (value) => (typeof value === 'string' && NORMALIZED_TIMESTAMP_PATTERN.test(value) ? value : z.INVALID)
)

/** A field that the site may omit or set to null; both parse as null. */
export function createNullableSchema<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null)
}

/** A field that parses as `fallback` if it is missing or invalid. Records share that value, so never mutate it. */
export function createFallbackSchema<Value>(
  schema: z.ZodType<Value>,
  fallback: NoInfer<z.util.NoUndefined<Value>>
): z.ZodDefault<z.ZodType<Value>> {
  return schema.catch(fallback).default(() => fallback)
}

/** Like `createNullableSchema`, but an invalid value also parses as null. */
export function createLenientNullableSchema<Value>(schema: z.ZodType<Value>): z.ZodDefault<z.ZodType<Value | null>> {
  return createFallbackSchema(schema.nullable(), null)
}

function dropInvalidItems(value: unknown, itemSchema: z.ZodType, shouldReportDrops: boolean): unknown {
  const items = convertIndexedObject(value)
  if (!Array.isArray(items)) return items

  const errors = items.map((item) => itemSchema.safeParse(item).error)
  const validItems = items.filter((_item, index) => errors[index] === undefined)
  const issue = errors.find((error) => error !== undefined)?.issues[0]
  if (issue && shouldReportDrops) {
    const keptCount = validItems.length
    reportDroppedRecords({ field: issue.path.join('.') || 'items', droppedCount: items.length - keptCount, keptCount })
  }
  return validItems
}

/** An array that drops each item which fails `itemSchema`, so one invalid item never rejects the others. */
export function createLenientArraySchema<Item>(
  itemSchema: z.ZodType<Item>,
  { shouldReportDrops = true }: { shouldReportDrops?: boolean } = {}
): z.ZodType<Item[]> {
  const arraySchema = z.array(itemSchema)
  const schema = z.preprocess((value) => dropInvalidItems(value, itemSchema, shouldReportDrops), arraySchema)
  return z.withParser(schema, (value) => (Array.isArray(value) && arraySchema.safeParse(value).data) || z.INVALID)
}

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

type PageSchema<Item> = z.ZodObject<{ items: z.ZodType<Item[]>; nextCursor: z.ZodType<string | null> }>

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): PageSchema<Item> {
  return z.object({ items: createLenientArraySchema(itemSchema), nextCursor: createNullableSchema(idSchema) })
}
