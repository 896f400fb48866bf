import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getRemainingWindowMs } from '@/features/chats/utils/reply-window'
import type { Contact } from '@/features/contacts/schemas/contact.schema'

import type { SortOrder } from './sorting'
import { getRecord, SiteError } from '../http/site-error'
import type { Site } from '../site'
import { getNextTimestamp, getSiteTimeMs, getSiteTimestamp } from './clock'
import { checkFollowUps } from './follow-ups'
import { createChatRecord } from './records'
import { incrementRevision } from './revisions'
import { emitChatEvent, getConnections } from './socket-events'
import { isChatVisible } from './team'

export const CHAT_ORDER: SortOrder<Chat> = { getKey: (chat) => chat.lastMessageAt, isDescending: true }

export function getVisibleChats(site: Site, user: TeamMember): Chat[] {
  return Array.from(site.state.chats.values()).filter((chat) => isChatVisible(user, chat))
}

export function getVisibleChat(site: Site, user: TeamMember, chatId: string): Chat {
  const chat = getRecord(site.state.chats, chatId)
  if (!isChatVisible(user, chat)) throw new SiteError(403, 'forbidden', `Chat ${chatId} is assigned to another user`)
  return chat
}

/** Throws a 409 unless the contact's chat has an open reply window. */
export function assertOpenWindow(site: Site, { id, lastChatId }: Contact): void {
  const lastInboundAt = site.state.chats.get(lastChatId ?? '')?.lastInboundAt ?? null
  if (getRemainingWindowMs(lastInboundAt, getSiteTimeMs(site)) === 0) {
    throw new SiteError(409, 'window_expired', `Contact ${id} has no open reply window`)
  }
}

export function findOrCreateChat(site: Site, contact: Contact): Chat {
  const { chats, messagesByChatId } = site.state
  if (contact.lastChatId !== null) return getRecord(chats, contact.lastChatId)

  const chat = createChatRecord(`chat-${chats.size + 1}`, contact, incrementRevision(site), getSiteTimestamp(site))
  contact.lastChatId = chat.id
  chats.set(chat.id, chat)
  messagesByChatId.set(chat.id, [])
  return chat
}

function emitAssignment(site: Site, chat: Chat, previousAssigneeId: string | null): void {
  for (const { socket, user } of getConnections(site, '/')) {
    if (isChatVisible(user, chat) || isChatVisible(user, { assigneeId: previousAssigneeId })) {
      socket.emit('chat.assigned', { chatId: chat.id, assigneeId: chat.assigneeId, revision: chat.revision })
    }
  }
}

/** Applies `changes`, raises the revision and notifies the connected users. */
export function updateChat(site: Site, chat: Chat, changes: Partial<Chat> = {}): Chat {
  const previousAssigneeId = chat.assigneeId
  Object.assign(chat, changes, { revision: incrementRevision(site) })
  if (changes.followUpAt !== undefined) {
    chat.followUpSetAt = changes.followUpAt === null ? null : getNextTimestamp(site, chat.lastMessageAt)
    checkFollowUps(site)
  }
  if (chat.assigneeId !== previousAssigneeId) emitAssignment(site, chat, previousAssigneeId)
  emitChatEvent(site, chat, 'chat.updated', { chat })
  return chat
}
