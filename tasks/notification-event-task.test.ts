import { waitFor } from '@testing-library/react-native'
import { addHours } from 'date-fns/addHours'

import { setAppState } from '@/test/helpers/app-state'
import { createPush, getDisplayedBodies } from '@/test/helpers/pushes'
import { startServices } from '@/test/helpers/services'

/** Starts in the background, with a notification from the florist's account while the other account is active. */
async function startWithNotification(chatId = 'chat-1') {
  const app = await startServices()
  const [account] = app.getAccounts()
  await app.pairAccount(app.secondSite, 'admin')
  setAppState('background')
  await app.adapters.pushGateway.emitPush(createPush(account, { chatId }))
  const [notification] = app.adapters.notifier.state.displayed
  return { ...app, sendReply: (text) => app.adapters.notifier.emitEvent({ type: 'reply', notification, text }) }
}

async function getLastBody(site) {
  return (await site.getMessages('chat-1')).at(-1).body
}

describe('reply', () => {
  it('sends the text to the site of the notification’s account', async () => {
    const app = await startWithNotification()

    await app.sendReply(' Ready at five ')

    expect(await getLastBody(app.site)).toBe('Ready at five')
    expect(await getLastBody(app.secondSite)).not.toBe('Ready at five')
  })

  it('marks the chat read', async () => {
    const app = await startWithNotification()

    await app.sendReply('Ready at five')

    expect((await app.site.getChat('chat-1')).unreadCount).toBe(0)
  })

  it('sends nothing for blank text', async () => {
    const app = await startWithNotification()
    const expectedBody = await getLastBody(app.site)

    await app.sendReply('  ')

    expect(await getLastBody(app.site)).toBe(expectedBody)
  })

  it('shows the reason when the reply fails', async () => {
    const app = await startWithNotification('chat-5')

    await app.sendReply('Too late')

    await waitFor(() => expect(getDisplayedBodies(app.adapters)).toEqual(['The 24-hour reply window has ended.']))
  })

  it('says that an offline reply is saved', async () => {
    const app = await startWithNotification()
    app.adapters.connectivity.setOnline(false)

    await app.sendReply('Ready at five')

    expect(getDisplayedBodies(app.adapters)).toEqual([expect.stringContaining('The reply is saved')])
  })

  it('dismisses that notification once the reply is sent', async () => {
    const app = await startWithNotification()
    app.adapters.connectivity.setOnline(false)
    await app.sendReply('Ready at five')

    app.adapters.connectivity.setOnline(true)

    await waitFor(() => expect(getDisplayedBodies(app.adapters)).toEqual([]))
    expect(await getLastBody(app.site)).toBe('Ready at five')
  })

  it.each([
    ['the token is revoked', (app) => app.site.revokeUser('admin')],
    ['storage is full', (app) => (app.adapters.keyValueStorage.capacity = 0)]
  ])('shows the unsent text when %s', async (_name, causeFailure) => {
    const app = await startWithNotification()
    await causeFailure(app)

    await app.sendReply('Ready at five')
    await app.getServices().accountActions.waitUntilIdle()

    expect(getDisplayedBodies(app.adapters)).toContain('Open Shopbell and send it again: “Ready at five”')
  })
})

describe('markDone', () => {
  it('marks the notification’s reminder done', async () => {
    const { adapters, getSession, getServices } = await startServices()
    const { reminders } = getSession()
    await reminders.createReminder({ chatId: 'chat-1', text: 'Call', dueAt: addHours(Date.now(), 1).toISOString() })
    await getServices().notifications.updateSystemState()

    await adapters.notifier.emitEvent({ type: 'markDone', notification: adapters.notifier.state.scheduled[0] })

    expect(reminders.getReminders()).toMatchObject([{ done: true }])
  })
})
