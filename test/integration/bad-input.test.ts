import { fetchSavedReplies } from '@/features/saved-replies/api/saved-replies.api'

import { loadChatList, observeChat } from '../helpers/chat-observer'
import { createChat, getIds } from '../helpers/records'
import { startServices } from '../helpers/services'
import { waitUntil } from '../helpers/wait-until'
import {
  CHAT_ID,
  loadChat,
  recordReportedErrors,
  SEND_REQUEST,
  startWithOpenChat,
  waitForBubble,
  waitForSocket
} from './helpers'

const CHAT_LIST_REQUEST = { pathSubstring: '/chats?' }
const JSON_HEADERS = { 'Content-Type': 'application/json' }

describe.each([
  ['HTML', { body: '<!doctype html><h1>Briefly unavailable for maintenance</h1>' }],
  ['JSON after a PHP warning', { body: '<b>Warning</b>: Undefined variable {"items":[]}' }],
  ['empty', { body: '', headers: JSON_HEADERS }]
])('a response that is %s', (_description, fault) => {
  it('fails a refresh and keeps the chats', async () => {
    const { app, site } = await startWithOpenChat()
    const expectedChats = app.getSession().chatCache.getChats()
    await site.addFault({ ...fault, pathSubstring: '/chats/changes', requestCount: 100 })

    await expect(app.getSession().sync.synchronize()).rejects.toMatchObject({ kind: 'invalid_response' })

    expect(app.getSession().chatCache.getChats()).toEqual(expectedChats)
  })

  it('shows the cached messages beside the error', async () => {
    const { app, site, chat } = await startWithOpenChat()
    const expectedBubbles = chat.getBubbles()
    await app.flushCaches()
    await app.restartServices()
    await site.addFault({ ...fault, pathSubstring: '/messages', requestCount: 100 })

    const reopenedChat = observeChat(app.getSession(), CHAT_ID)

    await waitUntil(() => expect(reopenedChat.getError()).toMatchObject({ kind: 'invalid_response' }))
    expect(reopenedChat.getBubbles()).toEqual(expectedBubbles)
  })

  it('keeps a message pending until the site answers properly', async () => {
    const { site, chat } = await startWithOpenChat()
    await site.addFault({ ...fault, ...SEND_REQUEST, requestCount: 3 })

    await chat.sendText('Refund sent')

    await waitForBubble(chat, 'Refund sent', { status: 'sent' })
    expect((await site.getMessages(CHAT_ID)).at(-1)).toMatchObject({ body: 'Refund sent' })
  })
})

describe('a web server’s HTML 404 page', () => {
  it('does not count as losing the chat', async () => {
    const { app, site } = await startWithOpenChat()
    const { chatCache, outbox } = app.getSession()
    outbox.drafts.updateDraft(CHAT_ID, 'reply', { text: 'Let me check' })
    await site.addFault({ pathSubstring: `/chats/${CHAT_ID}`, statusCode: 404, body: '<h1>Not Found</h1>' })

    await expect(chatCache.loadChat(CHAT_ID)).rejects.toMatchObject({ statusCode: 404 })
    await app.flushCaches()

    expect(chatCache.getChat(CHAT_ID)).toBeDefined()
    expect(outbox.drafts.getDraft(CHAT_ID, 'reply').text).toBe('Let me check')
  })
})

describe('a page', () => {
  it('keeps the chats around an invalid one', async () => {
    const { site, getSession } = await startServices()
    const items = [createChat({ id: 'a' }), null, { id: 'b', contact: 7 }, createChat({ id: 'c' })]
    await site.addFault({ ...CHAT_LIST_REQUEST, body: { items } })

    await loadChatList(getSession())

    expect(getIds(getSession().chatCache.getChats())).toEqual(['a', 'c'])
  })

  it('fails a whole-list request instead of looping when its cursor repeats', async () => {
    const { site, getSession } = await startServices()
    await site.addFault({ pathSubstring: '/saved-replies', body: { items: [], nextCursor: '1' }, requestCount: 10 })

    await expect(fetchSavedReplies(getSession().client)).rejects.toMatchObject({ kind: 'invalid_response' })
  })

  it('keeps the messages around an invalid one', async () => {
    const app = await startServices({ siteData: { chatCount: 1, messagesPerChat: 0 } })
    await app.site.addInboundMessage({ chatId: 'chat-1', body: 'one' })
    await app.site.addInboundMessage({ chatId: 'chat-1', body: 'two', direction: null })
    await app.site.addInboundMessage({ chatId: 'chat-1', body: 'three' })

    const chat = await loadChat(app, 'chat-1')

    expect(chat.getBubbles()).toMatchObject([{ body: 'one' }, { body: 'three' }])
  })
})

describe('an unknown enum value', () => {
  it('reads as the topic Other', async () => {
    const { site, getSession } = await startServices()
    await site.addFault({ ...CHAT_LIST_REQUEST, body: { items: [{ ...createChat(), topic: 'warranty' }] } })

    await loadChatList(getSession())

    expect(getSession().chatCache.getChats()).toMatchObject([{ topic: 'other' }])
  })

  it('gives the message a placeholder bubble', async () => {
    const { site, chat } = await startWithOpenChat()

    await site.addInboundMessage({ chatId: CHAT_ID, type: 'poll', body: 'Which day?' })

    await waitForBubble(chat, 'Which day?', { type: 'unknown' })
  })

  it('reads as the role with the fewest permissions', async () => {
    const { app, site } = await startWithOpenChat()
    const body = { userId: 'admin', name: 'Nora Bennett', role: 'owner' }
    await site.addFault({ method: 'GET', pathSubstring: '/me', body, requestCount: 100 })

    await app.getSession().sync.synchronize()

    expect(app.getAccounts()).toMatchObject([{ role: 'support' }])
  })
})

describe('a malformed event', () => {
  it.each(['message.new', 'message.status', 'chat.updated', 'chat.assigned', 'chat.typing', 'chat.exploded'])(
    'changes nothing and shows no error: %s',
    async (eventName) => {
      const { app, site, chat } = await startWithOpenChat()
      const errors = recordReportedErrors()
      const expectedChat = app.getSession().chatCache.getChat(CHAT_ID)
      const expectedBubbles = chat.getBubbles()
      await waitForSocket(app)

      for (const payload of [null, 'text', [], { chatId: CHAT_ID, chat: { id: CHAT_ID }, message: 7 }]) {
        await site.emitEvent(eventName, payload)
      }
      await waitForSocket(app)

      expect(app.getSession().chatCache.getChat(CHAT_ID)).toEqual(expectedChat)
      expect(chat.getBubbles()).toEqual(expectedBubbles)
      expect(errors).toEqual([])
    }
  )
})
