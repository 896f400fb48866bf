import { millisecondsInMinute } from 'date-fns/constants'

import { setAppState } from '@/test/helpers/app-state'
import { installFakeClock } from '@/test/helpers/fake-clock'
import { createPush, getDisplayedBodies } from '@/test/helpers/pushes'
import { recordRequestPaths } from '@/test/helpers/request-paths'
import { startServices } from '@/test/helpers/services'
import { waitUntil } from '@/test/helpers/wait-until'

import { PUSH_POLL_INTERVAL_MS } from './push-connection'
import { createSitePushGateway } from './site-push-gateway'

function waitForStatus(app, expectedStatus) {
  return waitUntil(() => expect(app.getSession().notifications.pushStatus.getState()).toBe(expectedStatus))
}

function waitForBodies(app, expectedBodies) {
  return waitUntil(() => expect(getDisplayedBodies(app.adapters)).toEqual(expectedBodies))
}

function addMessage(site, body) {
  return site.addInboundMessage({ chatId: 'chat-1', body })
}

function startWithSiteGateway(prepareSite) {
  return startServices({
    prepare({ adapters, site }) {
      adapters.pushGateway = createSitePushGateway()
      return prepareSite?.(site)
    }
  })
}

async function startConnected() {
  const app = await startWithSiteGateway()
  await waitForStatus(app, 'working')
  return app
}

async function updateSettings(app, patch) {
  const { settings } = app.getSession().notifications
  const gatewayCall = jest.spyOn(app.adapters.pushGateway, patch.isEnabled === false ? 'unregister' : 'register')
  await settings.updateSettings(patch)
  await waitUntil(() => expect(gatewayCall).toHaveBeenCalled())
  await gatewayCall.mock.results[0].value
}

describe('delivery', () => {
  it('delivers a message on an inactive account’s site over the socket', async () => {
    const app = await startConnected()
    await app.pairAccount(app.secondSite, 'admin')

    await addMessage(app.site, 'Is it ready?')

    await waitUntil(() =>
      expect(app.adapters.notifier.state.displayed).toMatchObject([
        { accountLabel: 'Fern & Field Florist', chatId: 'chat-1', title: 'Maya Collins', body: 'Is it ready?' }
      ])
    )
  })

  it('delivers the pushes that were sent while the app was not running', async () => {
    const app = await startConnected()
    app.getServices().dispose()
    await addMessage(app.site, 'one')
    await addMessage(app.site, 'two')

    await app.restartServices()

    await waitForBodies(app, ['one', 'two'])
  })

  it('does not show a socket push again after a restart', async () => {
    const app = await startConnected()
    await addMessage(app.site, 'one')
    await waitForBodies(app, ['one'])

    await app.restartServices()
    await waitForStatus(app, 'working')

    expect(getDisplayedBodies(app.adapters)).toEqual(['one'])
  })

  it('does not repeat pushes after a restart when the socket delivered more than the stored history', async () => {
    const app = await startConnected()
    const bodies = Array.from({ length: 230 }, (_, index) => `message ${index}`)
    for (const body of bodies) await addMessage(app.site, body)
    await waitForBodies(app, bodies)

    await app.restartServices()
    await waitForStatus(app, 'working')

    expect(getDisplayedBodies(app.adapters)).toEqual(bodies)
  })

  it('resumes after the site closes the socket', async () => {
    const app = await startConnected()

    await app.site.closeSockets()
    await addMessage(app.site, 'one')

    await waitForBodies(app, ['one'])
  })

  it('polls a site that refuses sockets', async () => {
    installFakeClock()
    const app = await startWithSiteGateway((site) => site.setSocketBlocked(true))
    await waitForStatus(app, 'delayed')

    await addMessage(app.site, 'one')
    jest.advanceTimersByTime(PUSH_POLL_INTERVAL_MS)

    await waitForBodies(app, ['one'])
  })

  it('has shown the missed pushes when the background polling task resolves', async () => {
    const app = await startConnected()
    app.getServices().dispose()
    await addMessage(app.site, 'one')
    await app.restartServices()

    await app.adapters.backgroundTasks.runPollingTask()

    expect(getDisplayedBodies(app.adapters)).toEqual(['one'])
  })

  it('recovers from an expired cursor', async () => {
    const app = await startConnected()
    await app.site.sendControl('cursor-expirations')
    await app.restartServices()
    await waitForStatus(app, 'working')

    await addMessage(app.site, 'one')

    await waitForBodies(app, ['one'])
  })

  it.each([
    ['a malformed payload', () => ({ title: 7 })],
    ['a push that names another account', (otherAccount) => createPush(otherAccount)]
  ])('ignores %s', async (_name, createPayload) => {
    const app = await startConnected()
    const otherAccount = await app.pairAccount(app.secondSite, 'admin')

    await app.site.sendControl('events', { namespace: '/push', event: 'push', payload: createPayload(otherAccount) })
    await addMessage(app.site, 'valid')

    await waitForBodies(app, ['valid'])
  })

  it('shows a test push as a system notification', async () => {
    const app = await startConnected()

    await app.getSession().notifications.requestTestPush()

    await waitUntil(() =>
      expect(app.adapters.notifier.state.displayed).toMatchObject([{ title: 'Test notification', isSilent: false }])
    )
  })
})

