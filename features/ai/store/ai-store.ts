import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand'

import type { AccountClient } from '@/lib/network/account-client'
import { createRequiredContext } from '@/lib/ui/required-context'
import { TOPICS } from '@/types/topic'

import { aiKeys } from '../queries/keys'

const classificationSchema = z.object({
  /** Null if the chat is in Arabic or the model has given no topic. */
  topic: z.enum(TOPICS).nullable(),
  /** The chat's value when it was classified. A newer inbound message makes the classification stale. */
  lastInboundAt: z.string().nullable(),
  /** Whether the user has chosen "No topic", after which the chat is not classified again. */
  isDismissed: z.boolean().optional()
})
export type Classification = z.infer<typeof classificationSchema>

/** One account's AI results. Topics are stored on the device; all other results are only in the query cache. */
export interface AiStore {
  classifications: StoreApi<Record<string, Classification>>
  /** Deletes the stored topics of chats for which `isChatCached` is false. */
  restore(isChatCached: (chatId: string) => boolean): Promise<void>
  saveClassification(chatId: string, classification: Classification): void
  /** Keeps the chat's topic, and prevents another attempt until its next inbound message or the next launch. */
  skipClassification(chatId: string, lastInboundAt: string): void
  /** Removes the chat's topic and prevents any further classification of the chat. */
  dismissTopic(chatId: string): void
  deleteChatResults(chatId: string): void
  /** Empties the copy in memory, for use when the account's cache is cleared. */
  clear(): void
}

export const [AiStoreContext, useAiStore] = createRequiredContext<AiStore>('AiStore')

export function createAiStore({ storage, queryClient }: Pick<AccountClient, 'storage' | 'queryClient'>): AiStore {
  const records = storage.openCache('ai-topics', classificationSchema)
  const classifications = createStore<Record<string, Classification>>(() => ({}))

  function saveClassification(chatId: string, classification: Classification): void {
    classifications.setState({ [chatId]: classification })
    records.write(chatId, classification)
  }

  return {
    classifications,
    async restore(isChatCached) {
      const stored = new Map(await records.readAll())
      for (const chatId of stored.keys()) {
        if (isChatCached(chatId)) continue
        stored.delete(chatId)
        records.remove(chatId)
      }
      classifications.setState(Object.fromEntries(stored))
    },
    saveClassification,
    dismissTopic: (chatId) => saveClassification(chatId, { topic: null, lastInboundAt: null, isDismissed: true }),
    skipClassification(chatId, lastInboundAt) {
      classifications.setState((state) => ({ [chatId]: { topic: state[chatId]?.topic ?? null, lastInboundAt } }))
    },
    deleteChatResults(chatId) {
      const remaining = Object.entries(classifications.getState()).filter(([id]) => id !== chatId)
      classifications.setState(Object.fromEntries(remaining), true)
      records.remove(chatId)
      queryClient.removeQueries({ queryKey: aiKeys.chat(chatId) })
    },
    clear: () => classifications.setState({}, true)
  }
}
