import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { useContentMarginDp, useIsNarrowPane } from '@/context/pane-context'
import { AiProgress } from '@/features/ai/components/ai-progress'
import { aiKeys } from '@/features/ai/queries/keys'
import { useAiResult } from '@/features/ai/queries/use-ai-result'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import { createTranscript } from '@/features/messages/utils/transcript'
import { mergeClassNames } from '@/lib/ui/class-names'

const CONTEXT_MESSAGE_COUNT = 12
const MAX_LINE_COUNT = 3
/** Three columns in a narrow pane would hold one or two words per line. */
const NARROW_PANE_SUGGESTION_COUNT = 2

interface SuggestionChipsProps {
  chat: Chat
  messages: Message[]
  onSelect: (text: string) => void
}

/** The suggestions share one row and wrap their text, so that none is off screen. On a phone they fill the row. */
export function SuggestionChips({ chat, messages, onSelect }: SuggestionChipsProps): ReactElement | null {
  const { t } = useTranslation('ai')
  const isNarrowPane = useIsNarrowPane()
  const isWidePane = useContentMarginDp() > 0
  const input = { transcript: createTranscript(messages.slice(-CONTEXT_MESSAGE_COUNT)), language: chat.language }
  const queryKey = aiKeys.chatResult(chat.id, 'suggest', input)
  const { data: suggestions, error, retry } = useAiResult(queryKey, (localAI, signal) => localAI.suggest(input, signal))

  if (error || !suggestions) {
    return (
      <View className='min-h-[52px] flex-row items-center px-3 pt-2'>
        {error ? (
          <Chip
            tone='ai'
            size='medium'
            appearance='outlined'
            label={t('suggestions.retry')}
            icon='refresh'
            onPress={retry}
            className='shrink border-ai-text/35'
          />
        ) : (
          <AiProgress label={t('suggestions.progress')} />
        )}
      </View>
    )
  }
  if (suggestions.length === 0) return null
  return (
    <View className='flex-row gap-1.5 px-3 pt-2'>
      {suggestions.slice(0, isNarrowPane ? NARROW_PANE_SUGGESTION_COUNT : undefined).map((text) => (
        <Pressable
          key={text}
          aria-label={t('suggestions.label', { text })}
          onPress={() => onSelect(text)}
          className={mergeClassNames(
            'min-h-11 min-w-20 shrink justify-center rounded-2xl border border-ai-text/35 py-0.5',
            isWidePane ? 'px-4' : 'grow px-2'
          )}
        >
          <Text variant='label' color='aiText' numberOfLines={MAX_LINE_COUNT} className='text-center'>
            {text}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
