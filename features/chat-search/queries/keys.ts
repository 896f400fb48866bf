import type { ContentKind } from '../schemas/chat-search.schema'

export const chatSearchKeys = {
  all: ['chat-search'] as const,
  chat: (chatId: string) => [...chatSearchKeys.all, chatId] as const,
  matches: (chatId: string, searchText: string, isStoredOnly: boolean) =>
    [...chatSearchKeys.chat(chatId), 'matches', searchText, isStoredOnly] as const,
  content: (chatId: string, kind: ContentKind, isStoredOnly: boolean) =>
    [...chatSearchKeys.chat(chatId), 'content', kind, isStoredOnly] as const
}
