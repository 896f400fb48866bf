export const messageKeys = {
  recent: (chatId: string) => ['recent-messages', chatId] as const,
  jumpTarget: (chatId: string, messageId?: string) => ['message-jump-target', chatId, messageId] as const,
  histories: ['message-history'] as const,
  chatHistories: (chatId: string) => [...messageKeys.histories, chatId] as const,
  history: (chatId: string, aroundMessageId?: string) =>
    [...messageKeys.chatHistories(chatId), aroundMessageId ?? null] as const
}