describe('a backlog', () => {
  const CHAT_IDS = ['chat-1', 'chat-2', 'chat-3', 'chat-4']

  async function missPushes(pushCount) {
    const app = await startConnected()
    setAppState('background')
    app.getServices().dispose()
    for (let index = 0; index < pushCount; index += 1) {
      await app.site.addInboundMessage({ chatId: CHAT_IDS[index % CHAT_IDS.length], body: `message ${index}` })
    }
    return app
  }

  /** Returns every notification that the reconnection displays, including any that it dismisses again. */
  async function reconnectApp(app) {
    const display = jest.spyOn(app.adapters.notifier, 'display')
    await app.restartServices()
    await waitForStatus(app, 'working')
    return display.mock.calls.map(([notification]) => notification)
  }

  it('displays no notification if teammates have read it', async () => {
    const app = await missPushes(200)
    for (const chatId of CHAT_IDS) await app.site.updateChat(chatId, { unreadCount: 0 })

    expect(await reconnectApp(app)).toEqual([])
  })

  it('lists the newest message of each unread chat, and alerts once', async () => {
    const app = await missPushes(60)
    await app.site.updateChat('chat-4', { unreadCount: 0 })

    expect(await reconnectApp(app)).toMatchObject([
      { body: 'message 56', isSilent: true },
      { body: 'message 57', isSilent: true },
      { body: 'message 58', isSilent: false }
    ])
  })

  it('stops paging when the site repeats a cursor', async () => {
    const app = await missPushes(0)
    const body = JSON.stringify({ items: [createPush(app.getAccounts()[0])], cursor: 'same', hasMore: true })
    await app.site.addFault({ pathSubstring: '/me/pushes', statusCode: 200, body, requestCount: 100_000 })

    expect(await reconnectApp(app)).toHaveLength(1)
  })
})

describe('requests', () => {
  it('asks for missed pushes once at launch', async () => {
    const app = await startConnected()
    await app.restartServices()
    const getPaths = recordRequestPaths(app)

    await waitForStatus(app, 'working')

    expect(getPaths().filter((path) => path === '/me/pushes')).toHaveLength(1)
  })

  it.each([
    ['active', 0],
    ['background', 1]
  ])('in the %s state, ten live pushes start %d syncs', async (appState, expectedCount) => {
    installFakeClock()
    const app = await startServices()
    const { sync } = app.getSession()
    await sync.synchronize()
    setAppState(appState)
    const pullChats = jest.spyOn(sync, 'pullChats')

    for (let index = 0; index < 10; index += 1) {
      await app.adapters.pushGateway.emitPush(createPush(app.getAccounts()[0]))
    }
    jest.advanceTimersByTime(millisecondsInMinute)

    expect(pullChats).toHaveBeenCalledTimes(expectedCount)
  })
})

describe('registration', () => {
  const REGISTRATION_FAULT = { method: 'PUT', pathSubstring: '/me/push', statusCode: 503 }

  it('leaves pushRegistered false while the site refuses the registration', async () => {
    const app = await startWithSiteGateway((site) => site.addFault({ ...REGISTRATION_FAULT, requestCount: 100 }))

    await waitForStatus(app, 'failed')

    expect(app.getAccounts()[0].pushRegistered).toBe(false)
  })

  it('retries a failed registration', async () => {
    const app = await startWithSiteGateway((site) => site.addFault(REGISTRATION_FAULT))

    await waitUntil(() => expect(app.getAccounts()[0].pushRegistered).toBe(true))
  })

  it('sends a changed scope to the site', async () => {
    const app = await startConnected()
    await updateSettings(app, { scope: 'mine' })

    await app.site.addInboundMessage({ chatId: 'chat-4', body: 'unassigned' })
    await addMessage(app.site, 'mine')

    await waitForBodies(app, ['mine'])
  })

  it('does not deliver the messages from while notifications were off', async () => {
    const app = await startConnected()
    await updateSettings(app, { isEnabled: false })
    await addMessage(app.site, 'while off')

    await updateSettings(app, { isEnabled: true })
    await addMessage(app.site, 'while on')

    await waitForBodies(app, ['while on'])
  })

  it('marks an inactive account as revoked when its site revokes the token', async () => {
    const app = await startConnected()
    await app.pairAccount(app.secondSite, 'admin')

    await app.site.revokeUser('admin')

    await waitUntil(() => expect(app.getAccounts()[0]).toMatchObject({ status: 'revoked', pushRegistered: false }))
  })
})
