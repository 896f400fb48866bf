import { screen, waitFor } from '@testing-library/react-native'
import { subDays } from 'date-fns/subDays'

import { chatKeys } from '@/features/chats/queries/keys'

import { installFakeClock } from '../helpers/fake-clock'
import { pressButton, pressText, renderApp } from '../helpers/render-app'

const POLL_INTERVAL_MS = 15_000
const FOLLOW_UPS = 'filter=follow_ups'
const SECOND_NEEDS_REPLY_PAGE = 'filter=needs_reply&cursor='

/** The first failure is repeated at once, so two are needed to make a query fail. */
function failTwice(site, pathSubstring) {
  return site.addFault({ pathSubstring, statusCode: 500, requestCount: 2 })
}

/** The customer who has waited longest, "Customer 0", is alone on the second page. */
async function addWaitingCustomers(site) {
  for (let index = 0; index <= 50; index += 1) {
    const contact = { name: `Customer ${index}`, phone: `+${12_025_550_100 + index}` }
    await site.addInboundMessage({ contact, body: 'Hello' })
  }
}

/** Renders a site whose oldest chat has a follow-up that only the pages of Follow-ups can deliver. */
function renderWithUncachedFollowUp(addFault) {
  return renderApp({
    siteData: { chatCount: 60 },
    async prepare({ site }) {
      await site.updateChat('chat-60', { status: 'closed', followUpAt: new Date().toISOString() })
      // The list in a test is always at its end, so All would load every page.
      await site.addFault({ pathSubstring: 'filter=all&cursor=', statusCode: 422, requestCount: 1000 })
      await addFault(site)
    }
  })
}

describe('when the follow-ups fail to load', () => {
  async function renderWithNotice() {
    await renderWithUncachedFollowUp((site) => failTwice(site, FOLLOW_UPS))
    await screen.findByText('Due today may be incomplete')
  }

  function waitForRecovery() {
    return waitFor(() => expect(screen.queryByText('Due today may be incomplete')).not.toBeOnTheScreen())
  }

  it('recovers on Retry', async () => {
    await renderWithNotice()

    await pressButton('Retry')

    await waitForRecovery()
  })

  it('recovers without a tap', async () => {
    installFakeClock()
    await renderWithNotice()

    jest.advanceTimersByTime(POLL_INTERVAL_MS)

    await waitForRecovery()
  })
})

describe('when the second page of Needs reply fails to load', () => {
  async function renderWithNotice() {
    const app = await renderApp({
      siteData: { chatCount: 0 },
      async prepare({ site }) {
        await addWaitingCustomers(site)
        await failTwice(site, SECOND_NEEDS_REPLY_PAGE)
      }
    })
    await pressText('Needs reply')
    await screen.findByText('Some chats may be missing')
    return app
  }

  it('shows the most urgent chat after the next sync', async () => {
    const app = await renderWithNotice()

    await app.getSession().sync.pullMissedChanges()

    expect(await screen.findByText('Customer 0')).toBeOnTheScreen()
  })

  it('shows the most urgent chat after a reconnection, which refetches only the loaded pages', async () => {
    const { adapters } = await renderWithNotice()

    adapters.connectivity.setOnline(false)
    adapters.connectivity.setOnline(true)

    expect(await screen.findByText('Customer 0')).toBeOnTheScreen()
  })
})

it('stops paging and says so when the site repeats a cursor', async () => {
  const body = { items: [], nextCursor: 'same' }

  await renderWithUncachedFollowUp((site) => site.addFault({ pathSubstring: FOLLOW_UPS, body, requestCount: 100 }))

  expect(await screen.findByText('Due today may be incomplete')).toBeOnTheScreen()
})

describe('when every follow-up and waiting chat is cached', () => {
  async function restartWithCachedChats() {
    const app = await renderApp()
    await screen.findByText('Due today')
    await waitFor(() => expect(app.getSession().client.queryClient.isFetching()).toBe(0))
    await app.getSession().client.storage.flushCache()
    await app.restartApp()
    await screen.findByText('Due today')
    return app
  }

  it.each(['follow_ups', 'needs_reply'])('a launch requests no page of %s', async (filter) => {
    const { queryClient } = (await restartWithCachedChats()).getSession().client

    await waitFor(() => expect(queryClient.isFetching()).toBe(0))

    const state = queryClient.getQueryState(chatKeys.paging({ filter, topic: null }))
    expect(state).toMatchObject({ status: 'pending', fetchStatus: 'idle' })
  })
})

describe('when the queue has left expired chats unloaded', () => {
  const EXPIRED_CHAT_COUNT = 55
  const WAITING_KEY = chatKeys.paging({ filter: 'needs_reply', topic: null })

  async function renderWithLoadedQueue() {
    const app = await renderApp({
      siteData: { chatCount: 0 },
      async prepare({ site }) {
        // The list in a test is always at its end, so All would load every page.
        await site.addFault({ pathSubstring: 'filter=all&cursor=', statusCode: 422, requestCount: 1000 })
        for (let index = 0; index < EXPIRED_CHAT_COUNT; index += 1) {
          const createdAt = subDays(Date.now(), 2 + index).toISOString()
          await site.addInboundMessage({ contact: { username: `customer${index}` }, body: 'Thanks', createdAt })
        }
      }
    })
    await waitFor(() => expect(app.getSession().chatCache.expiredChatCount.state.getState()).toBe(5))
    return { ...app, getWaitingQuery: () => app.getSession().client.queryClient.getQueryState(WAITING_KEY) }
  }

  it('does not fetch the waiting chats again after a restart', async () => {
    const { getSession, restartApp, getWaitingQuery } = await renderWithLoadedQueue()
    await getSession().client.storage.flushCache()

    await restartApp()
    await screen.findAllByTestId('chat-row')
    await waitFor(() => expect(getSession().client.queryClient.isFetching()).toBe(0))

    expect(getWaitingQuery()).toMatchObject({ status: 'pending', fetchStatus: 'idle' })
  })

  it('fetches them again after a reload', async () => {
    const { getSession, getWaitingQuery } = await renderWithLoadedQueue()

    await getSession().sync.reloadChats()

    await waitFor(() => expect(getWaitingQuery().status).toBe('success'))
  })
})
