import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form'
import type * as z from 'zod'

interface RecordForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>
  /** What the form would submit without an edit, so that normalised text is no change. Undefined if that is invalid. */
  uneditedOutput: Output | undefined
}

/** A form for a record that teammates also edit. Each field follows `values` until the user edits it. */
export function useRecordForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  values: Values,
  options?: Pick<UseFormProps, 'mode' | 'delayError'>
): RecordForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    ...options,
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    resolver: zodResolver(schema)
  })
  return { form, uneditedOutput: schema.safeParse(values).data }
}
