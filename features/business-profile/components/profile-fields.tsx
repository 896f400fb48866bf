import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/ui/form-text-field'
import type { TextFieldProps } from '@/components/ui/text-field'

import {
  MAX_ABOUT_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_WEBSITE_LENGTH
} from '../schemas/business-profile.schema'
import type { ProfileFormError, ProfileFormOutput, ProfileFormValues } from '../schemas/profile-form.schema'

export type ProfileControl = Control<ProfileFormValues, unknown, ProfileFormOutput>

interface FieldDefinition {
  name: keyof ProfileFormValues
  maxLength: number
  inputProps: Partial<TextFieldProps>
}

const ADDRESS_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const

const FIELDS: FieldDefinition[] = [
  { name: 'about', maxLength: MAX_ABOUT_LENGTH, inputProps: { multiline: true, characterLimit: MAX_ABOUT_LENGTH } },
  {
    name: 'description',
    maxLength: MAX_DESCRIPTION_LENGTH,
    inputProps: { multiline: true, characterLimit: MAX_DESCRIPTION_LENGTH }
  },
  { name: 'email', maxLength: MAX_EMAIL_LENGTH, inputProps: { ...ADDRESS_INPUT_PROPS, inputMode: 'email' } },
  { name: 'website', maxLength: MAX_WEBSITE_LENGTH, inputProps: { ...ADDRESS_INPUT_PROPS, inputMode: 'url' } },
  { name: 'secondWebsite', maxLength: MAX_WEBSITE_LENGTH, inputProps: { ...ADDRESS_INPUT_PROPS, inputMode: 'url' } }
]

export interface ProfileFieldsProps {
  control: ProfileControl
  isSaving: boolean
}

export function ProfileField({
  control,
  isSaving,
  name,
  maxLength,
  inputProps
}: ProfileFieldsProps & FieldDefinition): ReactElement {
  const { t } = useTranslation('business-profile')

  return (
    <FormTextField
      {...inputProps}
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      placeholder={t(`placeholders.${name}`)}
      readOnly={isSaving}
      translateError={(error) => t(`errors.${error as ProfileFormError}`, { maxLength })}
    />
  )
}

export function ProfileFields(props: ProfileFieldsProps): ReactElement[] {
  return FIELDS.map((field) => <ProfileField key={field.name} {...props} {...field} />)
}
