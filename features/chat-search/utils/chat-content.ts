import { startOfMonth } from 'date-fns/startOfMonth'

import type { LibraryItem } from '@/features/media/schemas/media.schema'
import { isImageOrVideo } from '@/features/media/utils/media-type'
import type { Message } from '@/features/messages/schemas/message.schema'
import { parseFormattedText } from '@/lib/text/text-formatting'
import { isWebUrl } from '@/lib/text/web-links'

import type { ContentKind } from '../schemas/chat-search.schema'

export type ContentRow = { key: string } & (
  | { type: 'month'; startTimeMs: number }
  | { type: 'file'; message: Message; file: LibraryItem }
  | { type: 'link'; message: Message; url: string }
)

/** Returns each web address that the message's bubble links to, once. */
function listLinks({ body }: Message): string[] {
  return [...new Set(parseFormattedText(body ?? '').flatMap(({ url }) => url ?? []))].filter(isWebUrl)
}

export function hasContent(message: Message, kind: ContentKind): boolean {
  if (kind === 'links') return listLinks(message).length > 0
  if (message.media === null || message.type === 'sticker') return false
  return isImageOrVideo(message.media.mime) === (kind === 'media')
}

/** Dates the file by its message, because a library file was uploaded before it was sent. */
function createChatFile({ id: messageId, chatId, createdAt, media }: Message): LibraryItem | null {
  return media && { ...media, createdAt, chatId, messageId, contactName: null, isProfilePhoto: false }
}

/** Returns the files of `messages`, which are newest first. A file that was sent twice keeps its newest message. */
export function listChatFiles(messages: Message[]): LibraryItem[] {
  const filesById = new Map<string, LibraryItem>()
  for (const file of messages.map(createChatFile)) {
    if (file && !filesById.has(file.id)) filesById.set(file.id, file)
  }
  return [...filesById.values()]
}

function createMessageRows(message: Message, kind: ContentKind): ContentRow[] {
  if (kind === 'links')
    return listLinks(message).map((url) => ({ type: 'link', key: `link:${message.id}:${url}`, message, url }))
  const file = createChatFile(message)
  return file ? [{ type: 'file', key: `file:${message.id}`, message, file }] : []
}

/** Returns a row for each file or link of `messages`, which are newest first, under a heading for each month. */
export function createContentRows(messages: Message[], kind: ContentKind): ContentRow[] {
  const rows: ContentRow[] = []
  let startTimeMs = Infinity
  for (const message of messages) {
    if (Date.parse(message.createdAt) < startTimeMs) {
      startTimeMs = startOfMonth(message.createdAt).getTime()
      rows.push({ type: 'month', key: `month:${startTimeMs}`, startTimeMs })
    }
    rows.push(...createMessageRows(message, kind))
  }
  return rows
}
