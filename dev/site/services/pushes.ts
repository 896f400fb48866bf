import { randomUUID } from 'node:crypto'

import type { PushPayload, PushScope } from '@/adapters/push.schema'
import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import { isAwayAt } from '@/features/accounts/utils/availability'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import type { Message, MessageType } from '@/features/messages/schemas/message.schema'

import { limitToContract } from '../http/base-records'
import { SiteError } from '../http/site-error'
import type { Device, Site } from '../site'
import { getSiteTimeMs } from './clock'
import { incrementRevision } from './revisions'
import { getConnections } from './socket-events'
import { getTeamMember, isChatVisible } from './team'

const PUSH_DEFAULTS = { kind: 'message', messageId: null, errorCode: null } as const

const BODY_BY_MESSAGE_TYPE: Record<MessageType, string> = {
  text: 'New message',
  unknown: 'New message',
  template: 'Template',
  reaction: 'Reaction',
  note: 'Private note',
  event: 'Chat updated',
  order: 'Order',
  form_reply: 'Form reply',
  image: 'Photo',
  video: 'Video',
  audio: 'Voice note',
  file: 'File',
  location: 'Location',
  contact: 'Contact',
  sticker: 'Sticker'
}

const SCOPE_PREDICATES: Record<PushScope, (user: TeamMember, chat: Chat) => boolean> = {
  mine: (user, chat) => chat.assigneeId === user.id,
  mine_and_unassigned: (user, chat) => chat.assigneeId === user.id || chat.assigneeId === null,
  all: isChatVisible
}

export function sendPush(
  site: Site,
  device: Device,
  content: Pick<PushPayload, 'chatId' | 'title' | 'body'> & Partial<PushPayload>
): PushPayload {
  if (!device.pushRegistration) throw new SiteError(409, 'push_not_registered', 'The device has no push registration')
  const { accountId, accountLabel } = device.pushRegistration
  const payload = { ...PUSH_DEFAULTS, id: randomUUID(), accountId, accountLabel, ...content }
  device.pushes.push({ revision: incrementRevision(site), payload })
  for (const connection of getConnections(site, '/push')) {
    if (connection.device === device) connection.socket.emit('push', limitToContract(site, payload))
  }
  return payload
}

export function getPushBody(message: Message): string {
  return message.body ?? BODY_BY_MESSAGE_TYPE[message.type]
}

/** Sends a push of a kind other than `message` to each device of `userId`, whatever its scope. */
export function sendUserPushes(
  site: Site,
  userId: string,
  chat: Chat,
  content: Pick<PushPayload, 'kind' | 'body'> & Partial<PushPayload>
): void {
  if (site.state.isBaseContract) return
  for (const device of site.devicesByToken.values()) {
    if (device.userId === userId && device.pushRegistration && isChatVisible(getTeamMember(site, userId), chat)) {
      sendPush(site, device, { chatId: chat.id, title: getContactName(chat.contact), ...content })
    }
  }
}

export function sendMessagePushes(site: Site, chat: Chat, message: Message): void {
  const body = getPushBody(message)
  for (const device of site.devicesByToken.values()) {
    const scope = device.pushRegistration?.scope
    const user = getTeamMember(site, device.userId)
    if (scope && SCOPE_PREDICATES[scope](user, chat) && !isAwayAt(user, getSiteTimeMs(site))) {
      sendPush(site, device, { chatId: chat.id, title: getContactName(chat.contact), body, messageId: message.id })
    }
  }
}
