import { useTranslation } from 'react-i18next'

import type { Summary } from '@/adapters/local-ai'
import { useTeam } from '@/features/accounts/queries/use-queries'
import { aiKeys } from '@/features/ai/queries/keys'
import { type AiResult, useAiResult } from '@/features/ai/queries/use-ai-result'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getSavedName } from '@/features/contacts/utils/contact-name'
import { useChatHistory } from '@/features/messages/queries/use-queries'
import type { Message } from '@/features/messages/schemas/message.schema'
import { useMessageStore, type MessageStore } from '@/features/messages/store/message-store'
import { createGap } from '@/features/messages/utils/message-gaps'
import { createRange, type MessageRange } from '@/features/messages/utils/message-ranges'
import { createTranscript } from '@/features/messages/utils/transcript'
import { useIsOffline } from '@/hooks/use-is-offline'

const MAX_MESSAGE_COUNT = 300
const MAX_PAGE_COUNT = 8

interface ChatSummary extends Summary {
  coversWholeChat: boolean
}

/** Returns the chat's newest range. If `shouldFetch`, it first grows to `MAX_MESSAGE_COUNT` messages. */
async function loadNewestRange(
  messageStore: MessageStore,
  chatId: string,
  shouldFetch: boolean,
  signal: AbortSignal
): Promise<MessageRange> {
  for (let pageCount = 0; ; pageCount += 1) {
    const history = await messageStore.readHistory(chatId)
    const range = history.ranges.at(-1) ?? createRange([])
    const { olderPage } = createGap(history, history.ranges.length - 1)
    const isComplete = !range.hasOlder || range.messages.length >= MAX_MESSAGE_COUNT || pageCount === MAX_PAGE_COUNT
    if (isComplete || !shouldFetch || olderPage === null) return range
    await messageStore.loadPage(chatId, olderPage, signal)
  }
}

/** Summarises the chat, including pages that are not on screen. Without the site it uses the loaded messages. */
export function useChatSummary(chat: Chat): AiResult<ChatSummary> {
  const { language } = useTranslation().i18n
  const messageStore = useMessageStore()
  const { data: team } = useTeam()
  const { history, error } = useChatHistory(chat)
  const shouldFetch = !useIsOffline() && error === null

  function getAuthorName({ direction, authorId }: Message): string | null {
    if (direction === 'in') return getSavedName(chat.contact)
    return team?.find((member) => member.id === authorId)?.name ?? null
  }

  const newestMessageId = history.ranges.at(-1)?.messages.at(-1)?.id
  const queryKey = aiKeys.chatResult(chat.id, 'summarize', [newestMessageId, language, shouldFetch])
  return useAiResult(queryKey, async (localAI, signal) => {
    const range = await loadNewestRange(messageStore, chat.id, shouldFetch, signal)
    const transcript = createTranscript(range.messages, getAuthorName)
    const summary = await localAI.summarize({ transcript, language }, signal)
    return { ...summary, coversWholeChat: !range.hasOlder && summary.messageCount === transcript.length }
  })
}
