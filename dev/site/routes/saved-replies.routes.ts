import { type Request, Router } from 'express'

import { type SavedReply, savedReplyInputSchema } from '@/features/saved-replies/schemas/saved-reply.schema'

import { authorizeUser } from '../http/authorization'
import { assertCapability } from '../http/capabilities'
import { paginateItems } from '../http/pagination'
import type { SortOrder } from '../services/sorting'
import { getRecord, SiteError } from '../http/site-error'
import { createTarget, recordActivity } from '../services/activity'
import { getNewRecordId } from '../services/client-requests'
import type { Site, StoredSavedReply } from '../site'

const SAVED_REPLY_ORDER: SortOrder<SavedReply> = { getKey: (reply) => reply.shortcut, isDescending: false }

/** A deleted file stays in `mediaIds` and has no record in `media`. */
function addMediaRecords({ state }: Site, { mediaIds = [], ...reply }: StoredSavedReply): SavedReply {
  return { ...reply, mediaIds, media: mediaIds.flatMap((id) => state.mediaFiles.get(id)?.media ?? []) }
}

function assertLibraryFiles(site: Site, request: Request): void {
  const { mediaIds } = savedReplyInputSchema.partial().parse(request.body)
  if (mediaIds === undefined) return
  assertCapability(site, request, 'saved_reply_media')
  const invalidId = mediaIds.find((id) => site.state.mediaFiles.get(id)?.chatId !== null)
  if (invalidId !== undefined) throw new SiteError(422, 'invalid_request', `Media ${invalidId} is not in the library`)
}

/** Merges the body of `request` into the reply `replyId`, which may be new. */
function storeSavedReply(site: Site, request: Request, replyId: string): SavedReply {
  assertLibraryFiles(site, request)
  const fields = savedReplyInputSchema.parse({ ...site.state.savedReplies.get(replyId), ...request.body })
  const reply = { id: replyId, ...fields }
  const isDuplicate = Array.from(site.state.savedReplies.values()).some(
    ({ id, shortcut }) => id !== reply.id && shortcut.toLowerCase() === reply.shortcut.toLowerCase()
  )
  if (isDuplicate) throw new SiteError(409, 'duplicate_shortcut', `Shortcut ${reply.shortcut} is already in use`)
  site.state.savedReplies.set(reply.id, reply)
  return addMediaRecords(site, reply)
}

export function createSavedRepliesRouter(site: Site): Router {
  const router = Router()

  router.get('/saved-replies', (request, response) => {
    authorizeUser(site, request)
    const replies = Array.from(site.state.savedReplies.values(), (reply) => addMediaRecords(site, reply))
    response.json(paginateItems(replies, SAVED_REPLY_ORDER, request.query))
  })

  router.post('/saved-replies', (request, response) => {
    const user = authorizeUser(site, request, 'editSavedReplies')
    const id = getNewRecordId(user.id, request.body)
    const storedReply = site.state.savedReplies.get(id)
    if (storedReply) return response.json(addMediaRecords(site, storedReply))

    const reply = storeSavedReply(site, request, id)
    recordActivity(site, user, 'saved_reply_created', createTarget(reply.id, reply.shortcut))
    return response.status(201).json(reply)
  })

  router.patch('/saved-replies/:id', (request, response) => {
    const user = authorizeUser(site, request, 'editSavedReplies')
    const { id } = getRecord(site.state.savedReplies, request.params.id)
    const reply = storeSavedReply(site, request, id)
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
