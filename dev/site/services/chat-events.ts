import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { Chat } from '@/features/chats/schemas/chat.schema'

import type { Site } from '../site'
import { updateChat } from './chats'
import { addChatEvent } from './messages'
import { sendUserPushes } from './pushes'

/** Like `updateChat`, but also adds the event lines and tells a new assignee whom `actor` has chosen. */
export function updateChatAsUser(site: Site, actor: TeamMember, chat: Chat, changes: Partial<Chat>): Chat {
  const previousChat = { ...chat }
  const { assigneeId, status } = updateChat(site, chat, changes)

  if (assigneeId !== previousChat.assigneeId) {
    addChatEvent(site, chat, { kind: 'assigned', actorId: actor.id, targetUserId: assigneeId })
    if (assigneeId !== null && assigneeId !== actor.id) {
      sendUserPushes(site, assigneeId, chat, { kind: 'assignment', body: `${actor.name} assigned this chat to you` })
    }
  }
  if (status !== previousChat.status) {
    addChatEvent(site, chat, {
      kind: status === 'closed' ? 'closed' : 'reopened',
      actorId: actor.id,
      targetUserId: null
    })
  }
  return chat
}

/** Runs the automation that gives an unassigned chat to the teammate who replies. */
export function assignToReplyAuthor(site: Site, author: TeamMember, chat: Chat): void {
  const isRuleEnabled = Array.from(site.state.automations.values()).some(
    ({ enabled, trigger, action }) => enabled && trigger === 'first_reply' && action === 'assign_to_author'
  )
  if (chat.assigneeId !== null || !isRuleEnabled || !site.state.capabilities.includes('assign_on_reply')) return

  updateChat(site, chat, { assigneeId: author.id })
  addChatEvent(site, chat, { kind: 'assigned', actorId: null, targetUserId: author.id })
}
