import { useIsAiAvailable } from '@/features/ai/hooks/use-ai-availability'
import { isArabicChat } from '@/features/ai/utils/arabic-text'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import { getInboundTexts } from '@/features/messages/utils/transcript'

/** False until the chat's language is known, so the controls never flash in an Arabic chat that is still loading. */
export function useIsChatAiEnabled(chat: Chat, messages: Message[]): boolean {
  const isAvailable = useIsAiAvailable()
  if (!isAvailable || (!chat.language && messages.length === 0)) return false
  return !isArabicChat(chat.language, getInboundTexts(messages))
}
