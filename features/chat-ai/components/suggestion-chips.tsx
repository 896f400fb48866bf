import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/ui/chip'
import { AiProgress } from '@/features/ai/components/ai-progress'
import { aiKeys } from '@/features/ai/queries/keys'
import { useAiResult } from '@/features/ai/queries/use-ai-result'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import { createTranscript } from '@/features/messages/utils/transcript'

const CONTEXT_MESSAGE_COUNT = 12
const CHIP_APPEARANCE = {
  tone: 'ai',
  size: 'medium',
  appearance: 'outlined',
  className: 'max-w-72 border-ai-text/35'
} as const

interface SuggestionChipsProps {
  chat: Chat
  messages: Message[]
  onSelect: (text: string) => void
}

export function SuggestionChips({ chat, messages, onSelect }: SuggestionChipsProps): ReactElement {
  const { t } = useTranslation('ai')
  const input = { transcript: createTranscript(messages.slice(-CONTEXT_MESSAGE_COUNT)), language: chat.language }
  const queryKey = aiKeys.chatResult(chat.id, 'suggest', input)
  const { data: suggestions, error, retry } = useAiResult(queryKey, (localAI, signal) => localAI.suggest(input, signal))

  if (error) return <Chip {...CHIP_APPEARANCE} label={t('suggestions.retry')} icon='refresh' onPress={retry} />
  if (!suggestions) return <AiProgress label={t('suggestions.progress')} />
  return (
    <>
      {suggestions.map((text) => (
        <Chip
          key={text}
          {...CHIP_APPEARANCE}
          label={text}
          accessibilityLabel={t('suggestions.label', { text })}
          onPress={() => onSelect(text)}
        />
      ))}
    </>
  )
}
