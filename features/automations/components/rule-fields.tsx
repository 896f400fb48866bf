import { type ReactElement, useState } from 'react'
import { type Control, type FieldPathByValue, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/ui/form-text-field'
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet'
import { SelectField } from '@/components/ui/select-field'
import type { TextFieldProps } from '@/components/ui/text-field'

import type { AutomationRule } from '../schemas/automation.schema'
import type { AutomationFormError, AutomationFormValues } from '../schemas/automation-form.schema'

export type RuleControl = Control<AutomationFormValues, unknown, AutomationRule>

interface RuleFieldProps {
  control: RuleControl
  name: FieldPathByValue<AutomationFormValues, string>
  label: string
  hint?: string
}

interface RuleTextFieldProps
  extends RuleFieldProps, Pick<TextFieldProps, 'placeholder' | 'multiline' | 'autoCapitalize'> {
  maxLength: number
}

export function RuleTextField({ maxLength, ...props }: RuleTextFieldProps): ReactElement {
  const { t } = useTranslation('automations')
  return (
    <FormTextField {...props} translateError={(error) => t(`errors.${error as AutomationFormError}`, { maxLength })} />
  )
}

export function RuleSelectField({
  control,
  name,
  label,
  hint,
  options
}: RuleFieldProps & { options: SheetOption<string>[] }): ReactElement {
  const { t } = useTranslation('automations')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  // Whether the action is valid also depends on the trigger and its value.
  const { field, fieldState } = useController({ control, name, rules: { deps: 'action' } })
  const error = fieldState.error?.message as Exclude<AutomationFormError, 'tooLong'> | undefined

  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        error={error && t(`errors.${error}`)}
        value={options.find(({ value }) => value === field.value)?.label ?? null}
        placeholder={t(options.length === 0 ? 'form.noOptions' : 'form.choose')}
        isExpanded={isSheetOpen}
        onPress={() => setIsSheetOpen(options.length > 0)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        options={options}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </>
  )
}
