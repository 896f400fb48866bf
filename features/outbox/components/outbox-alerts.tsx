import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { showToast } from '@/components/ui/toast'
import { type FailureReason, getReasonForErrorCode } from '@/features/messages/utils/failure-reason'

import { useOutbox } from '../hooks/use-outbox'
import { UnsentTextDialog } from './unsent-text-dialog'

/** Reports what has no bubble to show its failure: a reaction, and text for a chat that the user has lost. */
export function OutboxAlerts(): ReactElement | null {
  const { t } = useTranslation('outbox')
  const outbox = useOutbox()
  const [unsentText] = useStore(outbox.unsentTexts.state).values()

  const showReactionFailure = useEffectEvent((reason: FailureReason) =>
    showToast({ message: t('reactionFailed', { reason: t(`failure.${reason}`) }) })
  )
  useEffect(
    () =>
      outbox.onSendFailed(({ entry, reason }) => {
        if (entry.content.type === 'reaction') showReactionFailure(reason)
      }),
    [outbox]
  )
  useEffect(
    () =>
      outbox.onReactionUndelivered((errorCode) => showReactionFailure(getReasonForErrorCode(errorCode) ?? 'unknown')),
    [outbox]
  )
  useEffect(() => outbox.onLateCancellation(() => showToast({ message: t('lateCancellation') })), [outbox, t])

  return unsentText ? <UnsentTextDialog {...unsentText} /> : null
}
