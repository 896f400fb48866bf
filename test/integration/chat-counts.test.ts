import { chatKeys } from '@/features/chats/queries/keys'

import { installFakeClock } from '../helpers/fake-clock'
import { waitUntil } from '../helpers/wait-until'
import { CHAT_ID, startWithOpenChat } from './helpers'

async function startWithSocket(options) {
  const { app, site } = await startWithOpenChat(options)
  const { client, sync } = app.getSession()
  const getCounts = () => client.queryClient.getQueryData(chatKeys.counts)
  const waitForSiteCounts = () =>
    waitUntil(async () => expect(getCounts()).toMatchObject(await site.requestAsAdmin('GET', '/chats/counts')))
  await waitUntil(() => expect(sync.state.getState().isLive && getCounts()).toBeTruthy())
  const request = jest.spyOn(client, 'request')
  const countRequests = () => request.mock.calls.filter(([{ path }]) => path === '/chats/counts').length
  return { app, site, getCounts, waitForSiteCounts, countRequests }
}

it.each([
  ['an inbound message', (site) => site.addInboundMessage({ chatId: 'chat-21', body: 'Hello' })],
  ['a new customer', (site) => site.addInboundMessage({ contact: { phone: '+12025550190' }, body: 'Hello' })],
  ['an assignment', (site) => site.updateChat(CHAT_ID, { assigneeId: 'admin' })],
  ['a closing with a topic', (site) => site.updateChat(CHAT_ID, { status: 'closed', topic: 'other' })]
])('matches the site’s counts after %s, without a request', async (_change, changeSite) => {
  const { site, waitForSiteCounts, countRequests } = await startWithSocket()

  await changeSite(site)

  await waitForSiteCounts()
  expect(countRequests()).toBe(0)
})

it('does not update the counts for a chat that stays in the same filters', async () => {
  const { app } = await startWithSocket()
  const { client, chatCache } = app.getSession()
  const chat = chatCache.getChat(CHAT_ID)
  const { dataUpdateCount } = client.queryClient.getQueryState(chatKeys.counts)

  chatCache.upsertChats([{ ...chat, revision: chat.revision + 1, language: 'es' }])

  expect(client.queryClient.getQueryState(chatKeys.counts)).toMatchObject({ dataUpdateCount })
})

it('adjusts the count of a topic when only the topic of a chat changes', async () => {
  const { app, getCounts } = await startWithSocket()
  const { chatCache } = app.getSession()
  const chat = chatCache.getChats().find(({ topic }) => topic !== 'other')
  const expectedCount = (getCounts().topics.other ?? 0) + 1

  chatCache.upsertChats([{ ...chat, revision: chat.revision + 1, topic: 'other' }])

  expect(getCounts().topics.other).toBe(expectedCount)
})

it('subtracts a chat that an Agent loses', async () => {
  const { site, getCounts } = await startWithSocket({ role: 'agent' })
  const expectedCount = getCounts().all - 1

  await site.updateChat(CHAT_ID, { assigneeId: 'manager' })

  await waitUntil(() => expect(getCounts().all).toBe(expectedCount))
})

it('asks the site once after several changes to chats that are not cached', async () => {
  installFakeClock()
  const { app, site, waitForSiteCounts, countRequests } = await startWithSocket({ siteData: { chatCount: 200 } })
  for (const chatId of ['chat-150', 'chat-151', 'chat-152']) await site.updateChat(chatId, { status: 'closed' })
  await waitUntil(() => expect(app.getSession().chatCache.getChat('chat-152')).toBeDefined())

  jest.advanceTimersByTime(60_000)

  await waitForSiteCounts()
  expect(countRequests()).toBe(1)
})

it('updates the counts of an inactive account within a minute', async () => {
  installFakeClock()
  const { app, site, waitForSiteCounts } = await startWithSocket()
  await app.pairAccount(app.secondSite, 'admin')
  await site.addInboundMessage({ chatId: 'chat-21', body: 'Hello' })

  jest.advanceTimersByTime(60_000)

  await waitForSiteCounts()
})
