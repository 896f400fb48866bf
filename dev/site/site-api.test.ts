import { subHours } from 'date-fns/subHours'
import { io } from 'socket.io-client'

import { chatSchema } from '@/features/chats/schemas/chat.schema'
import { messageSchema } from '@/features/messages/schemas/message.schema'
import { SEARCH_KINDS } from '@/features/search/schemas/search.schema'
import type { Role } from '@/lib/permissions'
import { registerCleanup } from '@/test/helpers/cleanup'
import { getIds } from '@/test/helpers/records'
import { type SiteControl, startSites } from '@/test/helpers/site'

const ADMIN_CHAT = '/chats/chat-1'
const UNREAD_CHAT = '/chats/chat-4'
const EXPIRED_CHAT = '/chats/chat-5'
const LONG_CHAT = '/chats/chat-11'
const TEXT_MESSAGE = { clientMessageId: 'client-1', type: 'text', body: 'Hello' }

let site: SiteControl

beforeEach(async () => {
  const sites = await startSites()
  registerCleanup(sites.server.close)
  site = sites.site
})

async function connectSocket(role: Role) {
  const { deviceToken } = await site.pairDevice(role)
  const { origin, pathname } = new URL(`${site.siteUrl}/socket.io`)
  const socket = io(origin, { path: pathname, auth: { token: deviceToken }, transports: ['websocket'] })
  registerCleanup(() => socket.close())
  await new Promise<void>((resolve) => socket.once('connect', resolve))
  return socket
}

describe('access', () => {
  it('accepts a pairing code only once', async () => {
    const { http } = await site.pairDevice('admin')
    const pairingRequest = await site.createPairingCode('agent')
    await http.post('/pair', pairingRequest)

    expect((await http.post('/pair', pairingRequest)).status).toBe(410)
  })

  it('answers 401 to a revoked token', async () => {
    const { http } = await site.pairDevice('agent')

    await site.revokeUser('agent')

    expect((await http.get('/me')).status).toBe(401)
  })

  it.each<[Role, string, string, object?]>([
    ['agent', 'GET', ADMIN_CHAT, undefined],
    ['agent', 'PATCH', UNREAD_CHAT, { assigneeId: 'agent' }],
    ['agent', 'PATCH', '/automations/automation-1', { enabled: false }],
    ['agent', 'GET', '/insights?dayCount=7', undefined],
    ['agent', 'GET', '/activity', undefined],
    ['agent', 'DELETE', '/media/bouquet-blush', undefined],
    ['agent', 'GET', '/media/wedding-voice-note/content', undefined],
    ['support', 'POST', '/chats', { contactId: 'contact-25' }],
    ['support', 'POST', `${UNREAD_CHAT}/messages`, { ...TEXT_MESSAGE, type: 'template' }],
    ['manager', 'GET', '/business-profile', undefined]
  ])('answers 403 to role %s for %s %s', async (role, method, url, data) => {
    const { http } = await site.pairDevice(role)

    expect((await http.request({ method, url, data })).status).toBe(403)
  })

  it('omits the messages of hidden chats from search', async () => {
    const { http } = await site.pairDevice('agent')

    const { data } = await http.get('/search?query=wilted')

    expect(data.messages.totalCount).toBe(0)
  })

  it("omits a customer's file in a hidden chat from the media library", async () => {
    const { http } = await site.pairDevice('agent')

    const { data } = await http.get('/media?type=audio')

    expect(getIds(data.items)).toEqual(['care-voice-note'])
  })

  it('emits chat.assigned to the user who loses the chat', async () => {
    const socket = await connectSocket('agent')
    const assignment = new Promise((resolve) => socket.once('chat.assigned', resolve))

    await site.requestAsAdmin('PATCH', LONG_CHAT, { assigneeId: 'manager' })

    expect(await assignment).toMatchObject({ chatId: 'chat-11', assigneeId: 'manager' })
  })

  it('reports a lost chat as a removal', async () => {
    const { http } = await site.pairDevice('agent')
    const { cursor } = (await http.get('/chats/changes')).data

    await site.requestAsAdmin('PATCH', LONG_CHAT, { assigneeId: 'manager' })

    const { data } = await http.get('/chats/changes', { params: { cursor } })
    expect(data).toMatchObject({ items: [], removals: [{ id: 'chat-11' }] })
  })
})

