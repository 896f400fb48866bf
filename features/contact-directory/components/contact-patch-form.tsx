import type { ReactElement } from 'react'
import { useFormState, type Control, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type * as z from 'zod'

import { useDiscardGuard } from '@/components/common/discard-guard'
import { FormScrollView } from '@/components/common/form-scroll-view'
import { Button } from '@/components/ui/button'
import { showToast } from '@/components/ui/toast'
import { useSaveContact } from '@/features/chats/queries/use-save-contact'
import type { ContactPatch } from '@/features/contacts/schemas/contact.schema'
import { useRecordForm } from '@/hooks/use-record-form'

import { type EditableField, useOverwriteGuard } from '../hooks/use-overwrite-guard'

interface ContactPatchFormProps<Values extends FieldValues> {
  contactId: string
  field: EditableField
  schema: z.ZodType<ContactPatch, Values>
  values: Values
  /** Renders the field. `finishEditing` saves it, or only leaves the screen if it is unchanged. */
  children: (control: Control<Values, unknown, ContactPatch>, finishEditing: () => void) => ReactElement
}

/** Edits one field of a contact, and sends only that field. */
export function ContactPatchForm<Values extends FieldValues>({
  contactId,
  field,
  schema,
  values,
  children
}: ContactPatchFormProps<Values>): ReactElement {
  const { t } = useTranslation()
  const { mutate: saveContact, isPending } = useSaveContact(contactId)
  const { control, handleSubmit } = useRecordForm(schema, values).form
  const { isDirty } = useFormState({ control })
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty)
  const { requestSave, isChecking, overwriteDialog } = useOverwriteGuard({
    contactId,
    field,
    siteValue: values[field],
    isEdited: isDirty,
    savePatch: (patch) => saveContact(patch, { onSuccess: finishSave })
  })

  function finishSave(): void {
    showToast({ message: t('saved') })
    leaveScreen()
  }

  function submitForm(): void {
    void handleSubmit(requestSave)()
  }

  const saveButton = (
    <Button label={t('actions.save')} isDisabled={!isDirty} isLoading={isChecking || isPending} onPress={submitForm} />
  )

  return (
    <FormScrollView footer={saveButton}>
      {children(control, isDirty ? submitForm : leaveScreen)}
      {discardDialog}
      {overwriteDialog}
    </FormScrollView>
  )
}
