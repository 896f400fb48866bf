import { QueryObserver, skipToken } from '@tanstack/react-query'

import { chatKeys } from '@/features/chats/queries/keys'
import { MIN_ECHO_TIMEOUT_MS } from '@/features/sync/store/echo-watchdog'

import { setAppState } from '../helpers/app-state'
import { loadChatList } from '../helpers/chat-observer'
import { registerCleanup } from '../helpers/cleanup'
import { installFakeClock } from '../helpers/fake-clock'
import { getIds } from '../helpers/records'
import { recordRequestPaths } from '../helpers/request-paths'
import { startServices } from '../helpers/services'
import { waitUntil } from '../helpers/wait-until'
import { CHAT_ID, startWithOpenChat, waitForBubble, waitForSocket } from './helpers'

/** Loads the first page of chats and moves to the background, so that only the test starts a sync. */
async function startInBackground(options) {
  const app = await startServices(options)
  setAppState('background')
  await loadChatList(app.getSession())
  await app.getSession().sync.synchronize()
  return app
}

describe('a socket that stalls without closing', () => {
  async function startWithSocket() {
    installFakeClock()
    const context = await startWithOpenChat()
    const { client, sync } = context.app.getSession()
    const createSocket = jest.spyOn(client, 'createSocket')
    sync.stop()
    sync.start()
    await waitForSocket(context.app)
    await sync.synchronize()
    await waitUntil(() => expect(context.chat.isFetched()).toBe(true))
    const stallSocket = () => createSocket.mock.results[0].value.io.engine.transport.off('packet')
    return { ...context, stallSocket }
  }

  it('is replaced when a sent message gets no echo', async () => {
    const { site, chat, stallSocket } = await startWithSocket()
    stallSocket()
    await site.addInboundMessage({ chatId: CHAT_ID, body: 'Any news?' })
    await chat.sendText('Refund sent')
    await waitForBubble(chat, 'Refund sent', { status: 'sent' })

    jest.advanceTimersByTime(MIN_ECHO_TIMEOUT_MS)

    await waitForBubble(chat, 'Any news?')
  })

  it('is replaced when the app returns to the foreground', async () => {
    const { app, stallSocket } = await startWithSocket()
    stallSocket()

    setAppState('background')
    setAppState('active')

    await waitForSocket(app)
  })

  it('is not detected while echoes arrive', async () => {
    const { app, chat } = await startWithSocket()
    const { outbox, sync } = app.getSession()
    await chat.sendText('Refund sent')
    await waitUntil(() => expect(outbox.entries.getState().size).toBe(0))
    await waitForSocket(app)

    jest.advanceTimersByTime(MIN_ECHO_TIMEOUT_MS)

    expect(sync.state.getState().isLive).toBe(true)
  })
})

it('removes other people’s chats within a minute of a demotion that leaves the socket open', async () => {
  installFakeClock()
  const { app, site } = await startWithOpenChat({ role: 'manager' })
  const { client, chatCache, sync } = app.getSession()
  // This socket connects and then reports nothing, whatever happens on the site.
  const on = (eventName, listener) => eventName === 'connect' && listener()
  const ignore = () => {}
  const socket = { connected: true, on, onAny: ignore, off: ignore, connect: ignore, disconnect: ignore }
  jest.spyOn(client, 'createSocket').mockReturnValue(socket)
  sync.stop()
  sync.start()
  await sync.synchronize()
  await site.setRole('manager', 'agent')

  jest.advanceTimersByTime(58_000)

  await waitUntil(() => expect(chatCache.getChat('chat-1')).toBeUndefined())
})

it('stops replaying changes when the site repeats a cursor', async () => {
  const app = await startInBackground()
  const body = { items: [], cursor: 'same', hasMore: true }
  await app.site.addFault({ pathSubstring: '/chats/changes', body, requestCount: 100 })
  const getPaths = recordRequestPaths(app)

  await expect(app.getSession().sync.synchronize()).rejects.toMatchObject({ kind: 'invalid_response' })

  expect(getPaths().filter((path) => path === '/chats/changes')).toHaveLength(2)
})

