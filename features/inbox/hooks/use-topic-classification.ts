import { useEffect } from 'react'
import { useStore } from 'zustand'

import { useAdapters } from '@/context/adapters-context'
import { useIsAiAvailable } from '@/features/ai/hooks/use-ai-availability'
import { type Classification, useAiStore } from '@/features/ai/store/ai-store'
import { isArabicChat } from '@/features/ai/utils/arabic-text'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useChatCache } from '@/features/chats/store/chat-cache'
import type { MessagePreview } from '@/features/messages/schemas/message.schema'
import { useMessageStore, type MessageStore } from '@/features/messages/store/message-store'
import { getInboundTexts, createTranscript } from '@/features/messages/utils/transcript'

/** Each label costs a run of the model, so old chats are left unlabelled. */
const MAX_CHAT_COUNT = 50
const CONTEXT_MESSAGE_COUNT = 8

function needsClassification(chat: Chat, classification: Classification | undefined): boolean {
  if (classification?.isDismissed) return false
  return chat.topic === null && chat.lastInboundAt !== null && chat.lastInboundAt !== classification?.lastInboundAt
}

/** Returns the chat's stored messages and the one in its row, without a request. */
async function readKnownMessages(
  messageStore: MessageStore,
  chatId: string,
  lastMessage: MessagePreview | null | undefined
): Promise<MessagePreview[]> {
  const messages = await messageStore.readMessages(chatId)
  return lastMessage && !messages.some(({ id }) => id === lastMessage.id) ? [...messages, lastMessage] : messages
}

/** Labels the chats that have no topic from the site, one at a time, on the device only. `chats` is newest first. */
export function useTopicClassification(chats: Chat[]): void {
  const chatCache = useChatCache()
  const messageStore = useMessageStore()
  const { localAI } = useAdapters()
  const aiStore = useAiStore()
  const isAvailable = useIsAiAvailable()
  const candidates = isAvailable ? chats.slice(0, MAX_CHAT_COUNT) : []
  const nextChat = useStore(aiStore.classifications, (classifications) =>
    candidates.find((chat) => needsClassification(chat, classifications[chat.id]))
  )
  const chatId = nextChat?.id
  const lastInboundAt = nextChat?.lastInboundAt
  const language = nextChat?.language ?? null

  useEffect(() => {
    if (!chatId || !lastInboundAt) return
    const controller = new AbortController()
    const { signal } = controller

    readKnownMessages(messageStore, chatId, chatCache.getChat(chatId)?.lastMessage)
      .then(async (messages) => {
        const inboundTexts = getInboundTexts(messages)
        if (inboundTexts.length === 0) return aiStore.skipClassification(chatId, lastInboundAt)
        const topic = isArabicChat(language, inboundTexts)
          ? null
          : await localAI.classify(createTranscript(messages).slice(-CONTEXT_MESSAGE_COUNT), signal)
        if (!signal.aborted) aiStore.saveClassification(chatId, { topic, lastInboundAt })
      })
      .catch(() => {
        // The user did not ask for this label and can set one by hand, so a failure shows no error.
        if (!signal.aborted) aiStore.skipClassification(chatId, lastInboundAt)
      })
    return () => controller.abort()
  }, [aiStore, chatCache, chatId, language, lastInboundAt, localAI, messageStore])
}
