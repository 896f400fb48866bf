import type { MessageStatus } from '@/features/messages/schemas/message.schema'

export const CHAT_IDS = ['chat-1', 'chat-2']
export const USER_ID = 'user-1'
export const SITE_STATUS_ORDER: MessageStatus[] = ['sent', 'failed', 'delivered', 'read']

export interface SiteRequest {
  method: string
  path: string
  cursor?: string | null
  body?: { clientMessageId: string; body: string }
}

export interface SiteEvent {
  name: string
  payload: unknown
}

interface SiteMessage {
  id: string
  chatId: string
  direction: 'in' | 'out'
  type: 'text'
  body: string
  status: MessageStatus
  createdAt: string
  clientMessageId?: string
}

/** The part of the site's contract that sending and sync use. Every result is a snapshot, so it can arrive late. */
export function createSiteModel(emitEvent: (event: SiteEvent) => void) {
  const chatRevisions = new Map(CHAT_IDS.map((chatId) => [chatId, 1]))
  let messages: SiteMessage[] = []
  let revision = 1

  const getMessages = (chatId: string) => messages.filter((message) => message.chatId === chatId)

  function getChat(chatId: string) {
    const lastMessage = getMessages(chatId).at(-1)
    return {
      id: chatId,
      revision: chatRevisions.get(chatId) ?? 0,
      contactId: chatId,
      contact: { id: chatId, name: chatId },
      unreadCount: 0,
      lastMessage,
      lastMessageAt: lastMessage?.createdAt ?? new Date(0).toISOString()
    }
  }

  function raiseRevision(chatId: string) {
    revision += 1
    chatRevisions.set(chatId, revision)
  }

  function addMessage(fields: Pick<SiteMessage, 'chatId' | 'direction' | 'body' | 'clientMessageId'>) {
    const previousTimeMs = new Date(messages.at(-1)?.createdAt ?? 0).getTime()
    const createdAt = new Date(Math.max(Date.now(), previousTimeMs + 1)).toISOString()
    const message: SiteMessage = {
      ...fields,
      id: `message-${messages.length}`,
      type: 'text',
      status: 'sent',
      createdAt
    }
    messages = [...messages, message]
    raiseRevision(message.chatId)
    emitEvent({ name: 'message.new', payload: { message, chat: getChat(message.chatId) } })
    return message
  }

  /** Stores the highest status but emits `status` as given, because the platform reports statuses out of order. */
  function reportStatus(message: SiteMessage, status: MessageStatus) {
    const { id, chatId, clientMessageId } = message
    if (SITE_STATUS_ORDER.indexOf(status) > SITE_STATUS_ORDER.indexOf(message.status)) {
      messages = messages.map((other) => (other.id === id ? { ...other, status } : other))
    }
    raiseRevision(chatId)
    emitEvent({ name: 'message.status', payload: { chatId, messageId: id, clientMessageId, status } })
    emitEvent({ name: 'chat.updated', payload: { chat: getChat(chatId) } })
  }

  function handleRequest({ method, path, cursor, body }: SiteRequest): unknown {
    const chatId = path.split('/')[2]
    if (path === '/me') return { userId: USER_ID, name: 'Sam', role: 'admin' }
    if (path === '/chats') return { items: CHAT_IDS.map(getChat) }
    if (path === '/chats/counts') return {}
    if (path === '/chats/changes') {
      const items = cursor ? CHAT_IDS.map(getChat).filter((chat) => chat.revision > Number(cursor)) : []
      return { items, cursor: String(revision) }
    }
    if (path === `/chats/${chatId}`) return getChat(chatId)
    if (path !== `/chats/${chatId}/messages`) throw new Error(`Unexpected request: ${method} ${path}`)
    if (!body) return { items: getMessages(chatId).reverse() }

    const storedMessage = messages.find(({ clientMessageId }) => clientMessageId === body.clientMessageId)
    return storedMessage ?? addMessage({ ...body, chatId, direction: 'out' })
  }

  return { getChat, getMessages, addMessage, reportStatus, handleRequest }
}
