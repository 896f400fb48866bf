import { fetchChatContent, fetchChatMatches } from '@/features/chat-search/api/chat-search.api'
import { updateContact } from '@/features/contacts/api/contacts.api'
import { postMessage } from '@/features/messages/api/messages.api'
import { fetchSearchResults } from '@/features/search/api/search.api'
import { getIds } from '@/test/helpers/records'
import { startServices } from '@/test/helpers/services'

async function startClient(role = 'admin') {
  const { site, getSession } = await startServices({ role })
  return { site, client: getSession().client }
}

describe('blocking', () => {
  it('removes the chat from needs_reply', async () => {
    const { site, client } = await startClient()

    await updateContact(client, 'contact-1', { isBlocked: true })

    const { items } = await site.requestAsAdmin('GET', '/chats?filter=needs_reply')
    expect(getIds(items)).not.toContain('chat-1')
  })

  it('is named in the activity log', async () => {
    const { site, client } = await startClient()

    await updateContact(client, 'contact-1', { isBlocked: true })

    const { items } = await site.requestAsAdmin('GET', '/activity')
    expect(items).toContainEqual(expect.objectContaining({ action: 'contact_blocked', targetName: 'Maya Collins' }))
  })

  it('refuses a reply', async () => {
    const { client } = await startClient()
    await updateContact(client, 'contact-1', { isBlocked: true })

    const request = postMessage(client, 'chat-1', { clientMessageId: 'reply', type: 'text', body: 'Hello' })

    await expect(request).rejects.toMatchObject({ body: { code: 'contact_blocked' } })
  })

  it('refuses a message from the customer', async () => {
    const { site, client } = await startClient()
    await updateContact(client, 'contact-1', { isBlocked: true })

    const request = site.addInboundMessage({ chatId: 'chat-1', body: 'Hello' })

    await expect(request).rejects.toMatchObject({ status: 409 })
  })

  it.each([
    ['agent', 'contact-8', 'forbidden'],
    ['admin', 'contact-5', 'window_expired']
  ])('is refused for the role %s and %s with the code %s', async (role, contactId, code) => {
    const { client } = await startClient(role)

    await expect(updateContact(client, contactId, { isBlocked: true })).rejects.toMatchObject({ body: { code } })
  })
})

it.each([
  ['order #4512', ['message-1-3']],
  ['daniel roses', ['message-2-1']],
  ['wedding quote.pdf', ['message-3-3']],
  ['hartley studio', ['message-10-2']],
  ['lindqvist', ['message-10-4']]
])('finds "%s" among all messages', async (query, expectedIds) => {
  const { client } = await startClient()

  const { messages } = await fetchSearchResults(client, { query })

  expect(getIds(messages.items)).toEqual(expectedIds)
})

it.each([
  ['matches', (client) => fetchChatMatches(client, 'chat-1', { query: 'order', cursor: null })],
  ['photos', (client) => fetchChatContent(client, 'chat-1', { content: 'media', cursor: null })]
])('refuses an Agent the %s of a teammate’s chat', async (_description, sendRequest) => {
  const { client } = await startClient('agent')

  await expect(sendRequest(client)).rejects.toMatchObject({ kind: 'forbidden' })
})
