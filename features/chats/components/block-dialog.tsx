import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { showToast } from '@/components/ui/toast'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'

import { useSaveContact } from '../queries/use-save-contact'

/** Asks before it blocks `contact`, or unblocks one who was blocked when it opened. */
export function BlockDialog({ contact, onClose }: { contact: Contact; onClose: () => void }): ReactElement {
  const { t } = useTranslation('contacts')
  const { mutateAsync: saveContact, isPending } = useSaveContact(contact.id)
  // A teammate's change must not reverse the question under the user's finger.
  const [action] = useState<'block' | 'unblock'>(contact.isBlocked ? 'unblock' : 'block')
  const name = getContactName(contact)

  function finishAction(): void {
    showToast({ message: t(`${action}.done`, { name }) })
    onClose()
  }

  return (
    <ConfirmDialog
      isOpen
      title={t(`${action}.title`, { name })}
      message={t(`${action}.message`)}
      confirmLabel={t(`${action}.confirm`)}
      isDestructive={action === 'block'}
      isLoading={isPending}
      // The mutation reports its own failure.
      onConfirm={() => void saveContact({ isBlocked: action === 'block' }).then(finishAction, onClose)}
      onCancel={onClose}
    />
  )
}
