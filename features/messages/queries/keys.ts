import type { MessagePageParams } from '../api/messages.api'

export const messageKeys = {
  histories: ['chat-history'] as const,
  history: (chatId: string) => [...messageKeys.histories, chatId] as const,
  /** These queries hold only the state of a request. Its messages go into the chat's history. */
  requests: ['message-request'] as const,
  refresh: (chatId: string, revision: number, connectionId: string | null) =>
    [...messageKeys.requests, chatId, 'refresh', revision, connectionId] as const,
  page: (chatId: string, params: MessagePageParams | null) => [...messageKeys.requests, chatId, 'page', params] as const
}
