import * as z from 'zod'

import type { Violation } from './assertions'

/** The contract allows any value in an enumeration that has one of these fallbacks. */
const OPEN_ENUM_FALLBACKS: unknown[] = ['unknown', 'other']

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null
}

/** Returns the object or array schema inside the wrappers of `schema`, or the scalar schema. */
function unwrapSchema(schema: z.core.$ZodType): z.core.$ZodType {
  if (schema instanceof z.ZodPipe) return unwrapSchema(schema.in instanceof z.ZodTransform ? schema.out : schema.in)
  const isWrapper =
    schema instanceof z.ZodCatch ||
    schema instanceof z.ZodDefault ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional
  return isWrapper ? unwrapSchema(schema.unwrap()) : schema
}

function removeFallback(schema: z.core.$ZodType, value: unknown): z.core.$ZodType {
  // The OpenAPI document marks a field that has a fallback as optional.
  if (value === undefined) return schema
  const isAllowed = typeof value === 'string' && OPEN_ENUM_FALLBACKS.includes(z.safeParse(schema, value).data)
  if (schema instanceof z.ZodCatch && !isAllowed) return schema.unwrap()
  if (schema instanceof z.ZodPipe) return z.pipe(schema.in, removeFallback(schema.out, value))
  return schema
}

/**
 * Returns each field of `value` that the app would reject, drop or replace. Parsing alone would miss most of them,
 * because the app's schemas drop invalid items and give invalid fields a fallback.
 */
export function findSchemaViolations(schema: z.core.$ZodType, value: unknown, field: string): Violation[] {
  const innerSchema = unwrapSchema(schema)
  if (isObject(value) && innerSchema instanceof z.ZodArray) {
    return Object.values(value).flatMap((item, index) =>
      findSchemaViolations(innerSchema.element, item, `${field}[${index}]`)
    )
  }
  if (isObject(value) && !Array.isArray(value) && innerSchema instanceof z.ZodObject) {
    return Object.entries(innerSchema.shape).flatMap(([name, fieldSchema]) =>
      findSchemaViolations(fieldSchema, value[name], `${field}.${name}`)
    )
  }
  const issue = z.safeParse(removeFallback(schema, value), value).error?.issues[0]
  return issue ? [{ field, received: value, fix: `Send what openapi.json defines (${issue.message}).` }] : []
}
