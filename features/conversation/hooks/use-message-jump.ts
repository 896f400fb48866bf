import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import { type Timeline, useTimeline } from '@/features/outbox/hooks/use-timeline'
import { useErrorMessage } from '@/hooks/use-error-message'
import { isApiError } from '@/lib/api-error'
import type { RootScreenProps } from '@/types/navigation'

const HIGHLIGHT_DURATION_MS = 1800

interface MessageJump {
  /** `latestTimeline`, or the pages around a target that it does not contain. */
  timeline: Timeline
  /** The message that `timeline` was loaded around; undefined while it is `latestTimeline`. */
  aroundMessageId: string | undefined
  targetMessageId: string | undefined
  isLoadingTarget: boolean
  jumpToMessage: (messageId: string) => void
  showLatestTimeline: () => void
}

/** Loads the message in the route's `messageId` param, and clears the param once its highlight has been shown. */
export function useMessageJump(chatId: string, latestTimeline: Timeline): MessageJump {
  const { t } = useTranslation('conversation')
  const getErrorMessage = useErrorMessage()
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>()
  const targetMessageId = useRoute<RootScreenProps<'Chat'>['route']>().params.messageId
  const [requestedMessageId, setRequestedMessageId] = useState<string>()
  const requestedTimeline = useTimeline(chatId, requestedMessageId)

  // Both pages load at once. The newest can add messages above the target, so the list waits for it too.
  const isLatestSettled = latestTimeline.isFetched || latestTimeline.error !== null
  const isFetched = isLatestSettled && requestedTimeline.isFetched
  const error = isLatestSettled ? requestedTimeline.error : null
  const timeline = isFetched ? requestedTimeline : latestTimeline
  const isTargetLoaded = timeline.messages.some(({ id }) => id === targetMessageId)
  const isLoadingTarget = targetMessageId !== undefined && !isTargetLoaded
  const isTargetRequested = requestedMessageId === targetMessageId
  const isTargetMissing = isLoadingTarget && isTargetRequested && (isFetched || error !== null)

  if (isLoadingTarget && !isTargetRequested) setRequestedMessageId(targetMessageId)
  // A request that is no longer needed is dropped, or its late response would move the list.
  if (!isLoadingTarget && requestedMessageId !== undefined && !isFetched) setRequestedMessageId(undefined)

  function clearTarget(): void {
    navigation.setParams({ messageId: undefined })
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

  function showLatestTimeline(): void {
    if (targetMessageId !== undefined) clearTarget()
    setRequestedMessageId(undefined)
  }

  return {
    timeline,
    aroundMessageId: isFetched ? requestedMessageId : undefined,
    targetMessageId,
    isLoadingTarget,
    jumpToMessage: (messageId) => navigation.setParams({ messageId }),
    showLatestTimeline
  }
}
