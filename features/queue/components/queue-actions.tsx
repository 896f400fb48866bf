import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/ui/button'
import { useAccountClient } from '@/context/account-client-context'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { isWaiting } from '@/features/chats/utils/chat-filters'
import type { TimelineContent } from '@/features/outbox/utils/timeline'
import { useClock } from '@/hooks/use-clock'
import { useClockOffsetMs } from '@/hooks/use-clock-offset'
import { useIsCompactHeight } from '@/hooks/use-is-compact-height'
import { mergeClassNames } from '@/lib/ui/class-names'

import { useCloseChat } from '../hooks/use-close-chat'
import { useQueueNavigation } from '../hooks/use-queue-navigation'
import { useQueuePrefetch } from '../hooks/use-queue-prefetch'
import { useQueuedChats } from '../hooks/use-queued-chats'
import { useQueue } from '../store/queue'
import { createCloseRequest, isAnswered, isFollowUpUnanswered } from '../utils/reply-state'
import { NextChatButton } from './next-chat-button'

/**
 * The buttons after a chat's last message. Only an answered chat can be closed here, and the queue opens only
 * unanswered ones, so a repeated tap cannot close the next chat.
 */
export function QueueActions({ chat, timeline }: { chat: Chat; timeline: TimelineContent }): ReactElement | null {
  const { t } = useTranslation('queue')
  const { userId } = useAccountClient()
  const queue = useQueue()
  const deferredClose = useStore(queue.closes.state, (closes) => closes.get(chat.id))
  const otherChats = useQueuedChats().filter(({ id }) => id !== chat.id)
  const closeChat = useCloseChat()
  const showChat = useQueueNavigation()
  const isCompactHeight = useIsCompactHeight()
  const clockOffsetMs = useClockOffsetMs()
  useQueuePrefetch(otherChats)

  const [nextChat] = otherChats
  const isFollowUpDue = useClock((nowMs) => isFollowUpUnanswered(chat, timeline.messages, nowMs + clockOffsetMs))
  const hasAnswer = !isFollowUpDue && isAnswered(chat, timeline.messages, userId)
  const isCloseWaiting = deferredClose?.stage === 'waiting' && !deferredClose.isUndone
  const canClose = hasAnswer && chat.status === 'open' && !isCloseWaiting
  const isUnanswered = isFollowUpDue || (!hasAnswer && isWaiting(chat))

  function openNextChat(): void {
    queue.skipChat(chat.id)
    showChat(nextChat?.id)
  }

  function closeAndOpenNextChat(): void {
    closeChat(createCloseRequest(chat, timeline))
    queue.isFinished.setState(nextChat === undefined)
    openNextChat()
  }

  if (!canClose && (!nextChat || isCompactHeight)) return null
  return (
    <View
      className={mergeClassNames('flex-row flex-wrap gap-2 px-3 pt-3', canClose ? 'justify-center' : 'justify-end')}
    >
      {canClose && (
        <Button
          size='small'
          icon='checkmark'
          label={t(nextChat ? 'closeAndNext' : 'closeChat')}
          onPress={closeAndOpenNextChat}
          className='max-w-full gap-1.5 rounded-full'
        />
      )}
      {nextChat && (
        <NextChatButton
          label={t(isUnanswered ? 'skip' : 'next')}
          waitingCount={otherChats.length}
          onPress={openNextChat}
        />
      )}
    </View>
  )
}
