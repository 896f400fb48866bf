import { queryOptions, skipToken } from '@tanstack/react-query'

import type { MessagePageParams } from '../api/messages.api'
import type { MessageStore } from '../store/message-store'
import type { ChatHistory } from '../utils/chat-history'
import { needsRefresh, type ChatState } from '../utils/history-freshness'
import { messageKeys } from './keys'

/** Keeps an open chat current. The key changes with each revision and connection, which checks `history` again. */
export function getRefreshOptions(
  messageStore: MessageStore,
  chat: ChatState,
  history: ChatHistory | undefined,
  connectionId: string | null
) {
  return queryOptions({
    gcTime: 0,
    queryKey: messageKeys.refresh(chat.id, chat.revision, connectionId),
    queryFn: () => messageStore.refreshChat(chat.id).then(() => null),
    enabled: history !== undefined && needsRefresh(history, chat, connectionId)
  })
}

/** Null `params` make no request. */
export function getMessagePageOptions(messageStore: MessageStore, chatId: string, params: MessagePageParams | null) {
  return queryOptions({
    gcTime: 0,
    queryKey: messageKeys.page(chatId, params),
    queryFn: params ? ({ signal }) => messageStore.loadPage(chatId, params, signal).then(() => null) : skipToken,
    staleTime: Infinity
  })
}
