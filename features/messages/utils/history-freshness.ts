import { findMessage, type ChatHistory } from './chat-history'

/** The fields of a chat that describe its messages. */
export interface ChatState {
  id: string
  revision: number
  lastMessage: { id: string } | null
  lastMessageAt: string
  lastInboundAt: string | null
  unreadCount: number
}

function hasChangedSinceRefresh({ lastRefresh }: ChatHistory, chat: ChatState): boolean {
  return lastRefresh === null || chat.revision > lastRefresh.syncedRevision
}

function isConnectionUnbroken({ lastRefresh }: ChatHistory, connectionId: string | null): boolean {
  return connectionId !== null && lastRefresh?.connectionId === connectionId
}

/** Whether the chat's row names a last message that `history` lacks. */
export function isLastMessageMissing(history: ChatHistory, chat: ChatState): boolean {
  return (
    hasChangedSinceRefresh(history, chat) && chat.lastMessage !== null && !findMessage(history, chat.lastMessage.id)
  )
}

/** Whether `history` may lack a change. `connectionId` is the open socket connection, or null. */
export function isHistoryStale(history: ChatHistory, chat: ChatState, connectionId: string | null): boolean {
  if (isConnectionUnbroken(history, connectionId)) return isLastMessageMissing(history, chat)
  return hasChangedSinceRefresh(history, chat)
}

/** An open chat is also refreshed once per connection, so that its next event extends the last range without a gap. */
export function needsRefresh(history: ChatHistory, chat: ChatState, connectionId: string | null): boolean {
  const isNewConnection = connectionId !== null && !isConnectionUnbroken(history, connectionId)
  return isNewConnection || isHistoryStale(history, chat, connectionId)
}
