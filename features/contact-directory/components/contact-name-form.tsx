import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/ui/form-text-field'
import type { Contact } from '@/features/contacts/schemas/contact.schema'

import { createNameFormSchema } from '../schemas/contact-form.schema'
import { ContactPatchForm } from './contact-patch-form'
import { NAME_INPUT_PROPS } from './name-input-props'

export function ContactNameForm({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation('contact-directory')

  return (
    <ContactPatchForm
      contactId={contact.id}
      field='name'
      schema={createNameFormSchema(t)}
      values={{ name: contact.name ?? '' }}
    >
      {(control, finishEditing) => (
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name='name'
          label={t('form.name')}
          hint={t('form.nameHint')}
          enterKeyHint='done'
          onSubmitEditing={finishEditing}
        />
      )}
    </ContactPatchForm>
  )
}
