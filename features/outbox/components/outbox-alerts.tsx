import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { copyText } from '@/components/common/copy-text'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Text } from '@/components/ui/text'
import { showToast } from '@/components/ui/toast'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { reportError } from '@/lib/error-reporter'

import { useOutbox } from '../hooks/use-outbox'
import type { UnsentText } from '../schemas/outbox.schema'

function UnsentTextDialog({ id, contact, text }: UnsentText): ReactElement {
  const { t } = useTranslation('outbox')
  const { unsentTexts } = useOutbox()

  function deleteText(): Promise<void> {
    return unsentTexts.setRecord(id, undefined)
  }

  async function copyAndDeleteText(): Promise<void> {
    if (await copyText(text)) await deleteText()
  }

  return (
    <ConfirmDialog
      isOpen
      isChoiceRequired
      title={t('unsentText.title')}
      message={
        contact ? t('unsentText.message', { name: getContactName(contact) }) : t('unsentText.messageWithoutName')
      }
      confirmLabel={t('unsentText.copy')}
      cancelLabel={t('unsentText.discard')}
      onConfirm={() => void copyAndDeleteText().catch(reportError)}
      onCancel={() => void deleteText().catch(reportError)}
    >
      <Text variant='preview' className='mt-2 rounded-xl bg-surface-muted p-3'>
        {text}
      </Text>
    </ConfirmDialog>
  )
}

/** Reports what has no bubble to show its failure: a reaction, and text for a chat that the user has lost. */
export function OutboxAlerts(): ReactElement | null {
  const { t } = useTranslation('outbox')
  const outbox = useOutbox()
  const [unsentText] = useStore(outbox.unsentTexts.state).values()

  useEffect(
    () =>
      outbox.onSendFailed(({ entry, reason }) => {
        if (entry.content.type === 'reaction')
          showToast({ message: t('reactionFailed', { reason: t(`failure.${reason}`) }) })
      }),
    [outbox, t]
  )
  useEffect(() => outbox.onLateCancellation(() => showToast({ message: t('lateCancellation') })), [outbox, t])

  return unsentText ? <UnsentTextDialog {...unsentText} /> : null
}
