import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import {
  MAX_CAPTION_LENGTH,
  MAX_TEXT_LENGTH,
  type Message,
  type SendMessageRequest
} from '@/features/messages/schemas/message.schema'
import { countCharacters } from '@/lib/text/text-length'

import { assertPermission } from '../http/authorization'
import { SiteError } from '../http/site-error'
import type { Site } from '../site'
import { createChatTarget, getMessageAction, recordActivity } from './activity'
import { assignToReplyAuthor } from './chat-events'
import { assertOpenWindow } from './chats'
import { getVisibleMediaFile } from './media'
import { filterMentionableUserIds } from './mentions'
import { addMessage, getChatMessage } from './messages'
import { renderTemplateMessage } from './templates'

function assertBodyLength({ body }: SendMessageRequest, minLength: number, maxLength: number): void {
  const length = countCharacters(body ?? '')
  if (length < minLength || length > maxLength) {
    throw new SiteError(422, 'invalid_request', `Expected ${minLength} to ${maxLength} characters, received ${length}`)
  }
}

function assertSendable(site: Site, user: TeamMember, chat: Chat, request: SendMessageRequest): void {
  if (request.type !== 'note' && request.mentionedUserIds?.length) {
    throw new SiteError(422, 'invalid_request', `A message of type ${request.type} cannot have mentionedUserIds`)
  }
  // A message of any type returns the record of its `mediaId`.
  if (request.mediaId) getVisibleMediaFile(site, user, request.mediaId)
  if (request.type !== 'note' && chat.contact.isBlocked) {
    throw new SiteError(409, 'contact_blocked', `Contact ${chat.contactId} is blocked`)
  }
  if (request.type === 'template') return assertPermission(user, 'sendTemplates')
  if (request.type !== 'note') assertOpenWindow(site, chat.contact)

  if (request.type === 'text' || request.type === 'note') {
    assertBodyLength(request, 1, MAX_TEXT_LENGTH)
  } else if (request.type === 'reaction') {
    const target = getChatMessage(site, chat.id, request.replyToId ?? '')
    if (target.direction !== 'in') throw new SiteError(422, 'invalid_request', `Message ${target.id} is not inbound`)
  } else if (request.type === 'location') {
    if (!request.location) throw new SiteError(422, 'invalid_request', 'A message of type location needs a location')
  } else {
    if (!request.mediaId)
      throw new SiteError(422, 'invalid_request', `A message of type ${request.type} needs a mediaId`)
    assertBodyLength(request, 0, MAX_CAPTION_LENGTH)
  }
}

export function sendMessage(site: Site, user: TeamMember, chat: Chat, request: SendMessageRequest): Message {
  assertSendable(site, user, chat, request)
  const message = addMessage(site, chat, {
    direction: 'out',
    authorId: user.id,
    clientMessageId: request.clientMessageId,
    type: request.type,
    body: request.body ?? null,
    mediaId: request.mediaId ?? null,
    replyToId: request.replyToId ?? null,
    reactionEmoji: request.reactionEmoji ?? null,
    location: request.location ?? null,
    mentionedUserIds: filterMentionableUserIds(site, chat, user.id, request.mentionedUserIds),
    ...(request.type === 'template' && renderTemplateMessage(site, chat.contact, request))
  })
  site.state.messagesByClientId.set(request.clientMessageId, message)
  if (message.type !== 'reaction') {
    recordActivity(site, user, getMessageAction(message.type), createChatTarget(chat, message.template?.name))
  }
  if (message.type !== 'reaction' && message.type !== 'note') assignToReplyAuthor(site, user, chat)
  return message
}
