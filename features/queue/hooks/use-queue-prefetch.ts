import { useIsFocused } from '@react-navigation/native'
import { useIsFetching } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'

import { chatKeys } from '@/features/chats/queries/keys'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useMessageStore } from '@/features/messages/store/message-store'
import { useSync } from '@/features/sync/hooks/use-sync'
import { prefetchChats } from '@/features/sync/store/message-prefetch'
import { applyJitter } from '@/lib/async/backoff'

/** The second chat is ready in case a teammate takes the first. */
const PREFETCHED_CHAT_COUNT = 2
/** One event changes a whole team's queues at once, so each phone waits for a random part of this delay. */
const CHANGE_DELAY_MS = 30_000

/** Fetches the messages of the first `queuedChats`: on focus, after a sync or a page of chats, and after they change. */
export function useQueuePrefetch(queuedChats: Chat[]): void {
  const messageStore = useMessageStore()
  const isFocused = useIsFocused()
  const lastSyncedAt = useStore(useSync().state, (state) => state.lastSyncedAt)
  const isPaging = useIsFetching({ queryKey: chatKeys.lists }) > 0

  const isEnabled = isFocused && lastSyncedAt !== null && !isPaging
  const nextChats = queuedChats.slice(0, PREFETCHED_CHAT_COUNT)
  const revisionKey = nextChats.map(({ id, revision }) => `${id}:${revision}`).join()
  const prefetchNextChats = useEffectEvent(() => void prefetchChats(nextChats, messageStore.prefetchChat))
  // A chat whose message arrived as an event already opens at once, and every phone of the team has that event.
  const prefetchLastMessages = useEffectEvent(() => void prefetchChats(nextChats, messageStore.prefetchLastMessage))

  useEffect(() => {
    if (isEnabled) prefetchNextChats()
  }, [isEnabled, lastSyncedAt])

  useEffect(() => {
    if (!isEnabled) return
    const timer = setTimeout(() => prefetchLastMessages(), applyJitter(CHANGE_DELAY_MS))
    return () => clearTimeout(timer)
  }, [isEnabled, revisionKey])
}
