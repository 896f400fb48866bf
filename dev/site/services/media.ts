import type { Media } from '@/features/media/schemas/media.schema'
import { getMediaType, isConversionRequired, MAX_SIZE_BYTES } from '@/features/media/utils/media-type'

import { SiteError } from '../http/site-error'
import type { MediaFile, Site } from '../site'
import { updateChat } from './chats'
import { getChatMessages } from './messages'

export function createMediaFile(fields: Omit<Media, 'url' | 'sizeBytes'>, content: Buffer): MediaFile {
  if (isConversionRequired(fields.mime)) throw new SiteError(415, 'unsupported_type', `${fields.mime} is not supported`)
  const maxBytes = MAX_SIZE_BYTES[getMediaType(fields.mime)]
  if (content.length > maxBytes) {
    throw new SiteError(413, 'too_large', `Expected at most ${maxBytes} bytes, received ${content.length}`)
  }
  return { media: { ...fields, url: getMediaPath(fields.id), sizeBytes: content.length }, content }
}

export function findUploadedFile(site: Site, clientUploadId: string): MediaFile | undefined {
  return [...site.state.mediaFiles.values()].find((file) => file.clientUploadId === clientUploadId)
}

export function getMediaPath(mediaId: string): string {
  return `/media/${mediaId}/content`
}

/** A message keeps the `mediaId` of a deleted file and loses its `media`. */
export function deleteMediaFile(site: Site, mediaId: string): void {
  site.state.mediaFiles.delete(mediaId)
  for (const chat of site.state.chats.values()) {
    const references = getChatMessages(site, chat.id)
      .flatMap((message) => (message.replyTo ? [message, message.replyTo] : [message]))
      .filter(({ media }) => media?.id === mediaId)
    for (const reference of references) reference.media = null
    if (references.length > 0) updateChat(site, chat)
  }
}
