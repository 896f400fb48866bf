import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField } from '@/components/ui/text-field'

import type { TemplateFormValues } from '../schemas/template-form.schema'
import type { Template } from '../schemas/template.schema'
import { getButtonValue } from '../utils/button-link'
import { getFieldLabel } from '../utils/field-label'
import { renderButton } from '../utils/render-template'
import { getFieldButton, type TemplateTextField } from '../utils/template-fields'

const SINGLE_LINE_STYLE = { minHeight: 48 }

interface TemplateTextInputProps {
  template: Template
  field: TemplateTextField
  control: Control<TemplateFormValues>
  error: string | undefined
  /** Moves the focus to the next field. The last field has none. */
  onNext?: () => void
}

export function TemplateTextInput({ template, field, control, error, onNext }: TemplateTextInputProps): ReactElement {
  const { t } = useTranslation('templates')
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { isTouched }
  } = useController({ control, name: `texts.${field.key}`, defaultValue: '' })
  const button = getFieldButton(template, field)

  return (
    <TextField
      ref={ref}
      label={getFieldLabel(template, field, t)}
      placeholder={t('form.enterText')}
      hint={(button && renderButton(button, getButtonValue(button, value)).url) ?? undefined}
      error={isTouched || value !== '' ? error : undefined}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      // A single-line input would silently join the lines of pasted text.
      multiline
      style={SINGLE_LINE_STYLE}
      autoCapitalize={button ? 'none' : 'sentences'}
      autoCorrect={!button}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
    />
  )
}
