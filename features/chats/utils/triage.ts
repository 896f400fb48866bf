import { isSameMinute } from 'date-fns/isSameMinute'

import type { Topic } from '@/types/topic'

import type { Chat } from '../schemas/chat.schema'
import type { ChatActions } from '../store/chat-actions'
import type { ChatCache } from '../store/chat-cache'

export type TriageAction =
  | { type: 'close' | 'reopen' | 'markRead' | 'markUnread' }
  | { type: 'assign'; assigneeId: string | null }
  | { type: 'setTopic'; topic: Topic | null }
  | { type: 'setFollowUp'; followUpAt: string | null }

export interface TriageFailure {
  chat: Chat
  error: unknown
}

/** A site may store a time without its seconds or milliseconds. */
function isSameFollowUp(first: string | null, second: string | null): boolean {
  return first === null || second === null ? first === second : isSameMinute(first, second)
}

/** Returns whether `chat` is already in the state that `action` produces. */
export function isActionApplied(chat: Chat, action: TriageAction): boolean {
  switch (action.type) {
    case 'assign':
      return chat.assigneeId === action.assigneeId
    case 'setTopic':
      return chat.topic === action.topic
    case 'setFollowUp':
      return isSameFollowUp(chat.followUpAt, action.followUpAt)
    case 'close':
      return chat.status === 'closed'
    case 'reopen':
      return chat.status === 'open'
    case 'markRead':
      return chat.unreadCount === 0
    case 'markUnread':
      return chat.unreadCount > 0
  }
}

function getUndoAction(previousChat: Chat, action: TriageAction): TriageAction {
  switch (action.type) {
    case 'assign':
      return { type: 'assign', assigneeId: previousChat.assigneeId }
    case 'setTopic':
      return { type: 'setTopic', topic: previousChat.topic }
    case 'setFollowUp':
      return { type: 'setFollowUp', followUpAt: previousChat.followUpAt }
    case 'close':
      return { type: 'reopen' }
    case 'reopen':
      return { type: 'close' }
    case 'markRead':
      return { type: 'markUnread' }
    case 'markUnread':
      return { type: 'markRead' }
  }
}

async function sendAction(actions: ChatActions, chat: Chat, action: TriageAction): Promise<void> {
  switch (action.type) {
    case 'assign':
      return actions.updateChat(chat.id, { assigneeId: action.assigneeId })
    case 'setTopic':
      return actions.updateChat(chat.id, { topic: action.topic })
    case 'setFollowUp':
      return actions.updateChat(chat.id, { followUpAt: action.followUpAt })
    case 'close':
      return actions.updateChat(chat.id, { status: 'closed' })
    case 'reopen':
      return actions.updateChat(chat.id, { status: 'open' })
    case 'markUnread':
      return actions.markUnread(chat.id)
    case 'markRead':
      if (chat.lastMessage) await actions.markRead(chat.id, chat.lastMessage.id)
  }
}

/** Runs `task` for every chat, also when some fail, and returns the failures. */
async function runForEachChat(chats: Chat[], task: (chat: Chat) => Promise<void>): Promise<TriageFailure[]> {
  const failures: TriageFailure[] = []
  await Promise.all(chats.map((chat) => task(chat).catch((error: unknown) => failures.push({ chat, error }))))
  return failures
}

/** Applies `action` to the chats that it would change. `changedChats` holds them as they were before. */
export async function applyTriage(
  actions: ChatActions,
  chats: Chat[],
  action: TriageAction
): Promise<{ changedChats: Chat[]; failures: TriageFailure[] }> {
  const changedChats: Chat[] = []
  const failures = await runForEachChat(chats, async (chat) => {
    if (isActionApplied(chat, action)) return
    await sendAction(actions, chat, action)
    changedChats.push(chat)
  })
  return { changedChats, failures }
}

function hasNewerChange(previousChat: Chat, currentChat: Chat, action: TriageAction): boolean {
  // Closing the chat again would hide the customer's new message.
  if (action.type === 'reopen' && currentChat.lastInboundAt !== previousChat.lastInboundAt) return true
  return !isActionApplied(currentChat, action)
}

/**
 * Reverts `action` for the `changedChats` of `applyTriage`, and skips each chat that has a newer change.
 * Every chat is fetched first, because that change may not have reached the cache.
 */
export async function undoTriage(
  actions: ChatActions,
  chatCache: ChatCache,
  changedChats: Chat[],
  action: TriageAction
): Promise<{ skippedChats: Chat[]; failures: TriageFailure[] }> {
  const skippedChats: Chat[] = []
  const failures = await runForEachChat(changedChats, async (previousChat) => {
    const currentChat = await chatCache.loadChat(previousChat.id)
    const undoAction = getUndoAction(previousChat, action)
    if (isActionApplied(currentChat, undoAction)) return
    if (hasNewerChange(previousChat, currentChat, action)) skippedChats.push(currentChat)
    else await sendAction(actions, previousChat, undoAction)
  })
  return { skippedChats, failures }
}
