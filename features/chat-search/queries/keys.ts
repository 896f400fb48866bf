import type { ContentKind } from '../schemas/chat-search.schema'

export const chatSearchKeys = {
  chat: (chatId: string) => ['chat-search', chatId] as const,
  matches: (chatId: string, searchText: string, isStoredOnly: boolean) =>
    [...chatSearchKeys.chat(chatId), 'matches', searchText, isStoredOnly] as const,
  content: (chatId: string, kind: ContentKind, isStoredOnly: boolean) =>
    [...chatSearchKeys.chat(chatId), 'content', kind, isStoredOnly] as const
}
