import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import { useMessagePage } from '@/features/messages/queries/use-queries'
import type { TimelineItem } from '@/features/outbox/utils/timeline'
import { useErrorMessage } from '@/hooks/use-error-message'
import { isApiError } from '@/lib/network/api-error'
import type { RootScreenProps } from '@/types/navigation'

const HIGHLIGHT_DURATION_MS = 1800

export interface MessageJump {
  /** The message to centre and highlight, once it is loaded. */
  target: TimelineItem | undefined
  isLoadingTarget: boolean
  jumpToMessage: (messageId: string) => void
  clearTarget: () => void
}

/**
 * Loads the message in the route's `messageId` param together with its neighbours, and clears the param once its
 * highlight has been shown among them.
 */
export function useMessageJump(chatId: string, items: TimelineItem[]): MessageJump {
  const { t } = useTranslation('conversation')
  const getErrorMessage = useErrorMessage()
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>()
  const { messageId } = useRoute<RootScreenProps<'Chat'>['route']>().params

  const index = messageId ? items.findIndex((item) => item.type !== 'gap' && item.id === messageId) : -1
  const target = items[index]
  const hasNeighbors = target !== undefined && items[index - 1]?.type !== 'gap' && items[index + 1]?.type !== 'gap'
  const page = useMessagePage(chatId, messageId && !hasNeighbors ? { aroundMessageId: messageId } : null)
  const isComplete = hasNeighbors || (target !== undefined && page.isSuccess)
  const isLoadingTarget = messageId !== undefined && target === undefined
  const isTargetMissing = isLoadingTarget && page.isFetched

  function clearTarget(): void {
    if (messageId !== undefined) navigation.setParams({ messageId: undefined })
  }

  const endHighlight = useEffectEvent(clearTarget)
  useEffect(() => {
    if (!isComplete) return
    const timer = setTimeout(() => endHighlight(), HIGHLIGHT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isComplete, messageId])

  const reportMissingTarget = useEffectEvent(() => {
    const isNotFound = page.error === null || isApiError(page.error, 'not_found')
    showToast({ message: isNotFound ? t('history.messageMissing') : getErrorMessage(page.error) })
    clearTarget()
  })
  useEffect(() => {
    if (isTargetMissing) reportMissingTarget()
  }, [isTargetMissing])

  return { target, isLoadingTarget, clearTarget, jumpToMessage: (id) => navigation.setParams({ messageId: id }) }
}
