import type { ChatListParams } from '../api/chats.api'

export const chatKeys = {
  /** Every loaded chat. Only the chat cache writes it. */
  all: ['chats'] as const,
  lists: ['chat-paging'] as const,
  paging: ({ filter, topic }: ChatListParams) => [...chatKeys.lists, filter, topic] as const,
  lookup: (chatId: string) => ['chat-lookup', chatId] as const,
  counts: ['chat-counts'] as const
}
