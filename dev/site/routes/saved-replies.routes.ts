import { Router } from 'express'

import { type SavedReply, savedReplySchema } from '@/features/saved-replies/schemas/saved-reply.schema'

import { authorizeUser } from '../http/authorization'
import { paginateItems } from '../http/pagination'
import type { SortOrder } from '../services/sorting'
import { getRecord, SiteError } from '../http/site-error'
import { createTarget, recordActivity } from '../services/activity'
import { getNewRecordId } from '../services/client-requests'
import type { Site } from '../site'

const SAVED_REPLY_ORDER: SortOrder<SavedReply> = { getKey: (reply) => reply.shortcut, isDescending: false }

function storeSavedReply(site: Site, fields: unknown): SavedReply {
  const reply = savedReplySchema.parse(fields)
  const isDuplicate = Array.from(site.state.savedReplies.values()).some(
    ({ id, shortcut }) => id !== reply.id && shortcut.toLowerCase() === reply.shortcut.toLowerCase()
  )
  if (isDuplicate) throw new SiteError(409, 'duplicate_shortcut', `Shortcut ${reply.shortcut} is already in use`)
  site.state.savedReplies.set(reply.id, reply)
  return reply
}

export function createSavedRepliesRouter(site: Site): Router {
  const router = Router()

  router.get('/saved-replies', (request, response) => {
    authorizeUser(site, request)
    response.json(paginateItems(site.state.savedReplies.values(), SAVED_REPLY_ORDER, request.query))
  })

  router.post('/saved-replies', (request, response) => {
    const user = authorizeUser(site, request, 'editSavedReplies')
    const id = getNewRecordId(user.id, request.body)
    if (site.state.savedReplies.has(id)) return response.json(site.state.savedReplies.get(id))

    const reply = storeSavedReply(site, { ...request.body, id })
    recordActivity(site, user, 'saved_reply_created', createTarget(reply.id, reply.shortcut))
    return response.status(201).json(reply)
  })

  router.patch('/saved-replies/:id', (request, response) => {
    const user = authorizeUser(site, request, 'editSavedReplies')
    const { id } = request.params
    const reply = storeSavedReply(site, { ...getRecord(site.state.savedReplies, id), ...request.body, id })
    recordActivity(site, user, 'saved_reply_updated', createTarget(id, reply.shortcut))
    response.json(reply)
  })

  router.delete('/saved-replies/:id', (request, response) => {
    const user = authorizeUser(site, request, 'editSavedReplies')
    const { id, shortcut } = getRecord(site.state.savedReplies, request.params.id)
    site.state.savedReplies.delete(id)
    recordActivity(site, user, 'saved_reply_deleted', createTarget(id, shortcut))
    response.sendStatus(204)
  })

  return router
}
