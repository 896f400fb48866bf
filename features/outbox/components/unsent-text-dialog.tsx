import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { copyText } from '@/components/common/copy-text'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Text } from '@/components/ui/text'
import { TextButton } from '@/components/ui/text-button'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { reportError } from '@/lib/error-reporter'

import { useOutbox } from '../hooks/use-outbox'
import type { UnsentText } from '../schemas/draft.schema'

/** Replies and notes are copied separately, so that pasting a reply cannot send a note to the customer. */
export function UnsentTextDialog({ id, contact, text, noteText }: UnsentText): ReactElement {
  const { t } = useTranslation(['outbox', 'common'])
  const { unsentTexts } = useOutbox()
  const hasReply = text !== ''
  const hasNote = noteText !== ''
  const hasTwoTexts = hasReply && hasNote
  const labelledNote = t('unsentNote.labelledText', { text: noteText })

  function deleteText(): Promise<void> {
    return unsentTexts.setRecord(id, undefined)
  }

  async function copyFirstText(): Promise<void> {
    const isCopied = await copyText(hasReply ? text : labelledNote)
    // The clipboard holds one text, so two stay available until the user closes the dialog.
    if (isCopied && !hasTwoTexts) await deleteText()
  }

  return (
    <ConfirmDialog
      isOpen
      isChoiceRequired
      title={t(hasReply ? 'unsentText.title' : 'unsentNote.title')}
      message={
        contact ? t('unsentText.message', { name: getContactName(contact) }) : t('unsentText.messageWithoutName')
      }
      confirmLabel={t(hasReply ? 'unsentText.copy' : 'unsentNote.copy')}
      cancelLabel={t(hasTwoTexts ? 'common:actions.done' : 'unsentText.discard')}
      onConfirm={() => void copyFirstText().catch(reportError)}
      onCancel={() => void deleteText().catch(reportError)}
    >
      {hasReply && (
        <Text variant='preview' className='mt-2 rounded-xl bg-surface-muted p-3'>
          {text}
        </Text>
      )}
      {hasNote && (
        <View className='rounded-xl bg-note-container p-3'>
          <Text variant='preview'>{labelledNote}</Text>
          {hasTwoTexts && (
            <TextButton
              label={t('unsentNote.copy')}
              color='noteAccent'
              onPress={() => void copyText(labelledNote)}
              className='-mb-2 self-end'
            />
          )}
        </View>
      )}
    </ConfirmDialog>
  )
}
