import type { ReactElement } from 'react'

import { countCharacters } from '@/lib/text/text-length'
import { mergeClassNames } from '@/lib/ui/class-names'

import { CharacterCounter } from './character-counter'
import { Field, type FieldProps } from './field'
import { TextInput, type TextInputProps } from './text-input'

export interface TextFieldProps extends TextInputProps, Pick<FieldProps, 'label' | 'error' | 'hint'> {
  /** Shows a counter. Longer text is kept, so that validation can refuse it without cutting it. */
  characterLimit?: number
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const counter = characterLimit !== undefined && (
    <CharacterCounter count={countCharacters(inputProps.value ?? '')} limit={characterLimit} />
  )

  return (
    <Field label={label} error={error} hint={hint} labelAccessory={counter} className={className}>
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={mergeClassNames(
          'min-h-12 rounded-xl border px-3.5 py-3',
          error === undefined ? 'border-control-border focus:border-action-text' : 'border-danger-text',
          inputProps.multiline && 'min-h-24'
        )}
        {...inputProps}
      />
    </Field>
  )
}
