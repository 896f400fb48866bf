import { useTranslation } from 'react-i18next'

import type { Summary } from '@/adapters/local-ai'
import { useAccountClient } from '@/context/account-client-context'
import { useTeam } from '@/features/accounts/queries/use-queries'
import { aiKeys } from '@/features/ai/queries/keys'
import { type AiResult, useAiResult } from '@/features/ai/queries/use-ai-result'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getSavedName } from '@/features/contacts/utils/contact-name'
import { fetchMessagePage } from '@/features/messages/api/messages.api'
import type { Message } from '@/features/messages/schemas/message.schema'
import { createTranscript } from '@/features/messages/utils/transcript'
import { useTimeline } from '@/features/outbox/hooks/use-timeline'
import { useIsOffline } from '@/hooks/use-is-offline'
import type { AccountClient } from '@/lib/network/account-client'

const MAX_MESSAGE_COUNT = 300

interface History {
  messages: Message[]
  hasOlder: boolean
}

interface ChatSummary extends Summary {
  coversWholeChat: boolean
}

async function fetchHistory(client: AccountClient, chatId: string, signal: AbortSignal): Promise<History> {
  const newestFirst: Message[] = []
  let cursor: string | undefined
  do {
    const page = await fetchMessagePage(client, chatId, { cursor }, signal)
    newestFirst.push(...page.items)
    cursor = page.nextCursor ?? undefined
  } while (cursor !== undefined && newestFirst.length < MAX_MESSAGE_COUNT)
  return { messages: newestFirst.reverse(), hasOlder: cursor !== undefined }
}

/** Summarises the chat, including pages that are not on screen. Without the site it uses the loaded messages. */
export function useChatSummary(chat: Chat): AiResult<ChatSummary> {
  const { language } = useTranslation().i18n
  const client = useAccountClient()
  const { data: team } = useTeam()
  const { messages, hasOlder, isFetched, error } = useTimeline(chat.id)
  const loadedHistory = { messages, hasOlder: hasOlder || !isFetched }
  const shouldFetch = !useIsOffline() && error === null && loadedHistory.hasOlder

  function getAuthorName({ direction, authorId }: Message): string | null {
    if (direction === 'in') return getSavedName(chat.contact)
    return team?.find((member) => member.id === authorId)?.name ?? null
  }

  const queryKey = aiKeys.chatResult(chat.id, 'summarize', [messages.at(-1)?.key, language, shouldFetch])
  return useAiResult(queryKey, async (localAI, signal) => {
    const history = shouldFetch ? await fetchHistory(client, chat.id, signal) : loadedHistory
    const transcript = createTranscript(history.messages, getAuthorName)
    const summary = await localAI.summarize({ transcript, language }, signal)
    return { ...summary, coversWholeChat: !history.hasOlder && summary.messageCount === transcript.length }
  })
}
