import { randomUUID } from 'node:crypto'

import { type Request, type Response, Router } from 'express'
import multer from 'multer'
import * as z from 'zod'

import type { Media } from '@/features/media/schemas/media.schema'
import { getMediaType, MAX_SIZE_BYTES, MEDIA_TYPES } from '@/features/media/utils/media-type'
import { createNullableSchema } from '@/lib/schemas'

import { authorizeUser } from '../http/authorization'
import { paginateItems } from '../http/pagination'
import type { SortOrder } from '../services/sorting'
import { getRecord, SiteError } from '../http/site-error'
import { createTarget, recordActivity } from '../services/activity'
import { getSiteTimestamp } from '../services/clock'
import {
  createMediaFile,
  deleteMediaFile,
  findUploadedFile,
  getVisibleMediaFile,
  isMediaVisible
} from '../services/media'
import type { MediaFile, Site } from '../site'

const MEDIA_ORDER: SortOrder<Media> = { getKey: (media) => media.createdAt, isDescending: true }

const mediaQuerySchema = z.object({ type: z.enum(MEDIA_TYPES).optional() })
const uploadFieldsSchema = z.object({
  clientUploadId: z.string().optional(),
  fileName: z.string().optional(),
  width: createNullableSchema(z.coerce.number()),
  height: createNullableSchema(z.coerce.number()),
  durationMs: createNullableSchema(z.coerce.number())
})

/** Honours `Range`, which audio and video players need in order to seek. */
function sendContent({ media, content }: MediaFile, request: Request, response: Response): void {
  const ranges = request.range(content.length)
  const range = Array.isArray(ranges) ? ranges[0] : undefined
  response.type(media.mime).set('Accept-Ranges', 'bytes')
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${content.length}`)
  response.send(range ? content.subarray(range.start, range.end + 1) : content)
}

export function createMediaRouter(site: Site): Router {
  const router = Router()
  const upload = multer({ limits: { fileSize: MAX_SIZE_BYTES.file }, defParamCharset: 'utf8' })

  router.get('/media', (request, response) => {
    const user = authorizeUser(site, request, 'useMediaLibrary')
    const { type } = mediaQuerySchema.parse(request.query)
    const items = Array.from(site.state.mediaFiles.values(), ({ media }) => media).filter(
      ({ id, mime }) => isMediaVisible(site, user, id) && (type === undefined || getMediaType(mime) === type)
    )
    response.json(paginateItems(items, MEDIA_ORDER, request.query))
  })

  router.post('/media', upload.single('file'), (request, response) => {
    const user = authorizeUser(site, request)
    if (!request.file) throw new SiteError(422, 'invalid_request', 'Expected a multipart field named file')
    const { originalname, mimetype, buffer } = request.file
    const { clientUploadId, fileName = originalname, ...dimensions } = uploadFieldsSchema.parse(request.body)
    const storedFile = clientUploadId && findUploadedFile(site, clientUploadId)
    if (storedFile) return response.json(storedFile.media)

    const id = randomUUID()
    const file = createMediaFile(
      { id, mime: mimetype, createdAt: getSiteTimestamp(site), fileName, thumbnailUrl: null, ...dimensions },
      buffer
    )
    site.state.mediaFiles.set(id, { ...file, clientUploadId })
    recordActivity(site, user, 'media_uploaded', createTarget(id, fileName))
    return response.status(201).json(file.media)
  })

  router.get('/media/:id/content', (request, response) => {
    sendContent(getVisibleMediaFile(site, authorizeUser(site, request), request.params.id), request, response)
  })

  router.delete('/media/:id', (request, response) => {
    const user = authorizeUser(site, request, 'deleteMedia')
    const { media } = getRecord(site.state.mediaFiles, request.params.id)
    deleteMediaFile(site, media.id)
    recordActivity(site, user, 'media_deleted', createTarget(media.id, media.fileName))
    response.sendStatus(204)
  })

  return router
}