describe('after 300 chats have changed', () => {
  async function changeChats() {
    const app = await startInBackground({ siteData: { chatCount: 300 } })
    for (let chatNumber = 1; chatNumber < 300; chatNumber += 1) await app.site.updateChat(`chat-${chatNumber}`, {})
    await app.site.addInboundMessage({ chatId: 'chat-300', body: 'Hello' })
    return app
  }

  it('fetches the newest chats second, and reloads after four pages of changes', async () => {
    const app = await changeChats()
    const getPaths = recordRequestPaths(app)

    await app.getSession().sync.synchronize()

    const changes = '/chats/changes'
    expect(getPaths().slice(0, 7)).toEqual([changes, '/chats', changes, changes, changes, changes, '/chats'])
  })

  it('keeps no chat whose change was skipped', async () => {
    const app = await changeChats()
    const { chatCache, sync } = app.getSession()
    await chatCache.loadChat('chat-290')
    await app.site.updateChat('chat-290', { status: 'closed' })

    await sync.synchronize()

    expect(chatCache.getChat('chat-290')).toBeUndefined()
  })

  it('fetches an open chat that no page holds', async () => {
    const app = await changeChats()
    const { client, chatCache, sync } = app.getSession()
    await chatCache.loadChat('chat-290')
    const lookup = new QueryObserver(client.queryClient, { queryKey: chatKeys.lookup('chat-290'), queryFn: skipToken })
    registerCleanup(lookup.subscribe(() => {}))
    const { revision } = await app.site.updateChat('chat-290', {})

    await sync.synchronize()

    expect(chatCache.getChat('chat-290')?.revision).toBe(revision)
  })
})

describe('a reload whose page fails', () => {
  const PAGE_FAULT = { pathSubstring: '/chats?', statusCode: 429, requestCount: 100 }

  it('keeps the chats, also after a restart', async () => {
    const app = await startInBackground()
    await app.site.sendControl('cursor-expirations')
    await app.site.addFault(PAGE_FAULT)

    await Promise.allSettled([app.getSession().sync.synchronize()])
    await app.flushCaches()
    await app.restartServices()

    expect(app.getSession().chatCache.getChats()).toHaveLength(24)
  })

  it('still removes what the new role may not see, and nothing else', async () => {
    const app = await startInBackground({ role: 'manager' })
    const { chatCache, sync } = app.getSession()
    const expectedChats = chatCache.getChats().filter(({ assigneeId }) => [null, 'manager'].includes(assigneeId))
    await app.site.setRole('manager', 'agent')
    await app.site.addFault(PAGE_FAULT)

    await sync.synchronize()

    expect(getIds(chatCache.getChats())).toEqual(getIds(expectedChats))
  })
})

describe('the queue’s prefetch after a change', () => {
  async function prefetchLastMessage(app) {
    const getPaths = recordRequestPaths(app)
    await app.getSession().messageStore.prefetchLastMessage('chat-21')
    return getPaths().filter((path) => path === '/chats/chat-21/messages')
  }

  it('fetches a chat whose last message is not on the phone', async () => {
    const app = await startInBackground()

    expect(await prefetchLastMessage(app)).toHaveLength(1)
  })

  it('skips a chat whose last message arrived as an event', async () => {
    const app = await startInBackground()
    const { message, chat } = await app.site.addInboundMessage({ chatId: 'chat-21', body: 'Hello' })
    const { chatCache, messageStore } = app.getSession()
    chatCache.upsertChats([chat])
    await messageStore.receiveMessage(message, chat)

    expect(await prefetchLastMessage(app)).toEqual([])
  })
})

it('prefetches the messages of the top three unread chats', async () => {
  const app = await startInBackground()
  const { chatCache } = app.getSession()
  const unreadChats = chatCache.getChats().filter(({ unreadCount }) => unreadCount > 0)
  const getPaths = recordRequestPaths(app)

  setAppState('active')

  const expectedPaths = unreadChats.slice(0, 3).map(({ id }) => `/chats/${id}/messages`)
  await waitUntil(() => expect(getPaths().filter((path) => path.endsWith('/messages'))).toEqual(expectedPaths))
})
