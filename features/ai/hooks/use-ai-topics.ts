import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import type { Topic } from '@/types/topic'

import { type Classification, useAiStore } from '../store/ai-store'

function selectTopics(classifications: Record<string, Classification>): Record<string, Topic> {
  return Object.fromEntries(
    Object.entries(classifications).flatMap(([chatId, { topic }]) => (topic === null ? [] : [[chatId, topic]]))
  )
}

/** Returns the model's topics by chat ID. A topic from the site takes precedence over these. */
export function useAiTopics(): Record<string, Topic> {
  return useStore(useAiStore().classifications, useShallow(selectTopics))
}

export function useAiTopic(chatId: string): Topic | null {
  return useStore(useAiStore().classifications, (classifications) => classifications[chatId]?.topic ?? null)
}
