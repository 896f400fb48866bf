import type { ReactElement } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useDiscardGuard } from '@/components/common/discard-guard'
import { FormScrollView } from '@/components/common/form-scroll-view'
import { Button } from '@/components/ui/button'
import { FormTextField } from '@/components/ui/form-text-field'
import { showToast } from '@/components/ui/toast'
import { useUpdateContact } from '@/features/contacts/queries/use-mutations'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { useRecordForm } from '@/hooks/use-record-form'

import { createNameFormSchema } from '../schemas/contact-form.schema'
import { NAME_INPUT_PROPS } from './name-input-props'

export function ContactNameForm({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation(['contact-directory', 'common'])
  const update = useUpdateContact()
  const { control, handleSubmit } = useRecordForm(createNameFormSchema(t), { name: contact.name ?? '' }).form
  const { isDirty } = useFormState({ control })
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty)

  function finishSave(): void {
    showToast({ message: t('common:saved') })
    leaveScreen()
  }

  function saveName(): void {
    void handleSubmit((patch) => update.mutate({ contactId: contact.id, patch }, { onSuccess: finishSave }))()
  }

  const saveButton = (
    <Button label={t('common:actions.save')} isDisabled={!isDirty} isLoading={update.isPending} onPress={saveName} />
  )

  return (
    <FormScrollView footer={saveButton}>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name='name'
        label={t('form.name')}
        hint={t('form.nameHint')}
        enterKeyHint='done'
        onSubmitEditing={isDirty ? saveName : leaveScreen}
      />
      {discardDialog}
    </FormScrollView>
  )
}
