import { getContactName } from '@/features/contacts/utils/contact-name'
import type { Message } from '@/features/messages/schemas/message.schema'
import { EMPTY_CONTENT } from '@/features/messages/utils/message-edits'

import { getRecord } from '../http/site-error'
import type { Site } from '../site'
import { getSiteTimestamp } from './clock'
import { indexMessage, unindexMessage } from './message-indexes'
import { getChatMessages } from './messages'
import { sendPush } from './pushes'
import { createMessagePreview, createQuotedMessage } from './records'
import { incrementRevision } from './revisions'
import { emitChatEvent } from './socket-events'

/** Changes `message` with its quotes and its chat's preview, and emits `message.updated`. */
function updateMessage(site: Site, message: Message, changes: Partial<Message>): void {
  unindexMessage(site.state, message)
  Object.assign(message, changes)
  indexMessage(site.state, message)

  const chat = getRecord(site.state.chats, message.chatId)
  for (const answer of getChatMessages(site, chat.id).filter(({ replyToId }) => replyToId === message.id)) {
    answer.replyTo = createQuotedMessage(message)
  }
  if (chat.lastMessage?.id === message.id) chat.lastMessage = createMessagePreview(message)
  chat.revision = incrementRevision(site)
  if (site.state.isBaseContract) emitChatEvent(site, chat, 'chat.updated', { chat })
  else emitChatEvent(site, chat, 'message.updated', { message, chat })
}

export function editMessage(site: Site, message: Message, body: string): void {
  updateMessage(site, message, { body, editedAt: getSiteTimestamp(site) })
  for (const { pushes } of site.devicesByToken.values()) {
    for (const { payload } of pushes) if (payload.messageId === message.id) payload.body = body
  }
}

/** Replaces each stored push of `message` with a `deletion` push. */
function withdrawPushes(site: Site, { id: messageId, chatId }: Message): void {
  const title = getContactName(getRecord(site.state.chats, chatId).contact)
  for (const device of site.devicesByToken.values()) {
    if (!device.pushes.some(({ payload }) => payload.messageId === messageId)) continue
    device.pushes = device.pushes.filter(({ payload }) => payload.messageId !== messageId)
    if (device.pushRegistration) {
      sendPush(site, device, { kind: 'deletion', chatId, messageId, title, body: 'Deleted a message' })
    }
  }
}

export function deleteMessage(site: Site, message: Message): void {
  const { mediaFiles, messagesByMediaId } = site.state
  const mediaId = message.mediaId ?? ''
  const isFileUnshared = mediaFiles.get(mediaId)?.chatId && messagesByMediaId.get(mediaId)?.length === 1
  if (isFileUnshared) mediaFiles.delete(mediaId)
  updateMessage(site, message, { ...EMPTY_CONTENT, deletedAt: getSiteTimestamp(site) })
  withdrawPushes(site, message)
}
