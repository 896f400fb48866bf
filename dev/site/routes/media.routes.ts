import { randomUUID } from 'node:crypto'

import { type Request, type Response, Router } from 'express'
import multer from 'multer'
import * as z from 'zod'

import { LIBRARY_SOURCES, type Media } from '@/features/media/schemas/media.schema'
import { getMediaType, MAX_SIZE_BYTES, MEDIA_TYPES } from '@/features/media/utils/media-type'
import { createNullableSchema, idSchema } from '@/lib/schemas'

import { assertPermission, authorizeUser } from '../http/authorization'
import { assertCapability } from '../http/capabilities'
import { paginateItems } from '../http/pagination'
import type { SortOrder } from '../services/sorting'
import { SiteError } from '../http/site-error'
import { createTarget, recordActivity } from '../services/activity'
import { getVisibleChat } from '../services/chats'
import { getSiteTimestamp } from '../services/clock'
import {
  createMediaFile,
  deleteMediaFile,
  findUploadedFile,
  getLibraryItems,
  getVisibleMediaFile,
  isProfilePhoto
} from '../services/media'
import type { MediaFile, Site } from '../site'

const MEDIA_ORDER: SortOrder<Media> = { getKey: (media) => media.createdAt, isDescending: true }

export const mediaQuerySchema = z.object({
  type: z.enum(MEDIA_TYPES).optional(),
  source: z.enum(LIBRARY_SOURCES).optional()
})
export const uploadFieldsSchema = z.object({
  clientUploadId: z.string().optional(),
  chatId: createNullableSchema(idSchema),
  fileName: z.string().optional(),
  width: createNullableSchema(z.coerce.number()),
  height: createNullableSchema(z.coerce.number()),
  durationMs: createNullableSchema(z.coerce.number()),
  waveform: z
    .string()
    .regex(/^\d{1,3}(,\d{1,3}){0,63}$/)
    .transform((levels) => levels.split(',').map(Number))
    .optional()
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
    const { type, source } = mediaQuerySchema.parse(request.query)
    if (source) assertCapability(site, request, 'media_sources')
    const items = getLibraryItems(site, user)
      .filter(({ mime }) => type === undefined || type === getMediaType(mime))
      .filter(({ chatId }) => source === undefined || source === (chatId === null ? 'library' : 'chats'))
    response.json(paginateItems(items, MEDIA_ORDER, request.query))
  })

  router.post('/media', upload.single('file'), (request, response) => {
    const user = authorizeUser(site, request)
    if (!request.file) throw new SiteError(422, 'invalid_request', 'Expected a multipart field named file')
    const { originalname, mimetype, buffer } = request.file
    const { clientUploadId, chatId, fileName = originalname, ...details } = uploadFieldsSchema.parse(request.body)
    if (details.waveform) assertCapability(site, request, 'waveforms')
    if (chatId !== null) {
      assertCapability(site, request, 'media_sources')
      getVisibleChat(site, user, chatId)
    }
    const storedFile = clientUploadId && findUploadedFile(site, user.id, chatId, clientUploadId)
    if (storedFile) return response.json(storedFile.media)

    const id = randomUUID()
    const file = createMediaFile(
      { id, mime: mimetype, createdAt: getSiteTimestamp(site), fileName, thumbnailUrl: null, ...details },
      buffer,
      chatId
    )
    site.state.mediaFiles.set(id, { ...file, upload: { userId: user.id, clientUploadId } })
    recordActivity(site, user, 'media_uploaded', createTarget(id, fileName))
    return response.status(201).json(file.media)
  })

  router.get('/media/:id/content', (request, response) => {
    sendContent(getVisibleMediaFile(site, authorizeUser(site, request), request.params.id), request, response)
  })

  router.delete('/media/:id', (request, response) => {
    const user = authorizeUser(site, request, 'deleteMedia')
    const { media } = getVisibleMediaFile(site, user, request.params.id)
    if (isProfilePhoto(site, media.id)) assertPermission(user, 'editBusinessProfile')
    deleteMediaFile(site, media.id)
    recordActivity(site, user, 'media_deleted', createTarget(media.id, media.fileName))
    response.sendStatus(204)
  })

  return router
}
