import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import type { LibraryItem, Media } from '@/features/media/schemas/media.schema'
import { getMediaType, isConversionRequired, MAX_SIZE_BYTES } from '@/features/media/utils/media-type'

import { getRecord, SiteError } from '../http/site-error'
import type { MediaFile, Site } from '../site'
import { updateChat } from './chats'
import { getChatMessages } from './messages'
import { isChatVisible } from './team'

export function createMediaFile(
  fields: Omit<Media, 'url' | 'sizeBytes'>,
  content: Buffer,
  chatId: string | null
): MediaFile {
  if (isConversionRequired(fields.mime)) throw new SiteError(415, 'unsupported_type', `${fields.mime} is not supported`)
  const maxBytes = MAX_SIZE_BYTES[getMediaType(fields.mime)]
  if (content.length > maxBytes) {
    throw new SiteError(413, 'too_large', `Expected at most ${maxBytes} bytes, received ${content.length}`)
  }
  return { media: { ...fields, url: getMediaPath(fields.id), sizeBytes: content.length }, content, chatId }
}

type ChatReference = Pick<LibraryItem, 'chatId' | 'messageId' | 'contactName'>

const LIBRARY_REFERENCE: ChatReference = { chatId: null, messageId: null, contactName: null }

/**
 * Returns where `user` finds the file: in the library, or in the first chat that has it and that the user sees.
 * Returns null if the file is hidden from the user.
 */
function findChatReference({ state }: Site, user: TeamMember, file: MediaFile): ChatReference | null {
  if (file.chatId === null) return LIBRARY_REFERENCE
  const messages = state.messagesByMediaId.get(file.media.id) ?? []
  const chat = [file.chatId, ...messages.map(({ chatId }) => chatId)]
    .map((chatId) => getRecord(state.chats, chatId))
    .find((candidate) => isChatVisible(user, candidate))
  if (!chat) return null
  const messageId = messages.find(({ chatId }) => chatId === chat.id)?.id ?? null
  return { chatId: chat.id, messageId, contactName: getContactName(chat.contact) }
}

export function isProfilePhoto({ state }: Site, mediaId: string): boolean {
  return state.businessProfile.photoMediaId === mediaId
}

export function getLibraryItems(site: Site, user: TeamMember): LibraryItem[] {
  return Array.from(site.state.mediaFiles.values()).flatMap((file) => {
    const reference = findChatReference(site, user, file)
    return reference ? { ...file.media, ...reference, isProfilePhoto: isProfilePhoto(site, file.media.id) } : []
  })
}

export function getVisibleMediaFile(site: Site, user: TeamMember, mediaId: string): MediaFile {
  const file = getRecord(site.state.mediaFiles, mediaId)
  if (findChatReference(site, user, file) === null) {
    throw new SiteError(403, 'forbidden', `Media ${mediaId} belongs to a chat that is assigned to another user`)
  }
  return file
}

/** A `clientUploadId` identifies an upload only together with its user and its chat. */
export function findUploadedFile(
  site: Site,
  userId: string,
  chatId: string | null,
  clientUploadId: string
): MediaFile | undefined {
  return Array.from(site.state.mediaFiles.values()).find(
    (file) => file.upload?.clientUploadId === clientUploadId && file.upload.userId === userId && file.chatId === chatId
  )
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
