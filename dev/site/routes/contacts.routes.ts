import { randomUUID } from 'node:crypto'

import { Router } from 'express'
import * as z from 'zod'

import {
  contactPatchSchema,
  DUPLICATE_CONTACT_CODE,
  newContactSchema
} from '@/features/contacts/schemas/contact.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { getLetterSortKey, INDEX_LETTERS } from '@/features/contacts/utils/contact-order'
import { MAX_QUERY_LENGTH, parseSearchQuery } from '@/lib/text/text-search'

import { assertPermission, authorizeUser } from '../http/authorization'
import { assertCapability } from '../http/capabilities'
import { pageQuerySchema } from '../http/pagination'
import { getRecord } from '../http/site-error'
import { createTarget, recordActivity } from '../services/activity'
import { assertOpenWindow, updateChat } from '../services/chats'
import { getSiteTimestamp } from '../services/clock'
import { findContactByPhone, getContactPage, searchContactIndex, storeContact } from '../services/contacts'
import { createContactRecord } from '../services/records'
import type { Site } from '../site'

export const contactsQuerySchema = pageQuerySchema.extend({
  query: z.string().max(MAX_QUERY_LENGTH).default(''),
  startLetter: z.enum(INDEX_LETTERS).optional()
})

export function createContactsRouter(site: Site): Router {
  const router = Router()

  router.get('/contacts', (request, response) => {
    authorizeUser(site, request)
    const { query, startLetter, ...pageQuery } = contactsQuerySchema.parse(request.query)
    const entries = searchContactIndex(site, parseSearchQuery(query))
    response.json(getContactPage(entries, pageQuery, startLetter && getLetterSortKey(startLetter)))
  })

  router.post('/contacts', (request, response) => {
    const user = authorizeUser(site, request, 'editContacts')
    const fields = newContactSchema.parse(request.body)
    const duplicate = findContactByPhone(site, fields.phone)
    if (duplicate) {
      const message = `Contact ${duplicate.id} already has the phone number ${fields.phone}`
      return response.status(409).json({ code: DUPLICATE_CONTACT_CODE, message, contact: duplicate })
    }

    const contact = storeContact(
      site,
      createContactRecord({ id: randomUUID(), createdAt: getSiteTimestamp(site), ...fields })
    )
    recordActivity(site, user, 'contact_created', createTarget(contact.id, getContactName(contact)))
    return response.status(201).json(contact)
  })

  router.get('/contacts/:id', (request, response) => {
    authorizeUser(site, request)
    response.json(getRecord(site.state.contacts, request.params.id))
  })

  router.patch('/contacts/:id', (request, response) => {
    const user = authorizeUser(site, request, 'editContacts')
    const patch = contactPatchSchema.parse(request.body)
    const storedContact = getRecord(site.state.contacts, request.params.id)
    if (patch.note !== undefined) assertCapability(site, request, 'contact_details')
    if (patch.isBlocked !== undefined) {
      assertCapability(site, request, 'blocking')
      assertPermission(user, 'blockContacts')
    }
    if (patch.isBlocked && !storedContact.isBlocked) assertOpenWindow(site, storedContact)

    const contact = storeContact(site, { ...storedContact, ...patch })
    if (contact.lastChatId !== null) updateChat(site, getRecord(site.state.chats, contact.lastChatId), { contact })
    const blockAction = contact.isBlocked ? 'contact_blocked' : 'contact_unblocked'
    const action = patch.isBlocked === undefined ? 'contact_updated' : blockAction
    recordActivity(site, user, action, createTarget(contact.id, getContactName(contact)))
    response.json(contact)
  })

  return router
}
