import { waitFor } from '@testing-library/react-native'

import { setAppState } from '@/test/helpers/app-state'
import { registerCleanup } from '@/test/helpers/cleanup'
import { installFakeClock } from '@/test/helpers/fake-clock'
import { createPush, getDisplayedBodies } from '@/test/helpers/pushes'
import { recordRequestPaths } from '@/test/helpers/request-paths'
import { startServices } from '@/test/helpers/services'
import { waitUntil } from '@/test/helpers/wait-until'

import { MAX_MESSAGE_THREAD_COUNT } from './presenter'

const ALL_DAY_QUIET_HOURS = { isEnabled: true, startMinute: 0, endMinute: 0 }

async function startAccount(options) {
  const app = await startServices(options)
  const [account] = app.getAccounts()
  return {
    ...app,
    notifications: app.getSession().notifications,
    system: app.adapters.notifier.state,
    emitPush: (fields) => app.adapters.pushGateway.emitPush(createPush(account, fields)),
    getCard: () => app.getServices().notifications.presenter.card.getState()
  }
}

describe('display', () => {
  it('shows the system’s banner instead of the card in the background', async () => {
    const app = await startAccount()
    setAppState('background')

    await app.emitPush()

    expect(app.system.displayed).toMatchObject([{ accountLabel: 'Fern & Field Florist', isSilent: false }])
    expect(app.getCard()).toBeNull()
  })

  it('shows the card instead of the system’s banner in the foreground', async () => {
    const app = await startAccount()

    await app.emitPush()

    expect(app.getCard()).toMatchObject({ title: 'Maya Collins' })
    expect(app.system.displayed).toMatchObject([{ isSilent: true }])
  })

  it('shows a push once when it is delivered twice at the same time', async () => {
    const app = await startAccount()

    await Promise.all([app.emitPush({ id: 'push-1' }), app.emitPush({ id: 'push-1' })])

    expect(app.system.displayed).toHaveLength(1)
  })

  it('uses separate threads for chats of two accounts that have the same ID', async () => {
    const app = await startAccount()
    const otherAccount = await app.pairAccount(app.secondSite, 'admin')

    await app.emitPush({ id: 'push-1' })
    await app.adapters.pushGateway.emitPush(createPush(otherAccount, { id: 'push-1' }))

    expect(new Set(app.system.displayed.map(({ threadId }) => threadId)).size).toBe(2)
  })

  it('dismisses the oldest thread beyond the limit', async () => {
    const app = await startAccount()

    for (let index = 0; index <= MAX_MESSAGE_THREAD_COUNT; index += 1) await app.emitPush({ chatId: `new-${index}` })

    expect(app.system.displayed).toHaveLength(MAX_MESSAGE_THREAD_COUNT)
    expect(app.system.displayed[0].chatId).toBe('new-1')
  })

  it('drops a push for an unknown account', async () => {
    const app = await startAccount()

    await app.emitPush({ accountId: 'unknown' })

    expect(app.system.displayed).toEqual([])
  })

  it('shows nothing for the chat on screen', async () => {
    const app = await startAccount()
    app.notifications.markChatOnScreen('chat-1')

    await app.emitPush()

    expect(app.system.displayed).toEqual([])
  })

  it.each([
    ['*Sale* today', 'Sale today'],
    ['  ', 'New message']
  ])('shows the body %j as %j', async (body, expectedBody) => {
    const app = await startAccount()

    await app.emitPush({ body })

    expect(getDisplayedBodies(app.adapters)).toEqual([expectedBody])
  })
})

describe('settings', () => {
  it('hides the message text, also after a restart', async () => {
    const app = await startAccount()
    await app.notifications.settings.updateSettings({ isTextHidden: true })
    await app.restartServices()

    await app.emitPush()

    expect(getDisplayedBodies(app.adapters)).toEqual(['New message'])
  })

  it('is silent during quiet hours', async () => {
    const app = await startAccount()
    await app.notifications.settings.updateSettings({ quietHours: ALL_DAY_QUIET_HOURS })
    setAppState('background')

    await app.emitPush()

    expect(app.system.displayed).toMatchObject([{ isSilent: true }])
  })

  it('shows nothing while notifications are off', async () => {
    const app = await startAccount()
    await app.notifications.settings.updateSettings({ isEnabled: false })

    await app.emitPush()

    expect(app.system.displayed).toEqual([])
  })

  it('reverts a setting that cannot be stored', async () => {
    const { adapters, notifications } = await startAccount()
    adapters.keyValueStorage.capacity = 0

    await expect(notifications.settings.updateSettings({ isTextHidden: true })).rejects.toThrow()

    expect(notifications.settings.state.getState().isTextHidden).toBe(false)
  })

  it('reverts both of two overlapping changes that cannot be stored', async () => {
    const { adapters, notifications } = await startAccount()
    const { updateSettings, state } = notifications.settings
    adapters.keyValueStorage.capacity = 0

    await Promise.allSettled([updateSettings({ isTextHidden: true }), updateSettings({ scope: 'mine' })])

    expect(state.getState()).toMatchObject({ isTextHidden: false, scope: 'all' })
  })
})

