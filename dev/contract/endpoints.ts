import * as z from 'zod'

import { missedPushesSchema, pushPayloadSchema, pushRegistrationSchema } from '@/adapters/push.schema'
import { pairingResponseSchema } from '@/features/accounts/schemas/account.schema'
import { availabilitySchema, currentUserSchema, teamMemberSchema } from '@/features/accounts/schemas/team.schema'
import { activityEventSchema } from '@/features/activity-log/schemas/activity-event.schema'
import { automationSchema } from '@/features/automations/schemas/automation.schema'
import {
  businessProfileInputSchema,
  businessProfileSchema
} from '@/features/business-profile/schemas/business-profile.schema'
import { matchPageSchema } from '@/features/chat-search/schemas/chat-search.schema'
import { chatChangesSchema, chatCountsSchema, chatPatchSchema, chatSchema } from '@/features/chats/schemas/chat.schema'
import { workloadSchema } from '@/features/chats/schemas/workload.schema'
import {
  contactPageSchema,
  contactPatchSchema,
  contactSchema,
  newContactSchema
} from '@/features/contacts/schemas/contact.schema'
import { insightsSchema } from '@/features/insights/schemas/insights.schema'
import { mediaPageSchema, mediaSchema } from '@/features/media/schemas/media.schema'
import { messagePageSchema, messageSchema, sendMessageRequestSchema } from '@/features/messages/schemas/message.schema'
import { savedReplyInputSchema, savedReplySchema } from '@/features/saved-replies/schemas/saved-reply.schema'
import { searchResultsSchema } from '@/features/search/schemas/search.schema'
import { templateSchema } from '@/features/templates/schemas/template.schema'
import type { Capability } from '@/lib/network/site-profile'
import type { Permission } from '@/lib/permissions'
import { createPageSchema, idSchema } from '@/lib/schemas'

import { pageQuerySchema } from '../site/http/pagination'
import { pairingBodySchema } from '../site/routes/account.routes'
import { readBodySchema, startChatBodySchema } from '../site/routes/chat-actions.routes'
import { chatsQuerySchema } from '../site/routes/chats.routes'
import { contactsQuerySchema } from '../site/routes/contacts.routes'
import { insightsQuerySchema } from '../site/routes/insights.routes'
import { mediaQuerySchema, uploadFieldsSchema } from '../site/routes/media.routes'
import { messagesQuerySchema } from '../site/routes/messages.routes'
import { searchQuerySchema } from '../site/routes/search.routes'
import { workloadQuerySchema } from '../site/routes/team.routes'
import { clientRequestSchema } from '../site/services/client-requests'

export interface Endpoint {
  summary: string
  query?: z.ZodObject
  /** Values for the required parameters of `query`, with which the site check calls the endpoint. */
  sampleQuery?: object
  body?: z.ZodType
  isMultipart?: true
  /** Absent if the status is 204. */
  response?: z.ZodType
  /** Absent if every role may call the endpoint. */
  permission?: Permission
  /** Absent if the endpoint is in the base contract. */
  capability?: Capability
  isPublic?: true
}

const automationInputSchema = automationSchema.omit({ id: true })

