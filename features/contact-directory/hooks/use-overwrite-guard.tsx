import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Text } from '@/components/ui/text'
import { useAccountClient } from '@/context/account-client-context'
import { fetchContact } from '@/features/contacts/api/contacts.api'
import type { ContactPatch } from '@/features/contacts/schemas/contact.schema'

export type EditableField = 'name' | 'note'

interface OverwriteGuardOptions {
  contactId: string
  field: EditableField
  /** The latest known value of `field` on the site. */
  siteValue: string
  isEdited: boolean
  savePatch: (patch: ContactPatch) => void
}

interface OverwriteGuard {
  /** Saves `patch`, but asks first if a teammate has changed the field since the user began to edit it. */
  requestSave: (patch: ContactPatch) => void
  isChecking: boolean
  overwriteDialog: ReactElement | null
}

export function useOverwriteGuard(options: OverwriteGuardOptions): OverwriteGuard {
  const { contactId, field, siteValue, isEdited, savePatch } = options
  const { t } = useTranslation(['contact-directory', 'common'])
  const client = useAccountClient()
  const [conflict, setConflict] = useState<{ patch: ContactPatch; teammateValue: string } | null>(null)
  const [originalValue, setOriginalValue] = useState(siteValue)
  if (!isEdited && originalValue !== siteValue) setOriginalValue(siteValue)

  const check = useMutation({ mutationFn: () => fetchContact(client, contactId, client.signal) })

  function requestSave(patch: ContactPatch): void {
    check.mutate(undefined, {
      onSuccess(contact) {
        const teammateValue = contact[field] ?? ''
        if (['', originalValue, patch[field]].includes(teammateValue)) savePatch(patch)
        else setConflict({ patch, teammateValue })
      }
    })
  }

  const overwriteDialog = conflict && (
    <ConfirmDialog
      isOpen
      title={t('conflict.title')}
      message={t('conflict.message')}
      confirmLabel={t('conflict.replace')}
      cancelLabel={t('common:discardChanges.keepEditing')}
      onCancel={() => setConflict(null)}
      onConfirm={() => {
        setConflict(null)
        savePatch(conflict.patch)
      }}
    >
      <Text variant='preview' className='mt-2 rounded-xl bg-surface-muted p-3'>
        {conflict.teammateValue}
      </Text>
    </ConfirmDialog>
  )

  return { requestSave, isChecking: check.isPending, overwriteDialog }
}
