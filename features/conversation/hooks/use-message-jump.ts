import { useNavigation, useRoute } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import { messageKeys } from '@/features/messages/queries/keys'
import { useSurroundingPage } from '@/features/messages/queries/use-queries'
import type { Message } from '@/features/messages/schemas/message.schema'
import { type Timeline, useTimeline } from '@/features/outbox/hooks/use-timeline'
import { useErrorMessage } from '@/hooks/use-error-message'
import { isApiError } from '@/lib/network/api-error'
import type { RootScreenProps } from '@/types/navigation'

const HIGHLIGHT_DURATION_MS = 1800

interface MessageJump {
  /** The latest pages, or the pages around a target that they do not contain. */
  timeline: Timeline
  /** The message that `timeline` was loaded around; undefined for the latest pages. */
  aroundMessageId: string | undefined
  targetMessageId: string | undefined
  /** The target as Search found it, which is known before its page has loaded. */
  targetPreview: Message | undefined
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
  const targetPreview = useQueryClient().getQueryData<Message>(messageKeys.jumpTarget(chatId, targetMessageId))
  const [aroundMessageId, setAroundMessageId] = useState<string>()
  const timeline = useTimeline(chatId, aroundMessageId)
  const isTargetLoaded = timeline.messages.some(({ id }) => id === targetMessageId)
  const isLoadingTarget = targetMessageId !== undefined && !isTargetLoaded

  // The list keeps its pages until the target's page has arrived, so a slow or failed jump does not move it.
  const { isFetched, error } = useSurroundingPage(chatId, isLoadingTarget ? targetMessageId : undefined)
  // The newest page loads in parallel and may contain the target, so the jump waits for it too.
  const isLatestSettled = latestTimeline.isFetched || latestTimeline.error !== null
  const needsSurroundingPage = isLoadingTarget && isLatestSettled
  const isTargetMissing = needsSurroundingPage && (error !== null || aroundMessageId === targetMessageId)

  if (needsSurroundingPage && isFetched && !isTargetMissing) setAroundMessageId(targetMessageId)
  // A cache reset deletes the pages.
  if (aroundMessageId !== undefined && !timeline.isFetched) setAroundMessageId(undefined)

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
    setAroundMessageId(undefined)
  }

  return {
    timeline,
    aroundMessageId,
    targetMessageId,
    targetPreview,
    isLoadingTarget,
    jumpToMessage: (messageId) => navigation.setParams({ messageId }),
    showLatestTimeline
  }
}
