import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import { useMessagePage } from '@/features/messages/queries/use-queries'
import type { Message } from '@/features/messages/schemas/message.schema'
import { useErrorMessage } from '@/hooks/use-error-message'
import { isApiError } from '@/lib/network/api-error'
import type { RootScreenProps } from '@/types/navigation'

const HIGHLIGHT_DURATION_MS = 1800

interface MessageJump {
  targetMessageId: string | undefined
  isLoadingTarget: boolean
  jumpToMessage: (messageId: string) => void
  clearTarget: () => void
}

/** Loads the message in the route's `messageId` param, and clears the param once its highlight has been shown. */
export function useMessageJump(chatId: string, messages: Message[]): MessageJump {
  const { t } = useTranslation('conversation')
  const getErrorMessage = useErrorMessage()
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>()
  const targetMessageId = useRoute<RootScreenProps<'Chat'>['route']>().params.messageId
  const isTargetLoaded = targetMessageId !== undefined && messages.some(({ id }) => id === targetMessageId)
  const isLoadingTarget = targetMessageId !== undefined && !isTargetLoaded
  const { error, isFetched } = useMessagePage(chatId, isLoadingTarget ? { aroundMessageId: targetMessageId } : null)
  const isTargetMissing = isLoadingTarget && isFetched

  function clearTarget(): void {
    if (targetMessageId !== undefined) navigation.setParams({ messageId: undefined })
  }

  const endHighlight = useEffectEvent(clearTarget)
  useEffect(() => {
    if (!isTargetLoaded) return
    const timer = setTimeout(() => endHighlight(), HIGHLIGHT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isTargetLoaded, targetMessageId])

  const reportMissingTarget = useEffectEvent(() => {
    const isNotFound = error === null || isApiError(error, 'not_found')
    showToast({ message: isNotFound ? t('history.messageMissing') : getErrorMessage(error) })
    clearTarget()
  })
  useEffect(() => {
    if (isTargetMissing) reportMissingTarget()
  }, [isTargetMissing])

  return {
    targetMessageId,
    isLoadingTarget,
    clearTarget,
    jumpToMessage: (messageId) => navigation.setParams({ messageId })
  }
}
