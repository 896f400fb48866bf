import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { showToast } from '@/components/ui/toast'

import { useOutbox } from '../hooks/use-outbox'
import { getErrorCodeText, getFailureText } from '../utils/failure-text'
import { UnsentTextDialog } from './unsent-text-dialog'

/** Reports what has no bubble to show its failure: a reaction, and text for a chat that the user has lost. */
export function OutboxAlerts(): ReactElement | null {
  const { t } = useTranslation('outbox')
  const outbox = useOutbox()
  const [unsentText] = useStore(outbox.unsentTexts.state).values()

  const showReactionFailure = useEffectEvent((reason: string) =>
    showToast({ message: t('reactionFailed', { reason }) })
  )
  useEffect(
    () =>
      outbox.onSendFailed(({ entry, reason }) => {
        if (entry.content.type === 'reaction') showReactionFailure(getFailureText(reason, entry.errorCode))
      }),
    [outbox]
  )
  useEffect(
    () => outbox.onReactionUndelivered((errorCode) => showReactionFailure(getErrorCodeText(errorCode))),
    [outbox]
  )
  useEffect(() => outbox.onLateCancellation(() => showToast({ message: t('lateCancellation') })), [outbox, t])

  return unsentText ? <UnsentTextDialog {...unsentText} /> : null
}
