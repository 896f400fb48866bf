import { useEffect } from 'react'
import { useStore } from 'zustand'

import { useAccountClient } from '@/context/account-client-context'
import { useAdapters } from '@/context/adapters-context'
import { useIsAiAvailable } from '@/features/ai/hooks/use-ai-availability'
import { type Classification, useAiStore } from '@/features/ai/store/ai-store'
import { isArabicChat } from '@/features/ai/utils/arabic-text'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { fetchMessagePage } from '@/features/messages/api/messages.api'
import { getInboundTexts, createTranscript } from '@/features/messages/utils/transcript'
import { useIsOffline } from '@/hooks/use-is-offline'

/** Each label costs a request and a run of the model, so old chats are left unlabelled. */
const MAX_CHAT_COUNT = 50
const CONTEXT_MESSAGE_COUNT = 8

function needsClassification(chat: Chat, classification: Classification | undefined): boolean {
  return chat.topic === null && chat.lastInboundAt !== null && chat.lastInboundAt !== classification?.lastInboundAt
}

/** Labels the chats that have no topic from the site, one at a time, on the device only. `chats` is newest first. */
export function useTopicClassification(chats: Chat[]): void {
  const client = useAccountClient()
  const { localAI } = useAdapters()
  const aiStore = useAiStore()
  const isAvailable = useIsAiAvailable()
  const isOffline = useIsOffline()
  const candidates = isAvailable && !isOffline ? chats.slice(0, MAX_CHAT_COUNT) : []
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

    fetchMessagePage(client, chatId, {}, signal)
      .then(async ({ items }) => {
        const messages = [...items].reverse()
        const isArabic = isArabicChat(language, getInboundTexts(messages))
        const topic = isArabic
          ? null
          : await localAI.classify(createTranscript(messages).slice(-CONTEXT_MESSAGE_COUNT), signal)
        if (!signal.aborted) aiStore.saveClassification(chatId, { topic, lastInboundAt })
      })
      .catch(() => {
        // The user did not ask for this label and can set one by hand, so a failure shows no error.
        if (!signal.aborted) aiStore.skipClassification(chatId, lastInboundAt)
      })
    return () => controller.abort()
  }, [aiStore, chatId, client, language, lastInboundAt, localAI])
}
