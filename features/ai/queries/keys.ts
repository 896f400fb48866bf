import type { ExplainInput, LocalAI } from '@/adapters/local-ai'

export const aiKeys = {
  availability: ['ai', 'availability'] as const,
  explanation: (input: ExplainInput) => ['ai', 'explanation', input] as const,
  chats: ['ai', 'chat'] as const,
  chat: (chatId: string) => [...aiKeys.chats, chatId] as const,
  chatResult: (chatId: string, tool: keyof LocalAI, input: unknown) => [...aiKeys.chat(chatId), tool, input] as const
}
