import { addMinutes } from 'date-fns/addMinutes'

import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { ActivityAction, ActivityEvent } from '@/features/activity-log/schemas/activity-event.schema'

import { createChatTarget, getMessageAction } from '../services/activity'
import type { SeededChat } from './chats'

/** Returns the events that would have produced the chat: its assignment, the team's messages and its closing. */
export function seedChatActivity({ chat, messages }: SeededChat, team: TeamMember[]): ActivityEvent[] {
  const events: ActivityEvent[] = []

  function addEvent(actorId: string | null, action: ActivityAction, at: string, detail?: string | null): void {
    const actor = team.find(({ id }) => id === actorId)
    if (!actor) return
    const id = `${chat.id}-event-${events.length + 1}`
    events.push({ id, actorId, actorName: actor.name, action, at, ...createChatTarget(chat, detail) })
  }

  const assignee = team.find(({ id }) => id === chat.assigneeId)
  if (assignee && messages[0]) {
    addEvent(
      assignee.id === 'manager' ? 'admin' : 'manager',
      'chat_assigned',
      addMinutes(messages[0].createdAt, 1).toISOString(),
      assignee.name
    )
  }
  for (const { authorId, type, createdAt, template } of messages) {
    addEvent(authorId, getMessageAction(type), createdAt, template?.name)
  }
  if (chat.status === 'closed')
    addEvent(chat.assigneeId, 'chat_closed', addMinutes(chat.lastMessageAt, 2).toISOString())
  return events
}
