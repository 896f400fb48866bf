import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { MessageStore } from '@/features/messages/store/message-store'
import type { Outbox } from '@/features/outbox/store/outbox'
import { createCoalescedTask } from '@/lib/async/task-queue'
import type { AccountClient } from '@/lib/network/account-client'

import { replayChatChanges } from './chat-changes'
import { reloadChats } from './chat-reload'

/** Brings the cached chats up to date by request, one pull at a time. */
export interface ChatPuller {
  pullChats(): Promise<void>
  /** A pull that the user did not ask for. It never rejects. */
  requestPull(): Promise<void>
  /** Like `requestPull`, but replaces the chats. After a failure, the next pull does so. */
  requestReload(): Promise<void>
  /** Whether the latest pull failed. */
  hasFailed(): boolean
}

interface ChatPullerDependencies {
  client: AccountClient
  chatCache: ChatCache
  messageStore: MessageStore
  outbox: Outbox
  /** `isRecovery` is whether the previous pull had failed. */
  onPulled(result: { isRecovery: boolean }): void
  /** Receives the error of a requested pull, unless the previous pull had failed too. */
  onFirstFailure(error: unknown): void
}

export function createChatPuller(dependencies: ChatPullerDependencies): ChatPuller {
  const { client, chatCache, messageStore, outbox } = dependencies
  let pendingReloadCount = 0
  let failureCount = 0

  async function updateChats(): Promise<void> {
    // A reload that is requested during this one may follow a role change, so it stays pending.
    const reloadCount = pendingReloadCount
    const replayResult = reloadCount > 0 ? null : await replayChatChanges(client, chatCache)
    if (replayResult === 'current') return

    await reloadChats(client, chatCache, outbox.getUnsentChatIds())
    pendingReloadCount -= reloadCount
    // An expired cursor may mean that the site was restored from a backup.
    if (replayResult === 'cursor_expired') messageStore.clear()
  }

  const pullChats = createCoalescedTask(async () => {
    try {
      await updateChats()
    } catch (error) {
      failureCount += 1
      throw error
    }
    const isRecovery = failureCount > 0
    failureCount = 0
    dependencies.onPulled({ isRecovery })
  })

  async function requestPull(): Promise<void> {
    try {
      await pullChats()
    } catch (error) {
      if (failureCount === 1) dependencies.onFirstFailure(error)
    }
  }

  return {
    pullChats,
    requestPull,
    hasFailed: () => failureCount > 0,
    requestReload() {
      pendingReloadCount += 1
      return requestPull()
    }
  }
}
