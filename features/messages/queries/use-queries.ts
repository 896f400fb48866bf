import { focusManager, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { useDebounce } from 'use-debounce'
import { useStore } from 'zustand'

import type { MessagePageParams } from '../api/messages.api'
import type { Message } from '../schemas/message.schema'
import { useMessageStore } from '../store/message-store'
import { EMPTY_HISTORY, findMessage, type ChatHistory } from '../utils/chat-history'
import type { ChatState } from '../utils/history-freshness'
import { getMessagePageOptions, getRefreshOptions } from './options'

const RECONNECTION_WAIT_MS = 3000

export interface RefreshState {
  /** Whether the newest messages are being read from storage or fetched. */
  isRefreshing: boolean
  /** Why they could not be loaded. Stored messages may still be shown. */
  error: Error | null
  retryRefresh(): void
}

interface ChatHistoryResult extends RefreshState {
  history: ChatHistory
  connectionId: string | null
}

/** Whether the socket has closed and has not yet had `RECONNECTION_WAIT_MS` in the foreground to reconnect. */
function useIsReconnecting(connectionId: string | null): boolean {
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())
  const [hasStayedClosed] = useDebounce(isFocused && connectionId === null, RECONNECTION_WAIT_MS)
  return connectionId === null && !hasStayedClosed
}

/** Returns the chat's stored history at once, and fetches its newest messages whenever it `needsRefresh`. */
export function useChatHistory(chat: ChatState): ChatHistoryResult {
  const messageStore = useMessageStore()
  const connectionId = useStore(messageStore.connectionId)
  const historyQuery = useQuery(messageStore.getHistoryOptions(chat.id))
  // The next connection causes a refresh, so the loss of the previous one need not cause another.
  const isReconnecting = useIsReconnecting(connectionId)
  const refreshConnectionId = isReconnecting ? (historyQuery.data?.lastRefresh?.connectionId ?? null) : connectionId
  const refreshQuery = useQuery(getRefreshOptions(messageStore, chat, historyQuery.data, refreshConnectionId))
  const { isEnabled, error, refetch } = historyQuery.data ? refreshQuery : historyQuery

  return {
    history: historyQuery.data ?? EMPTY_HISTORY,
    connectionId,
    isRefreshing: isEnabled && error === null,
    error: isEnabled ? error : null,
    retryRefresh: () => void refetch()
  }
}

/** Loads a page into the chat's history, for a gap or a jump. Null `params` make no request. */
export function useMessagePage(chatId: string, params: MessagePageParams | null): UseQueryResult<null> {
  return useQuery(getMessagePageOptions(useMessageStore(), chatId, params))
}

/** Finds a message among those already loaded or stored, without a request. */
export function useCachedMessage(chatId: string, messageId: string): Message | undefined {
  const { data: history } = useQuery(useMessageStore().getHistoryOptions(chatId))
  return history && findMessage(history, messageId)
}
