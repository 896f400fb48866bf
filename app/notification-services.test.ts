import { waitFor } from '@testing-library/react-native'
import { addHours } from 'date-fns/addHours'

import { setAppState } from '@/test/helpers/app-state'
import { createPush } from '@/test/helpers/pushes'
import { startServices } from '@/test/helpers/services'

/** Starts with two accounts that each have a displayed and a scheduled notification. */
async function startTwoAccounts() {
  const app = await startServices()
  await app.pairAccount(app.secondSite, 'admin')
  for (const account of app.getAccounts()) {
    const reminder = { chatId: 'chat-1', text: 'Call', dueAt: addHours(Date.now(), 1).toISOString() }
    await app.getSession(account.id).reminders.createReminder(reminder)
    await app.adapters.pushGateway.emitPush(createPush(account, { chatId: 'new-chat' }))
  }
  await app.getServices().notifications.updateSystemState()
  return app
}

describe('permission', () => {
  it('is requested after pairing', async () => {
    const app = await startServices({ role: null })
    const requestPermission = jest.spyOn(app.adapters.notifier, 'requestPermission')

    await app.pairAccount(app.site, 'admin')

    expect(requestPermission).toHaveBeenCalledTimes(1)
  })

  it('is not requested at a later launch', async () => {
    const app = await startServices()
    const requestPermission = jest.spyOn(app.adapters.notifier, 'requestPermission')

    await app.restartServices()

    expect(requestPermission).not.toHaveBeenCalled()
  })
})

describe('background delivery', () => {
  function waitForTasks({ adapters }, expectedState) {
    return waitFor(() => expect(adapters.backgroundTasks.state).toMatchObject(expectedState))
  }

  it('runs while an account has notifications on', async () => {
    const app = await startServices()

    await waitForTasks(app, { isPolling: true, isServiceRunning: true })
  })

  it('stops when the only account’s notifications are turned off', async () => {
    const app = await startServices()
    await waitForTasks(app, { isServiceRunning: true })

    await app.getSession().notifications.settings.updateSettings({ isEnabled: false })

    await waitForTasks(app, { isPolling: false, isServiceRunning: false })
  })

  it('starts the service only once the app is in the foreground', async () => {
    const app = await startServices({ prepare: () => setAppState('background') })
    await waitForTasks(app, { isPolling: true, isServiceRunning: false })

    setAppState('active')

    await waitForTasks(app, { isServiceRunning: true })
  })
})

describe('several accounts', () => {
  it('sets the badge to their unread chats together', async () => {
    const app = await startTwoAccounts()
    const counts = await Promise.all(
      [app.site, app.secondSite].map((site) => site.requestAsAdmin('GET', '/chats/counts'))
    )

    await waitFor(() => expect(app.adapters.notifier.state.badgeCount).toBe(counts[0].unread + counts[1].unread))
  })

  it('schedules the reminders of an inactive account at launch', async () => {
    const app = await startTwoAccounts()
    app.adapters.notifier.state.scheduled = []

    await app.restartServices()

    await waitFor(() => expect(app.adapters.notifier.state.scheduled).toHaveLength(2))
  })

  it('registers a renamed account with its new label', async () => {
    const app = await startTwoAccounts()
    const [{ id }] = app.getAccounts()

    await app.getServices().accountActions.renameAccount(id, 'Shop')

    await waitFor(() => expect(app.adapters.pushGateway.registeredAccounts.get(id).label).toBe('Shop'))
  })

  it('unregisters a removed account', async () => {
    const app = await startTwoAccounts()
    const [removedAccount, otherAccount] = app.getAccounts()

    await app.getServices().accountActions.removeAccount(removedAccount.id)

    expect([...app.adapters.pushGateway.registeredAccounts.keys()]).toEqual([otherAccount.id])
  })

  async function revokeAccount(app, accountId) {
    const { client } = app.getSession(accountId)
    await app.site.revokeUser('admin')
    await Promise.allSettled([client.confirmAuthorization()])
  }

  it.each([
    ['removed', (app, accountId) => app.getServices().accountActions.removeAccount(accountId)],
    ['revoked', revokeAccount]
  ])('clears only the notifications of a %s account', async (_name, endAccount) => {
    const app = await startTwoAccounts()
    const [endedAccount, { id: accountId }] = app.getAccounts()

    await endAccount(app, endedAccount.id)

    const { state } = app.adapters.notifier
    await waitFor(() => expect(state.displayed.filter(({ kind }) => kind === 'message')).toMatchObject([{ accountId }]))
    expect(state.scheduled).toMatchObject([{ accountId }])
  })
})
