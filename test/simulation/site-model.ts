import { millisecondsInSecond } from 'date-fns/constants'
import { startOfSecond } from 'date-fns/startOfSecond'

import type { MessageStatus, Reaction } from '@/features/messages/schemas/message.schema'

import { getMessagePage, PAGE_SIZE, type PageParams } from './message-pages'

export const LONG_CHAT_ID = 'long-chat'
export const EMPTY_CHAT_ID = 'empty-chat'
export const CHAT_IDS = [LONG_CHAT_ID, EMPTY_CHAT_ID]
export const USER_ID = 'user-1'
export const SITE_STATUS_ORDER: MessageStatus[] = ['sent', 'failed', 'delivered', 'read']

const LONG_CHAT_MESSAGE_COUNT = 2 * PAGE_SIZE + 1
/** The contract orders only the messages of one page, so the app assumes that no second fills a page. */
const MAX_MESSAGES_PER_SECOND = PAGE_SIZE - 1

export interface SiteRequest {
  method: string
  path: string
  params: PageParams
  body?: { clientMessageId: string; body: string; lastMessageId: string }
}

export interface SiteMessage {
  id: string
  chatId: string
  direction: 'in' | 'out'
  type: 'text' | 'reaction'
  body: string
  status: MessageStatus
  createdAt: string
  reactions: Reaction[]
  authorId?: string
  clientMessageId?: string
  replyToId?: string
  reactionEmoji?: string
  /** The revision that added the message. It is not part of the contract, so the app's schema strips it. */
  revision: number
}

export interface SiteEvent {
  name: string
  payload: { message?: SiteMessage; [field: string]: unknown }
}

export type SiteModel = ReturnType<typeof createSiteModel>

/** The part of the site's contract that messages and sync use. Every result is a snapshot, so it can arrive late. */
export function createSiteModel(emitEvent: (event: SiteEvent) => void) {
  const chats = Object.fromEntries(
    CHAT_IDS.map((chatId) => [chatId, { revision: 1, messages: [] as SiteMessage[], readCount: 0 }])
  )
  let revision = 1

  function getUnreadMessages(chatId: string) {
    const { messages, readCount } = chats[chatId]
    return messages.slice(readCount).filter(({ direction }) => direction === 'in')
  }

  function getChat(chatId: string) {
    const { messages } = chats[chatId]
    const lastMessage = messages.at(-1)
    return {
      id: chatId,
      revision: chats[chatId].revision,
      contactId: chatId,
      contact: { id: chatId, name: chatId },
      unreadCount: getUnreadMessages(chatId).length,
      lastMessage,
      lastMessageAt: lastMessage?.createdAt ?? '1970-01-01T00:00:00.000Z',
      lastInboundAt: messages.findLast(({ direction }) => direction === 'in')?.createdAt
    }
  }

  function incrementRevision(chatId: string) {
    revision += 1
    chats[chatId].revision = revision
  }

  /** Timestamps have whole seconds, as on most sites, so consecutive messages often have equal ones. */
  function getNextTimestamp(chatId: string) {
    const timesMs = chats[chatId].messages.slice(-MAX_MESSAGES_PER_SECOND).map(({ createdAt }) => Date.parse(createdAt))
    const earliestMs = (timesMs.at(-MAX_MESSAGES_PER_SECOND) ?? 0) + millisecondsInSecond
    return startOfSecond(Math.max(Date.now(), earliestMs, ...timesMs)).toISOString()
  }

  function createMessage(chatId: string, fields: Partial<SiteMessage>): SiteMessage {
    incrementRevision(chatId)
    return {
      id: `message-${revision}`,
      chatId,
      revision,
      direction: 'in',
      type: 'text',
      body: `question ${chats[chatId].messages.length}`,
      status: 'sent',
      reactions: [],
      createdAt: getNextTimestamp(chatId),
      ...fields
    }
  }

  function updateMessage({ chatId, id }: SiteMessage, fields: Partial<SiteMessage>) {
    chats[chatId].messages = chats[chatId].messages.map((other) => (other.id === id ? { ...other, ...fields } : other))
  }

  /** Without `fields`, adds a customer's text. */
  function addMessage(chatId: string, fields: Partial<SiteMessage> = {}) {
    const message = createMessage(chatId, fields)
    chats[chatId].messages = [...chats[chatId].messages, message]
    emitEvent({ name: 'message.new', payload: { message, chat: getChat(chatId) } })
    return message
  }

  /** Sets the customer's reaction to `target`. An empty `emoji` removes it. */
  function addReaction(target: SiteMessage, emoji: string) {
    const message = createMessage(target.chatId, { type: 'reaction', replyToId: target.id, reactionEmoji: emoji })
    updateMessage(target, { reactions: emoji ? [{ direction: 'in', emoji }] : [] })
    emitEvent({ name: 'message.new', payload: { message, chat: getChat(target.chatId) } })
  }

  /** Stores the highest status but emits `status` as given, because the platform reports statuses out of order. */
  function reportStatus(message: SiteMessage, status: MessageStatus) {
    const { id, chatId, clientMessageId } = message
    if (SITE_STATUS_ORDER.indexOf(status) > SITE_STATUS_ORDER.indexOf(message.status)) {
      updateMessage(message, { status })
    }
    incrementRevision(chatId)
    emitEvent({ name: 'message.status', payload: { chatId, messageId: id, clientMessageId, status } })
    emitEvent({ name: 'chat.updated', payload: { chat: getChat(chatId) } })
  }

  function markRead(chatId: string, lastMessageId: string) {
    const chat = chats[chatId]
    chat.readCount = Math.max(chat.readCount, chat.messages.findIndex(({ id }) => id === lastMessageId) + 1)
    incrementRevision(chatId)
    emitEvent({ name: 'chat.updated', payload: { chat: getChat(chatId) } })
    return getChat(chatId)
  }

  function handleRequest({ method, path, params, body }: SiteRequest): unknown {
    const chatId = path.split('/')[2]
    if (path === '/me') return { userId: USER_ID, name: 'Sam', role: 'admin' }
    if (path === '/chats') return { items: CHAT_IDS.map(getChat) }
    if (path === '/chats/counts') return {}
    if (path === '/chats/changes') {
      const items = params.cursor ? CHAT_IDS.map(getChat).filter((chat) => chat.revision > Number(params.cursor)) : []
      return { items, cursor: String(revision) }
    }
    if (path === `/chats/${chatId}`) return getChat(chatId)
    if (path === `/chats/${chatId}/read` && body) return markRead(chatId, body.lastMessageId)
    if (path !== `/chats/${chatId}/messages`) throw new Error(`Unexpected request: ${method} ${path}`)
    if (!body) return getMessagePage(chats[chatId].messages, params)

    const storedMessage = chats[chatId].messages.find(({ clientMessageId }) => clientMessageId === body.clientMessageId)
    return storedMessage ?? addMessage(chatId, { ...body, direction: 'out', authorId: USER_ID })
  }

  for (let index = 0; index < LONG_CHAT_MESSAGE_COUNT; index += 1) {
    addMessage(LONG_CHAT_ID, {
      createdAt: startOfSecond((index * millisecondsInSecond) / MAX_MESSAGES_PER_SECOND).toISOString()
    })
  }
  chats[LONG_CHAT_ID].readCount = LONG_CHAT_MESSAGE_COUNT

  return {
    getMessages: (chatId: string) => chats[chatId].messages,
    getUnreadMessages,
    addMessage,
    addReaction,
    reportStatus,
    handleRequest
  }
}
