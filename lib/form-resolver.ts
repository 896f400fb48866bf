import { toNestErrors } from '@hookform/resolvers'
import type { FieldError, FieldValues, Resolver } from 'react-hook-form'
import type * as z from 'zod'

/**
 * Validates a form with `schema` and reports each field's first issue. Metro resolves `@hookform/resolvers/zod` to
 * CommonJS, so importing that would add a second copy of react-hook-form to the bundle.
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values)
    if (result.success) return { values: result.data, errors: {} }

    const errors: Record<string, FieldError> = {}
    for (const { path, code, message } of result.error.issues) errors[path.join('.')] ??= { type: code, message }
    return { values: {}, errors: toNestErrors(errors, options) }
  }
}
