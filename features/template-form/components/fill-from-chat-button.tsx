import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { FillField } from '@/adapters/local-ai'
import { Chip } from '@/components/ui/chip'
import { showToast } from '@/components/ui/toast'
import { useAdapters } from '@/context/adapters-context'
import { AiProgress } from '@/features/ai/components/ai-progress'
import { useAiErrorMessage } from '@/features/ai/hooks/use-ai-error-message'
import { useIsChatAiEnabled } from '@/features/chat-ai/hooks/use-is-chat-ai-enabled'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import { createTranscript } from '@/features/messages/utils/transcript'

interface FillFromChatButtonProps {
  chat: Chat
  messages: Message[]
  /** Called again when the result arrives, so that a value typed in the meantime is kept. */
  getEmptyFields: () => FillField[]
  onFill: (key: string, value: string) => void
}

export function FillFromChatButton({
  chat,
  messages,
  getEmptyFields,
  onFill
}: FillFromChatButtonProps): ReactElement | null {
  const { t } = useTranslation('ai')
  const { localAI } = useAdapters()
  const isEnabled = useIsChatAiEnabled(chat, messages)
  const getErrorMessage = useAiErrorMessage()

  const controller = useRef<AbortController | null>(null)
  useEffect(() => () => controller.current?.abort(), [])
  const fill = useMutation({
    mutationFn(fields: FillField[]) {
      controller.current = new AbortController()
      const input = { transcript: createTranscript(messages), contactName: chat.contact.name, fields }
      return localAI.fill(input, controller.current.signal)
    },
    meta: { hasInlineError: true }
  })

  function applyValues(values: Record<string, string>): void {
    const emptyKeys = getEmptyFields().map((field) => field.key)
    if (emptyKeys.length === 0) return
    const entries = Object.entries(values).filter(([key]) => emptyKeys.includes(key))
    for (const [key, value] of entries) onFill(key, value)
    showToast({ message: t(entries.length > 0 ? 'fill.filled' : 'fill.nothingFound') })
  }

  function fillEmptyFields(): void {
    const fields = getEmptyFields()
    if (fields.length === 0) return showToast({ message: t('fill.nothingEmpty') })
    // Callbacks passed to `mutate` do not run after the form has closed.
    fill.mutate(fields, { onSuccess: applyValues, onError: (error) => showToast({ message: getErrorMessage(error) }) })
  }

  if (!isEnabled) return null
  if (fill.isPending) {
    return (
      <View className='min-h-8 justify-center rounded-full bg-ai-container px-3'>
        <AiProgress label={t('fill.progress')} />
      </View>
    )
  }
  return (
    <Chip
      label={t('fill.action')}
      icon={fill.isError ? 'refresh' : 'sparkles'}
      tone='ai'
      size='medium'
      onPress={fillEmptyFields}
    />
  )
}
