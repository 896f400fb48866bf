import { randomUUID } from 'node:crypto'

import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { ActivityAction, ActivityEvent } from '@/features/activity-log/schemas/activity-event.schema'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import type { MessageType } from '@/features/messages/schemas/message.schema'

import type { SortOrder } from './sorting'
import type { Site } from '../site'
import { getNextTimestamp } from './clock'

export const ACTIVITY_ORDER: SortOrder<ActivityEvent> = { getKey: (event) => event.at, isDescending: true }

type ActivityTarget = Pick<ActivityEvent, 'targetId' | 'targetName' | 'detail' | 'chatId'>

export function createTarget(targetId: string | null, targetName: string | null): ActivityTarget {
  return { targetId, targetName, detail: null, chatId: null }
}

export function createChatTarget(chat: Chat, detail: string | null = null): ActivityTarget {
  return { targetId: chat.id, targetName: getContactName(chat.contact), detail, chatId: chat.id }
}

export function getMessageAction(type: MessageType): ActivityAction {
  if (type === 'template') return 'template_sent'
  return type === 'note' ? 'note_added' : 'reply_sent'
}

export function recordActivity(
  site: Site,
  actor: TeamMember,
  action: ActivityAction,
  target: ActivityTarget = createTarget(null, null)
): void {
  const events = site.state.activityEvents
  const at = getNextTimestamp(site, events[0]?.at)
  events.unshift({ id: randomUUID(), actorId: actor.id, actorName: actor.name, action, at, ...target })
}