describe('dismissal', () => {
  it('dismisses only the notifications of the chat that is opened', async () => {
    const app = await startAccount()
    await app.emitPush({ chatId: 'chat-1' })
    await app.emitPush({ chatId: 'chat-4' })

    app.notifications.markChatOnScreen('chat-1')

    await waitFor(() => expect(app.system.displayed).toMatchObject([{ chatId: 'chat-4' }]))
  })

  it('dismisses an inactive account’s notification after a teammate has read the chat', async () => {
    const app = await startAccount()
    await app.getSession().sync.synchronize()
    await app.pairAccount(app.secondSite, 'admin')
    await app.emitPush()

    await app.site.updateChat('chat-1', { unreadCount: 0 })
    await app.adapters.backgroundTasks.runPollingTask()

    await waitFor(() => expect(app.system.displayed).toEqual([]))
  })

  it('dismisses a late push for a chat that is already read at the next poll', async () => {
    const app = await startAccount()
    await app.getSession().chatCache.loadChat('chat-2')
    await app.emitPush({ chatId: 'chat-2' })

    await app.notifications.poll()

    await waitFor(() => expect(app.system.displayed).toEqual([]))
  })

  it('spreads the team’s requests after a background push over a minute, without one for the role', async () => {
    installFakeClock()
    const random = jest.spyOn(Math, 'random').mockReturnValue(0.99)
    registerCleanup(() => random.mockRestore())
    const app = await startAccount()
    setAppState('background')
    await app.getSession().sync.synchronize()
    await app.emitPush()
    const getPaths = recordRequestPaths(app)

    await jest.advanceTimersByTimeAsync(30_000)
    expect(getPaths()).toEqual([])
    jest.advanceTimersByTime(30_000)

    await waitUntil(() => expect(getPaths()).toContain('/chats/counts'))
    expect(getPaths()).not.toContain('/me')
  })

  it('dismisses the notification of a chat that the user loses', async () => {
    const app = await startAccount({ role: 'agent' })
    await app.getSession().chatCache.loadChat('chat-4')
    await app.emitPush({ chatId: 'chat-4' })

    await app.site.updateChat('chat-4', { assigneeId: 'manager' })

    await waitFor(() => expect(app.system.displayed).toEqual([]))
  })
})

describe('push kinds', () => {
  it.each([
    ['assignment', 'This chat was assigned to you'],
    ['mention', 'You were mentioned in a note'],
    ['follow_up', 'A follow-up is due'],
    ['send_failed', 'The message couldn’t be sent.'],
    ['a_future_kind', 'New message']
  ])('names only the kind %s while the text is hidden', async (kind, expectedBody) => {
    const app = await startAccount()
    await app.notifications.settings.updateSettings({ isTextHidden: true })

    await app.emitPush({ kind })

    expect(getDisplayedBodies(app.adapters)).toEqual([expectedBody])
  })

  it.each([
    [131026, 'This number can’t receive the message.'],
    [139999, 'The message couldn’t be sent. Error code 139999']
  ])('describes a send_failed push with the error code %d', async (errorCode, expectedBody) => {
    const app = await startAccount()

    await app.emitPush({ kind: 'send_failed', errorCode })

    expect(getDisplayedBodies(app.adapters)).toEqual([expectedBody])
  })

  it('dismisses only the message when a teammate reads the chat', async () => {
    const app = await startAccount()
    await app.emitPush({ kind: 'mention', body: 'Can you take this?' })
    await app.emitPush()

    app.getSession().chatCache.upsertChats([await app.site.updateChat('chat-1', { unreadCount: 0 })])

    await waitFor(() => expect(getDisplayedBodies(app.adapters)).toEqual(['Can you take this?']))
  })

  it('dismisses a mention when the user loses its chat', async () => {
    const app = await startAccount({ role: 'agent' })
    const { chatCache } = app.getSession()
    await chatCache.loadChat('chat-8')
    await app.emitPush({ kind: 'mention', chatId: 'chat-8' })

    chatCache.upsertChats([await app.site.updateChat('chat-8', { assigneeId: 'admin' })])

    await waitFor(() => expect(app.system.displayed).toEqual([]))
  })
})
