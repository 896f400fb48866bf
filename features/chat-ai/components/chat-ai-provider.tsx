import { type ReactElement, type ReactNode, useState } from 'react'

import { Sheet } from '@/components/ui/sheet'

import { useIsChatAiEnabled } from '../hooks/use-is-chat-ai-enabled'
import { type ChatAi, ChatAiContext } from './chat-ai-context'
import { ChatSummary } from './chat-summary'

interface ChatAiProviderProps extends Pick<ChatAi, 'chat' | 'messages'> {
  children: ReactNode
}

export function ChatAiProvider({ chat, messages, children }: ChatAiProviderProps): ReactElement {
  const isEnabled = useIsChatAiEnabled(chat, messages)
  const [isTranslating, setIsTranslating] = useState(false)
  const [isSummaryOpen, setIsSummaryOpen] = useState(false)

  const chatAi: ChatAi = {
    chat,
    messages,
    isTranslating,
    toggleTranslation: () => setIsTranslating(!isTranslating),
    openSummary: () => setIsSummaryOpen(true)
  }

  return (
    <ChatAiContext value={isEnabled ? chatAi : null}>
      {children}
      <Sheet isOpen={isEnabled && isSummaryOpen} onClose={() => setIsSummaryOpen(false)}>
        <ChatSummary chat={chat} onClose={() => setIsSummaryOpen(false)} />
      </Sheet>
    </ChatAiContext>
  )
}
