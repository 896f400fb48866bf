import type { AccountClient } from '@/lib/account-client'
import { createRequiredContext } from '@/lib/required-context'
import { createTaskQueue, type EnqueueTask } from '@/lib/task-queue'

import { markChatRead, markChatUnread, patchChat } from '../api/chats.api'
import type { Chat, ChatPatch } from '../schemas/chat.schema'
import type { PendingChange } from '../utils/pending-changes'
import type { ChatCache } from './chat-cache'

/** Each action shows its change at once, and undoes it and rejects if the site refuses. */
export interface ChatActions {
  updateChat(chatId: string, patch: ChatPatch): Promise<void>
  markRead(chatId: string, lastMessageId: string): Promise<void>
  markUnread(chatId: string): Promise<void>
}

export const [ChatActionsContext, useChatActions] = createRequiredContext<ChatActions>('ChatActions')

export function createChatActions(client: AccountClient, { pendingChanges, upsertChats }: ChatCache): ChatActions {
  // Requests for one chat run in order, so that an Undo cannot overtake the change that it reverts.
  const queuesByChatId = new Map<string, EnqueueTask>()

  async function applyChange(change: PendingChange, sendRequest: () => Promise<Chat>): Promise<void> {
    const enqueueTask = queuesByChatId.get(change.chatId) ?? createTaskQueue()
    queuesByChatId.set(change.chatId, enqueueTask)

    pendingChanges.setState((changes) => [...changes, change], true)
    try {
      upsertChats([await enqueueTask(sendRequest)])
    } finally {
      pendingChanges.setState((changes) => changes.filter((other) => other !== change), true)
    }
  }

  return {
    updateChat: (chatId, patch) => applyChange({ chatId, fields: patch }, () => patchChat(client, chatId, patch)),
    markRead: (chatId, lastMessageId) =>
      applyChange({ chatId, fields: { unreadCount: 0 } }, () => markChatRead(client, chatId, lastMessageId)),
    markUnread: (chatId) => applyChange({ chatId, fields: { unreadCount: 1 } }, () => markChatUnread(client, chatId))
  }
}
