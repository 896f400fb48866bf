import pLimit, { type LimitFunction } from 'p-limit'

import type { AccountClient } from '@/lib/network/account-client'
import { createRequiredContext } from '@/lib/ui/required-context'

import { markChatRead, markChatUnread, patchChat } from '../api/chats.api'
import type { Chat, ChatPatch } from '../schemas/chat.schema'
import type { PendingChange } from '../utils/pending-changes'
import type { ChatCache } from './chat-cache'
import { createReadMarks, type ReadMarks } from './read-marks'

/** A bulk action sends one request per chat, and the site may be a small shared host. */
const MAX_CONCURRENT_REQUEST_COUNT = 4

/** Each action shows its change at once, and undoes it and rejects if the site refuses. */
export interface ChatActions {
  updateChat(chatId: string, patch: ChatPatch): Promise<void>
  markRead(chatId: string, lastMessageId: string): Promise<void>
  markUnread(chatId: string): Promise<void>
  /** For a chat that is read by opening it, which also works offline. */
  readMarks: ReadMarks
}

export const [ChatActionsContext, useChatActions] = createRequiredContext<ChatActions>('ChatActions')

export function createChatActions(client: AccountClient, chatCache: ChatCache): ChatActions {
  const { pendingChanges, upsertChats } = chatCache
  // Requests for one chat run in order, so that an Undo cannot overtake the change that it reverts.
  const queuesByChatId = new Map<string, LimitFunction>()
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUEST_COUNT)

  async function applyChange(change: PendingChange, sendRequest: () => Promise<Chat>): Promise<void> {
    const enqueueTask = queuesByChatId.get(change.chatId) ?? pLimit(1)
    queuesByChatId.set(change.chatId, enqueueTask)

    pendingChanges.setState((changes) => [...changes, change], true)
    try {
      upsertChats([await enqueueTask(() => limitConcurrency(sendRequest))])
    } finally {
      pendingChanges.setState((changes) => changes.filter((other) => other !== change), true)
    }
  }

  function markRead(chatId: string, lastMessageId: string, unreadCount = 0): Promise<void> {
    return applyChange({ chatId, fields: { unreadCount } }, () => markChatRead(client, chatId, lastMessageId))
  }

  const readMarks = createReadMarks(client, chatCache, markRead)

  return {
    markRead,
    readMarks,
    updateChat: (chatId, patch) => applyChange({ chatId, fields: patch }, () => patchChat(client, chatId, patch)),
    async markUnread(chatId) {
      await applyChange({ chatId, fields: { unreadCount: 1 } }, () => markChatUnread(client, chatId))
      await readMarks.deleteStoredMark(chatId)
    }
  }
}
