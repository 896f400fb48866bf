import type { ReactElement } from 'react'
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form'

import { TextField, type TextFieldProps } from './text-field'

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
  /** Converts the validation message to user text, for schemas whose messages are translation keys. */
  translateError?: (message: string) => string
}

/** A `TextField` bound to one react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  translateError,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState
  } = useController({ control, name })
  const message = fieldState.error?.message
  const error = message !== undefined && translateError ? translateError(message) : message

  return <TextField {...props} ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error} />
}
