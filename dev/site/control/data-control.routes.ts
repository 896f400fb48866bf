import { randomUUID } from 'node:crypto'

import { Router } from 'express'
import * as z from 'zod'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import { contactSchema } from '@/features/contacts/schemas/contact.schema'
import { metricsSchema } from '@/features/insights/schemas/insights.schema'
import { statusUpdateSchema } from '@/features/messages/schemas/message.schema'
import { ROLES } from '@/lib/permissions'

import { getRecord, requireRecord, SiteError } from '../http/site-error'
import { createSiteState } from '../seeding/site-state'
import { seedTeamwork } from '../seeding/teamwork'
import { findOrCreateChat, updateChat } from '../services/chats'
import { findContactByPhone, storeContact } from '../services/contacts'
import { deleteMessage, editMessage } from '../services/message-edits'
import { addMessage, getChatMessage, reportMessageStatus } from '../services/messages'
import { createPairingCode } from '../services/pairing'
import { createTemplateRecord } from '../services/records'
import { expireSyncCursors } from '../services/revisions'
import { closeSockets } from '../services/socket-events'
import { getTeamMember } from '../services/team'
import type { Site } from '../site'
import { resetOptionsSchema } from './control.schema'

const roleBodySchema = z.object({ role: z.enum(ROLES) })
const messageBodySchema = z.object({ chatId: z.string(), messageId: z.string() })
const statusBodySchema = statusUpdateSchema.pick({ messageId: true, status: true, errorCode: true })

function findOrCreateContactChat(site: Site, fields: object): Chat {
  const contact = contactSchema.parse({ id: randomUUID(), ...fields, lastChatId: null })
  const existingContact = site.state.contacts.get(contact.id) ?? findContactByPhone(site, contact.phone)
  return findOrCreateChat(site, existingContact ?? storeContact(site, contact))
}

/** Control calls that change the site's records, as customers, the platform or an administrator would. */
export function createDataControlRouter(site: Site): Router {
  const router = Router()

  router.post('/reset', (request, response) => {
    const options = resetOptionsSchema.parse(request.body)
    expireSyncCursors(site)
    site.state = createSiteState(site.fixture, site.revision, options)
    closeSockets(site)
    response.json({})
  })

  router.post('/pairing-codes', (request, response) => {
    // Each fixture user's ID is the name of their initial role.
    response.json(createPairingCode(site, roleBodySchema.parse(request.body).role, request))
  })

  router.post('/roles', (request, response) => {
    const member = getTeamMember(site, request.body.userId)
    member.role = roleBodySchema.parse(request.body).role
    closeSockets(site, ({ userId }) => userId === member.id)
    response.json(member)
  })

  router.post('/inbound-messages', (request, response) => {
    const { chatId, contact, ...fields } = request.body
    const chat = contact && !chatId ? findOrCreateContactChat(site, contact) : getRecord(site.state.chats, chatId)
    if (chat.contact.isBlocked && fields.direction !== 'out') {
      throw new SiteError(
        409,
        'contact_blocked',
        `Contact ${chat.contactId} is blocked, so the platform delivers none of their messages`
      )
    }
    response.json({ message: addMessage(site, chat, fields), chat })
  })

  router.post('/message-edits', (request, response) => {
    const { chatId, messageId, body } = messageBodySchema.extend({ body: z.string() }).parse(request.body)
    editMessage(site, getChatMessage(site, chatId, messageId), body)
    response.json({})
  })

  router.post('/message-deletions', (request, response) => {
    const { chatId, messageId } = messageBodySchema.parse(request.body)
    deleteMessage(site, getChatMessage(site, chatId, messageId))
    response.json({})
  })

  router.post('/message-statuses', (request, response) => {
    const { messageId, status, errorCode } = statusBodySchema.parse(request.body)
    const messages = Array.from(site.state.messagesByChatId.values()).flat()
    const message = messages.find(({ id }) => id === messageId)
    reportMessageStatus(site, requireRecord(message, messageId), status, errorCode ?? undefined)
    response.json(message)
  })

  router.post('/chat-updates', (request, response) => {
    const { chatId, ...changes } = request.body
    response.json(updateChat(site, getRecord(site.state.chats, chatId), changes))
  })

  router.post('/teamwork', (_request, response) => {
    seedTeamwork(site)
    response.json({})
  })

  router.post('/templates', (request, response) => {
    const template = createTemplateRecord({ id: randomUUID(), ...request.body })
    site.state.templates.set(template.id, template)
    response.json(template)
  })

  router.post('/audio-types', (request, response) => {
    site.state.acceptedAudioTypes = z.array(z.string()).parse(request.body.acceptedAudioTypes)
    response.json({})
  })

  router.post('/daily-metrics', (request, response) => {
    site.state.dailyMetrics = z.array(metricsSchema).parse(request.body.days)
    response.json({})
  })

  return router
}
