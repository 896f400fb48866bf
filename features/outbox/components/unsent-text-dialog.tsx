import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { copyText } from '@/components/common/copy-text'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Text } from '@/components/ui/text'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { reportError } from '@/lib/error-reporter'
import { mergeClassNames } from '@/lib/ui/class-names'

import { useOutbox } from '../hooks/use-outbox'
import type { UnsentText } from '../schemas/draft.schema'

export function UnsentTextDialog({ id, kind, contact, text }: UnsentText): ReactElement {
  const { t } = useTranslation('outbox')
  const { unsentTexts } = useOutbox()
  const isNote = kind === 'note'
  // The label is copied too, so that the teammate who receives the note does not send it to the customer.
  const labelledText = isNote ? t('unsentNote.labelledText', { text }) : text

  function deleteText(): Promise<void> {
    return unsentTexts.setRecord(id, undefined)
  }

  async function copyAndDeleteText(): Promise<void> {
    if (await copyText(labelledText)) await deleteText()
  }

  return (
    <ConfirmDialog
      isOpen
      isChoiceRequired
      title={t(isNote ? 'unsentNote.title' : 'unsentText.title')}
      message={
        contact ? t('unsentText.message', { name: getContactName(contact) }) : t('unsentText.messageWithoutName')
      }
      confirmLabel={t(isNote ? 'unsentNote.copy' : 'unsentText.copy')}
      cancelLabel={t('unsentText.discard')}
      onConfirm={() => void copyAndDeleteText().catch(reportError)}
      onCancel={() => void deleteText().catch(reportError)}
    >
      <Text
        variant='preview'
        className={mergeClassNames('mt-2 rounded-xl p-3', isNote ? 'bg-note-container' : 'bg-surface-muted')}
      >
        {labelledText}
      </Text>
    </ConfirmDialog>
  )
}
