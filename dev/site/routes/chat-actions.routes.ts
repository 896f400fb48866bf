import { Router } from 'express'
import * as z from 'zod'

import type { ActivityAction } from '@/features/activity-log/schemas/activity-event.schema'
import { type ChatPatch, chatPatchSchema } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import { idSchema } from '@/lib/schemas'

import { assertPermission, authorizeUser } from '../http/authorization'
import { getRecord } from '../http/site-error'
import { createChatTarget, recordActivity } from '../services/activity'
import { updateChatAsUser } from '../services/chat-events'
import { findOrCreateChat, getVisibleChat, updateChat } from '../services/chats'
import { getRemainingMentions } from '../services/mentions'
import { getChatMessages } from '../services/messages'
import { getTeamMember } from '../services/team'
import type { Site } from '../site'

export const startChatBodySchema = z.object({ contactId: idSchema })
export const readBodySchema = z.object({ lastMessageId: idSchema.nullish() })

function getPatchActions({ status, assigneeId, followUpAt, topic }: ChatPatch): ActivityAction[] {
  const actions: ActivityAction[] = []
  if (status !== undefined) actions.push(status === 'closed' ? 'chat_closed' : 'chat_reopened')
  if (assigneeId !== undefined) actions.push(assigneeId === null ? 'chat_unassigned' : 'chat_assigned')
  if (followUpAt !== undefined) actions.push(followUpAt === null ? 'follow_up_cleared' : 'follow_up_set')
  if (topic !== undefined) actions.push('topic_changed')
  return actions
}

function getMessagesAfter(messages: Message[], messageId: string): Message[] {
  return messages.slice(messages.findIndex(({ id }) => id === messageId) + 1)
}

export function createChatActionsRouter(site: Site): Router {
  const router = Router()

  router.post('/chats', (request, response) => {
    const user = authorizeUser(site, request, 'startChats')
    const contact = getRecord(site.state.contacts, startChatBodySchema.parse(request.body).contactId)
    if (contact.lastChatId !== null) return response.json(getVisibleChat(site, user, contact.lastChatId))

    const chat = updateChat(site, findOrCreateChat(site, contact))
    recordActivity(site, user, 'chat_started', createChatTarget(chat))
    return response.status(201).json(chat)
  })

  router.patch('/chats/:id', (request, response) => {
    const user = authorizeUser(site, request)
    const chat = getVisibleChat(site, user, request.params.id)
    const patch = chatPatchSchema.parse(request.body)
    if (patch.assigneeId !== undefined) assertPermission(user, 'assignChats')
    const target = createChatTarget(chat, patch.assigneeId ? getTeamMember(site, patch.assigneeId).name : null)
    for (const action of getPatchActions(patch)) recordActivity(site, user, action, target)
    response.json(updateChatAsUser(site, user, chat, patch))
  })

  router.post('/chats/:id/read', (request, response) => {
    const user = authorizeUser(site, request)
    const chat = getVisibleChat(site, user, request.params.id)
    const { lastMessageId } = readBodySchema.parse(request.body)
    const newerMessages = lastMessageId ? getMessagesAfter(getChatMessages(site, chat.id), lastMessageId) : []
    const unreadCount = Math.min(chat.unreadCount, newerMessages.filter(({ direction }) => direction === 'in').length)
    const mentionedUserIds = getRemainingMentions(chat, user.id, newerMessages)
    response.json(updateChat(site, chat, { unreadCount, mentionedUserIds }))
  })

  router.post('/chats/:id/unread', (request, response) => {
    const chat = getVisibleChat(site, authorizeUser(site, request), request.params.id)
    response.json(updateChat(site, chat, { unreadCount: Math.max(chat.unreadCount, 1) }))
  })

  return router
}
