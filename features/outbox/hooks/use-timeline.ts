import { useStore } from 'zustand'

import { useAccountClient } from '@/context/account-client-context'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useChatHistory, type RefreshState } from '@/features/messages/queries/use-queries'

import { buildTimeline, type TimelineContent } from '../utils/timeline'
import { useChatEntries, useOutbox } from './use-outbox'

export type Timeline = TimelineContent & RefreshState

/** Returns a chat's bubbles and gaps. Call it once per screen and pass the result down. */
export function useTimeline(chat: Chat): Timeline {
  const { userId } = useAccountClient()
  const { history, connectionId, ...refreshState } = useChatHistory(chat)
  const entries = useChatEntries(chat.id)
  const dismissedMessageIds = useStore(useOutbox().dismissedMessageIds)
  const content = buildTimeline({ chat, history, connectionId, entries, dismissedMessageIds, userId })

  return { ...content, ...refreshState }
}
