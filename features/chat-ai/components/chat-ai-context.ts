import { createContext, useContext } from 'react'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'

export interface ChatAi {
  chat: Chat
  /** Oldest first. */
  messages: TimelineMessage[]
  isTranslating: boolean
  toggleTranslation: () => void
  openSummary: () => void
}

export const ChatAiContext = createContext<ChatAi | null>(null)

/** Returns null on an unsupported device, in an Arabic chat and outside the Chat screen. */
export function useChatAi(): ChatAi | null {
  return useContext(ChatAiContext)
}
