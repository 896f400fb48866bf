import type { ChatListParams } from '../api/chats.api'

export const chatKeys = {
  /** Every loaded chat. Only the chat cache writes it. */
  all: ['chats'] as const,
  lists: ['chat-paging'] as const,
  paging: ({ filter, topic, assigneeId }: ChatListParams) => [...chatKeys.lists, filter, topic, assigneeId] as const,
  lookup: (chatId: string) => ['chat-lookup', chatId] as const,
  counts: ['chat-counts'] as const,
  workload: ['workload'] as const
}