/** Every request of the site API. Run `npm run build:openapi` after a change to it or to one of its schemas. */
export const ENDPOINTS = {
  'POST /pair': {
    summary: 'Exchange a pairing code for a device token',
    body: pairingBodySchema,
    response: pairingResponseSchema,
    isPublic: true
  },
  'GET /me': { summary: 'Read the user and what the site supports', response: currentUserSchema },
  'PATCH /me': {
    summary: 'Set the user available or away',
    body: availabilitySchema,
    response: teamMemberSchema,
    capability: 'availability'
  },
  'DELETE /me/device': { summary: "Revoke the request's token" },
  'GET /team': { summary: 'List the team', query: pageQuerySchema, response: createPageSchema(teamMemberSchema) },
  'GET /team/workload': {
    summary: 'Read the open and waiting chats of each user',
    query: workloadQuerySchema,
    response: workloadSchema,
    permission: 'assignChats',
    capability: 'workload'
  },

  'PUT /me/push': { summary: 'Register the device for pushes', body: pushRegistrationSchema },
  'DELETE /me/push': { summary: "Stop the device's pushes" },
  'GET /me/pushes': { summary: 'List missed pushes', query: pageQuerySchema, response: missedPushesSchema },
  'POST /me/pushes/test': { summary: 'Emit a test push', response: pushPayloadSchema },

  'GET /chats': {
    summary: 'List chats',
    query: chatsQuerySchema.extend(pageQuerySchema.shape),
    response: createPageSchema(chatSchema)
  },
  'GET /chats/counts': { summary: 'Count chats by filter and topic', response: chatCountsSchema },
  'GET /chats/changes': { summary: 'List changed chats', query: pageQuerySchema, response: chatChangesSchema },
  'GET /chats/:id': { summary: 'Read a chat', response: chatSchema },
  'POST /chats': {
    summary: "Find or create a contact's chat",
    body: startChatBodySchema,
    response: chatSchema,
    permission: 'startChats'
  },
  'PATCH /chats/:id': { summary: 'Change a chat', body: chatPatchSchema, response: chatSchema },
  'POST /chats/:id/read': { summary: 'Mark a chat as read', body: readBodySchema, response: chatSchema },
  'POST /chats/:id/unread': { summary: 'Mark a chat as unread', response: chatSchema },
  'GET /chats/:id/messages': {
    summary: 'List messages. content needs chat_search, and adds totalCount',
    query: messagesQuerySchema,
    response: messagePageSchema.extend({ totalCount: matchPageSchema.shape.totalCount })
  },
  'POST /chats/:id/messages': { summary: 'Send a message', body: sendMessageRequestSchema, response: messageSchema },
  'GET /templates': {
    summary: 'List templates',
    query: pageQuerySchema,
    response: createPageSchema(templateSchema),
    permission: 'sendTemplates'
  },

  'GET /contacts': { summary: 'List contacts', query: contactsQuerySchema, response: contactPageSchema },
  'GET /contacts/:id': { summary: 'Read a contact', response: contactSchema },
  'POST /contacts': {
    summary: 'Create a contact',
    body: newContactSchema,
    response: contactSchema,
    permission: 'editContacts'
  },
  'PATCH /contacts/:id': {
    summary: 'Change a contact. note needs contact_details; isBlocked needs blocking, and a Manager or an Admin',
    body: contactPatchSchema,
    response: contactSchema,
    permission: 'editContacts'
  },
  'GET /search': {
    summary: 'Search chats, messages and contacts. chatId needs chat_search',
    query: searchQuerySchema,
    sampleQuery: { query: 'an' },
    response: searchResultsSchema
  },

  'GET /media': {
    summary: 'List files',
    query: mediaQuerySchema.extend(pageQuerySchema.shape),
    response: mediaPageSchema,
    permission: 'useMediaLibrary'
  },
  'POST /media': {
    summary: 'Upload a file',
    body: uploadFieldsSchema.extend({ file: z.file() }),
    isMultipart: true,
    response: mediaSchema
  },
  'GET /media/:id/content': {
    summary: "Download a file. The path is an example: the app requests the record's url",
    response: z.file()
  },
  'DELETE /media/:id': { summary: 'Delete a file', permission: 'deleteMedia' },

  'GET /saved-replies': {
    summary: 'List saved replies',
    query: pageQuerySchema,
    response: createPageSchema(savedReplySchema)
  },
  'POST /saved-replies': {
    summary: 'Create a saved reply',
    body: savedReplyInputSchema.extend(clientRequestSchema.shape),
    response: savedReplySchema,
    permission: 'editSavedReplies'
  },
  'PATCH /saved-replies/:id': {
    summary: 'Change a saved reply',
    body: savedReplyInputSchema.partial(),
    response: savedReplySchema,
    permission: 'editSavedReplies'
  },
  'DELETE /saved-replies/:id': { summary: 'Delete a saved reply', permission: 'editSavedReplies' },

  'GET /automations': {
    summary: 'List automations',
    query: pageQuerySchema,
    response: createPageSchema(automationSchema),
    permission: 'viewAutomations'
  },
  'POST /automations': {
    summary: 'Create an automation',
    body: automationInputSchema.extend(clientRequestSchema.shape),
    response: automationSchema,
    permission: 'editAutomations'
  },
  'PATCH /automations/:id': {
    summary: 'Change an automation',
    body: automationInputSchema.partial(),
    response: automationSchema,
    permission: 'editAutomations'
  },
  'DELETE /automations/:id': { summary: 'Delete an automation', permission: 'editAutomations' },

  'GET /business-profile': {
    summary: 'Read the business profile',
    response: businessProfileSchema,
    permission: 'editBusinessProfile'
  },
  'PUT /business-profile': {
    summary: 'Replace the business profile',
    body: businessProfileInputSchema,
    response: businessProfileSchema,
    permission: 'editBusinessProfile'
  },
  'GET /activity': {
    summary: 'List the activity log',
    query: pageQuerySchema.extend({ actorId: idSchema.optional() }),
    response: createPageSchema(activityEventSchema),
    permission: 'viewActivityLog'
  },
  'GET /insights': {
    summary: 'Read the insights',
    query: insightsQuerySchema,
    sampleQuery: { dayCount: 7, timeZone: 'UTC' },
    response: insightsSchema,
    permission: 'viewInsights'
  }
} satisfies Record<string, Endpoint>

export type Route = keyof typeof ENDPOINTS

export type RouteResponse<Key extends Route> = (typeof ENDPOINTS)[Key] extends { response: z.ZodType<infer Body> }
  ? Body
  : unknown

export const ROUTES = Object.keys(ENDPOINTS) as Route[]

export function getEndpoint(route: Route): Endpoint & { method: string; path: string } {
  const [method = '', path = ''] = route.split(' ')
  return { ...ENDPOINTS[route], method, path }
}