describe('messages', () => {
  it('refuses text after the reply window', async () => {
    const { http } = await site.pairDevice('admin')

    const { status, data } = await http.post(`${EXPIRED_CHAT}/messages`, TEXT_MESSAGE)

    expect([status, data.code]).toEqual([409, 'window_expired'])
  })

  it('returns the stored message for a repeated clientMessageId, even after the window', async () => {
    const { http } = await site.pairDevice('admin')
    const firstResponse = await http.post(`${ADMIN_CHAT}/messages`, TEXT_MESSAGE)
    await site.updateChat('chat-1', { lastInboundAt: null })

    const secondResponse = await http.post(`${ADMIN_CHAT}/messages`, TEXT_MESSAGE)

    expect(secondResponse.data).toEqual({ ...firstResponse.data, body: 'Hello' })
  })

  it.each([
    ['text', false],
    ['note', true],
    ['reaction', true]
  ])('after an outbound %s, needsReply is %s', async (type, expectedNeedsReply) => {
    const message = { ...TEXT_MESSAGE, type, replyToId: 'message-4-2', reactionEmoji: '👍' }

    await site.requestAsAdmin('POST', `${UNREAD_CHAT}/messages`, message)

    expect((await site.getChat('chat-4')).needsReply).toBe(expectedNeedsReply)
  })

  it('stores a reaction on its target instead of in the page', async () => {
    await site.addInboundMessage({ chatId: 'chat-4', type: 'reaction', replyToId: 'message-4-2', reactionEmoji: '👍' })

    const messages = await site.getMessages('chat-4')
    expect(messages.map(({ reactions }) => reactions)).toEqual([[], [{ direction: 'in', emoji: '👍' }]])
  })

  it('keeps a message after lastMessageId unread', async () => {
    const { http } = await site.pairDevice('admin')

    const { data } = await http.post(`${UNREAD_CHAT}/read`, { lastMessageId: 'message-4-1' })

    expect(data.unreadCount).toBe(1)
  })
})

describe('paging', () => {
  it('continues at the same message after a new one arrives', async () => {
    const { http } = await site.pairDevice('admin')
    const { nextCursor } = (await http.get(`${LONG_CHAT}/messages?limit=2`)).data

    await site.addInboundMessage({ chatId: 'chat-11', body: 'Hello' })

    const { data } = await http.get(`${LONG_CHAT}/messages?limit=2&cursor=${nextCursor}`)
    expect(getIds(data.items)).toEqual(['message-11-154', 'message-11-153'])
  })

  it('pages towards newer messages from aroundMessageId', async () => {
    const { http } = await site.pairDevice('admin')
    const centerPage = (await http.get(`${LONG_CHAT}/messages?limit=3&aroundMessageId=message-11-10`)).data

    const newerPage = (await http.get(`${LONG_CHAT}/messages?limit=2&cursor=${centerPage.previousCursor}`)).data

    expect([...getIds(newerPage.items), ...getIds(centerPage.items)]).toEqual(
      [13, 12, 11, 10, 9].map((number) => `message-11-${number}`)
    )
  })

  it.each(SEARCH_KINDS)('splits the %s of a search into consecutive pages', async (kind) => {
    const { http } = await site.pairDevice('admin')
    const fetchPage = async (params) => (await http.get(`/search?query=e&kind=${kind}`, { params })).data[kind]
    const firstPage = await fetchPage({ limit: 5 })

    const secondPage = await fetchPage({ limit: 5, cursor: firstPage.nextCursor })

    const { items: allItems } = await fetchPage({ limit: 1000 })
    expect([...firstPage.items, ...secondPage.items]).toEqual(allItems.slice(0, 10))
  })

  it('starts the contacts at startLetter', async () => {
    const { http } = await site.pairDevice('admin')

    const { data } = await http.get('/contacts?startLetter=M&limit=1')

    expect(data.items).toMatchObject([{ name: 'Maya Collins' }])
  })
})

describe('control calls', () => {
  it('approves a template that has only a name and a body', async () => {
    const template = await site.sendControl('templates', { name: 'hello', bodyText: 'Hello' })

    expect(template).toMatchObject({ status: 'approved', headerType: 'none' })
  })

  it("opens the reply window for an inbound message that is dated before the team's reply", async () => {
    const { chat } = await site.addInboundMessage({ contact: { phone: '+12025550100' }, direction: 'out' })
    const createdAt = subHours(new Date(), 1).toISOString()

    const result = await site.addInboundMessage({ chatId: chat.id, createdAt })

    expect(result.chat.lastInboundAt).toBe(createdAt)
  })
})

it('serves fixtures that the app parses without loss', async () => {
  const { http } = await site.pairDevice('admin')

  const chatPage = (await http.get('/chats')).data
  const messages = (await Promise.all(getIds(chatPage.items).map(site.getMessages))).flat()

  expect(chatSchema.array().parse(chatPage.items)).toEqual(chatPage.items)
  expect(messageSchema.array().parse(messages)).toMatchObject(messages)
})
