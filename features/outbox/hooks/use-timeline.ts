import { useStore } from 'zustand'

import { useAccountClient } from '@/context/account-client-context'
import { useMessages, type MessageList } from '@/features/messages/queries/use-queries'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'

import { buildTimeline } from '../utils/timeline'
import { useChatEntries, useOutbox } from './use-outbox'

export type Timeline = MessageList<TimelineMessage>

/** Returns a chat's bubbles: the site's messages and the queued ones, with reactions applied. */
export function useTimeline(chatId: string, aroundMessageId?: string): Timeline {
  const { userId } = useAccountClient()
  const { messages, ...list } = useMessages(chatId, aroundMessageId)
  const chatEntries = useChatEntries(chatId)
  const dismissedMessageIds = useStore(useOutbox().dismissedMessageIds)
  // Queued bubbles belong after the newest page, which is not loaded while `hasNewer` is true.
  const entries = list.hasNewer ? chatEntries.filter((entry) => entry.content.type === 'reaction') : chatEntries
  const timelineMessages = buildTimeline({ messages, entries, dismissedMessageIds, userId })

  return { ...list, messages: timelineMessages }
}
