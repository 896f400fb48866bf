import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { Media } from '@/features/media/schemas/media.schema'
import { getMediaType, isConversionRequired, MAX_SIZE_BYTES } from '@/features/media/utils/media-type'

import { getRecord, SiteError } from '../http/site-error'
import type { MediaFile, Site } from '../site'
import { updateChat } from './chats'
import { getChatMessages } from './messages'
import { isChatVisible } from './team'

export function createMediaFile(fields: Omit<Media, 'url' | 'sizeBytes'>, content: Buffer): MediaFile {
  if (isConversionRequired(fields.mime)) throw new SiteError(415, 'unsupported_type', `${fields.mime} is not supported`)
  const maxBytes = MAX_SIZE_BYTES[getMediaType(fields.mime)]
  if (content.length > maxBytes) {
    throw new SiteError(413, 'too_large', `Expected at most ${maxBytes} bytes, received ${content.length}`)
  }
  return { media: { ...fields, url: getMediaPath(fields.id), sizeBytes: content.length }, content }
}

/** A file that only customers have sent is visible with their chats. The team's own files are visible to everyone. */
export function isMediaVisible({ state }: Site, user: TeamMember, mediaId: string): boolean {
  const messages = state.messagesByMediaId.get(mediaId)
  if (messages === undefined) return true
  return messages.some(
    ({ direction, chatId }) => direction === 'out' || isChatVisible(user, getRecord(state.chats, chatId))
  )
}

export function getVisibleMediaFile(site: Site, user: TeamMember, mediaId: string): MediaFile {
  const file = getRecord(site.state.mediaFiles, mediaId)
  if (!isMediaVisible(site, user, mediaId)) {
    throw new SiteError(403, 'forbidden', `Media ${mediaId} belongs to a chat that is assigned to another user`)
  }
  return file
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
