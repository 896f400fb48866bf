import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'

import type { Site } from '../site'
import { sendUserPushes } from './pushes'
import { getTeamMember, isChatVisible } from './team'

/** Drops an ID instead of refusing the note, because the chat may have been reassigned while the note was queued. */
export function filterMentionableUserIds(site: Site, chat: Chat, authorId: string, userIds: string[] = []): string[] {
  return site.state.team
    .filter((member) => userIds.includes(member.id) && member.id !== authorId && isChatVisible(member, chat))
    .map(({ id }) => id)
}

export function applyMentions(site: Site, chat: Chat, { authorId, body, mentionedUserIds }: Message): void {
  if (authorId === null) return
  chat.mentionedUserIds = [...new Set([...chat.mentionedUserIds, ...mentionedUserIds])]
  for (const userId of mentionedUserIds) {
    const authorName = getTeamMember(site, authorId).name
    sendUserPushes(site, userId, chat, { kind: 'mention', body: `${authorName} mentioned you: ${body}` })
  }
}

/** Returns the chat's `mentionedUserIds` once `readerId` has read all but `unreadMessages`. */
export function getRemainingMentions(chat: Chat, readerId: string, unreadMessages: Message[]): string[] {
  const hasUnreadMention = unreadMessages.some(({ mentionedUserIds }) => mentionedUserIds.includes(readerId))
  return chat.mentionedUserIds.filter((userId) => userId !== readerId || hasUnreadMention)
}
