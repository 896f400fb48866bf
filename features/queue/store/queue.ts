import { createStore, type StoreApi } from 'zustand/vanilla'

import { createRequiredContext } from '@/lib/ui/required-context'

import { createDeferredCloses, type DeferredCloseDependencies, type DeferredCloses } from './deferred-closes'

/** The state of one account's queue. The queued chats themselves are derived from the chat cache. */
export interface Queue {
  closes: DeferredCloses
  /** The chats that the user has skipped since Chats last had the focus, oldest first. */
  skippedChatIds: StoreApi<string[]>
  /** Whether the user has just closed the queue's last chat. */
  isFinished: StoreApi<boolean>
  skipChat(chatId: string): void
  clearSkippedChats(): void
}

export const [QueueContext, useQueue] = createRequiredContext<Queue>('Queue')

export function createQueue(dependencies: DeferredCloseDependencies): Queue {
  const skippedChatIds = createStore<string[]>(() => [])

  return {
    skippedChatIds,
    isFinished: createStore(() => false),
    closes: createDeferredCloses(dependencies),
    skipChat: (chatId) => skippedChatIds.setState((ids) => [...ids.filter((id) => id !== chatId), chatId], true),
    clearSkippedChats: () => skippedChatIds.setState(skippedChatIds.getInitialState(), true)
  }
}
