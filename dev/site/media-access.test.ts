import type { Role } from '@/lib/permissions'
import { registerCleanup } from '@/test/helpers/cleanup'
import { getIds } from '@/test/helpers/records'
import { type SiteControl, startSites } from '@/test/helpers/site'

const MANAGER_CHAT_ID = 'chat-3'
const UNASSIGNED_CHAT_ID = 'chat-4'
const UNASSIGNED_MESSAGES = `/chats/${UNASSIGNED_CHAT_ID}/messages`

let site: SiteControl

beforeEach(async () => {
  const sites = await startSites()
  registerCleanup(sites.server.close)
  site = sites.site
})

async function pairUser(role: Role) {
  return (await site.pairDevice(role)).http
}

function uploadFile(http, fields) {
  const parts = [
    ...Object.entries(fields).map(([name, value]) => `name="${name}"\r\n\r\n${value}`),
    'name="file"; filename="invoice.txt"\r\n\r\nTotal: $40'
  ]
  const body = `${parts.map((part) => `--part\r\nContent-Disposition: form-data; ${part}\r\n`).join('')}--part--\r\n`
  return http.post('/media', body, { headers: { 'Content-Type': 'multipart/form-data; boundary=part' } })
}

describe.each([
  ['a customer', 'wedding-voice-note'],
  ['the team', 'wedding-quote']
])('a file that %s sent in a hidden chat', (_sender, mediaId) => {
  it.each(['/media', '/media?source=chats', '/media?source=library'])('is absent from %s', async (path) => {
    const agent = await pairUser('agent')

    expect(getIds((await agent.get(path)).data.items)).not.toContain(mediaId)
  })

  it('is not served', async () => {
    const agent = await pairUser('agent')

    expect((await agent.get(`/media/${mediaId}/content`)).status).toBe(403)
  })

  it.each(['file', 'text', 'note', 'reaction', 'template'])('is refused as the mediaId of a %s', async (type) => {
    const agent = await pairUser('agent')
    const message = { clientMessageId: 'client-1', type, body: 'Hello', replyToId: 'message-4-2', mediaId }

    expect((await agent.post(UNASSIGNED_MESSAGES, message)).status).toBe(403)
  })

  it('is served once the chat is assigned to the user', async () => {
    const agent = await pairUser('agent')

    await site.updateChat(MANAGER_CHAT_ID, { assigneeId: 'agent' })

    expect((await agent.get(`/media/${mediaId}/content`)).status).toBe(200)
  })
})

it('quotes no message of another chat', async () => {
  const agent = await pairUser('agent')
  const { id } = (await site.getMessages(MANAGER_CHAT_ID)).find(({ mediaId }) => mediaId === 'wedding-quote')

  const { data } = await agent.post(UNASSIGNED_MESSAGES, {
    clientMessageId: 'a',
    type: 'text',
    body: 'Hi',
    replyToId: id
  })

  expect(data.replyTo).toBeNull()
})

it('returns no message of a hidden chat for a repeated clientMessageId', async () => {
  const message = { clientMessageId: 'client-1', type: 'file', mediaId: 'wedding-quote' }
  await site.requestAsAdmin('POST', `/chats/${MANAGER_CHAT_ID}/messages`, message)
  const agent = await pairUser('agent')

  expect((await agent.post(UNASSIGNED_MESSAGES, message)).status).toBe(403)
})

it('keeps a library file shared after it is sent in a hidden chat', async () => {
  const message = { clientMessageId: 'client-1', type: 'file', mediaId: 'price-list' }
  await site.requestAsAdmin('POST', `/chats/${MANAGER_CHAT_ID}/messages`, message)
  const agent = await pairUser('agent')

  expect(getIds((await agent.get('/media?source=library')).data.items)).toContain('price-list')
})

it('names only the visible chat of a file that is in two chats', async () => {
  await site.requestAsAdmin('POST', UNASSIGNED_MESSAGES, {
    clientMessageId: 'a',
    type: 'file',
    mediaId: 'wedding-quote'
  })
  const agent = await pairUser('agent')

  const { items } = (await agent.get('/media?source=chats')).data

  expect(items.find(({ id }) => id === 'wedding-quote').chatId).toBe(UNASSIGNED_CHAT_ID)
})

describe('an upload', () => {
  it('is refused for a hidden chat', async () => {
    const response = await uploadFile(await pairUser('agent'), { chatId: MANAGER_CHAT_ID })

    expect(response.status).toBe(403)
  })

  it('is hidden with its chat before its message is sent', async () => {
    const { data } = await uploadFile(await pairUser('manager'), { chatId: MANAGER_CHAT_ID })
    const agent = await pairUser('agent')

    expect((await agent.get(data.url)).status).toBe(403)
  })

  it.each<[string, Role, object]>([
    ['another user', 'agent', { chatId: UNASSIGNED_CHAT_ID }],
    ['another chat', 'manager', { chatId: MANAGER_CHAT_ID }],
    ['the library', 'manager', {}]
  ])('is not returned when its clientUploadId is repeated for %s', async (_target, role, fields) => {
    await uploadFile(await pairUser('manager'), { clientUploadId: 'upload-1', chatId: UNASSIGNED_CHAT_ID })

    const response = await uploadFile(await pairUser(role), { clientUploadId: 'upload-1', ...fields })

    expect(response.status).toBe(201)
  })
})

it.each<[Role, number]>([
  ['manager', 403],
  ['admin', 204]
])('answers role %s with %i for deleting the profile photo', async (role, expectedStatus) => {
  const http = await pairUser(role)

  expect((await http.delete('/media/florist-logo')).status).toBe(expectedStatus)
})
