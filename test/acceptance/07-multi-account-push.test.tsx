import { screen } from '@testing-library/react-native'

import { setAppState } from '../helpers/app-state'
import { createPush } from '../helpers/pushes'
import { openTab, pressButton, pressText, renderApp, typeInField } from '../helpers/render-app'

/** Both sites have a `chat-7`: Grace Liu at the florist, which is active, and Tara Singh at the dental practice. */
async function renderWithTwoAccounts() {
  const app = await renderApp({ role: null })
  const dentalAccount = await app.pairAccount(app.secondSite, 'agent')
  await app.pairAccount(app.site, 'admin')
  await screen.findAllByText('Grace Liu')
  const { notifier, pushGateway } = app.adapters

  function emitDentalPush() {
    return pushGateway.emitPush(createPush(dentalAccount, { chatId: 'chat-7', title: 'Tara Singh', body: 'Hello' }))
  }

  /** Returns a function that presses the notification. */
  async function receiveInBackground() {
    setAppState('background')
    await emitDentalPush()
    const [notification] = notifier.state.displayed
    setAppState('active')
    return () => notifier.emitEvent({ type: 'press', notification })
  }

  await app.secondSite.addInboundMessage({ chatId: 'chat-7', body: 'Hello' })
  return { ...app, dentalAccount, emitDentalPush, receiveInBackground }
}

async function expectDentalChatToBeOpen() {
  expect(await screen.findByRole('button', { name: 'Attach' })).toBeOnTheScreen()
  expect(await screen.findByText('Tara Singh')).toBeOnTheScreen()
}

describe('a push for the inactive account', () => {
  it('shows that account’s label', async () => {
    const app = await renderWithTwoAccounts()

    await app.receiveInBackground()

    expect(app.adapters.notifier.state.displayed).toMatchObject([
      { accountLabel: 'Harbor Dental', title: 'Tara Singh' }
    ])
  })

  it('switches to that account and opens the chat when pressed', async () => {
    const app = await renderWithTwoAccounts()
    const pressNotification = await app.receiveInBackground()

    await pressNotification()

    await expectDentalChatToBeOpen()
    expect(app.getSession().client.accountId).toBe(app.dentalAccount.id)
  })

  it('leads back to that account’s list, also from the active account’s chat with the same ID', async () => {
    const app = await renderWithTwoAccounts()
    await pressText('Grace Liu')
    await screen.findByRole('button', { name: 'Attach' })
    await app.emitDentalPush()
    await pressButton('Harbor Dental, Tara Singh: Hello')
    await expectDentalChatToBeOpen()

    await pressButton('Back')

    expect(await screen.findByText('Henry Adams')).toBeOnTheScreen()
  })

  it('opens the chat when the press launches the app', async () => {
    const app = await renderWithTwoAccounts()
    await app.receiveInBackground()
    const { state } = app.adapters.notifier
    state.launchEvent = { type: 'press', notification: state.displayed[0] }

    await app.restartApp()

    await expectDentalChatToBeOpen()
  })

  it('lets a form with unsaved changes ask before the account is switched', async () => {
    const app = await renderWithTwoAccounts()
    await openTab('More')
    await pressText('Reminders')
    await pressButton('New reminder')
    await typeInField('Remind me to', 'Call')
    await screen.findByText('4/500')
    await app.emitDentalPush()
    await pressButton('Harbor Dental, Tara Singh: Hello')

    await pressButton('Discard')

    await expectDentalChatToBeOpen()
  })

  it('explains a press after the account was removed', async () => {
    const app = await renderWithTwoAccounts()
    const pressNotification = await app.receiveInBackground()
    await app.getServices().accountActions.removeAccount(app.dentalAccount.id)

    await pressNotification()

    expect(await screen.findByText('That account is no longer on this phone.')).toBeOnTheScreen()
  })

  it('explains a press after the account was revoked', async () => {
    const app = await renderWithTwoAccounts()
    const pressNotification = await app.receiveInBackground()
    await app.getServices().accountActions.revokeSession(app.getSession(app.dentalAccount.id))

    await pressNotification()

    expect(await screen.findByText('Reconnect Harbor Dental to open this chat.')).toBeOnTheScreen()
  })

  it('explains a press after the chat was reassigned', async () => {
    const app = await renderWithTwoAccounts()
    const pressNotification = await app.receiveInBackground()
    await app.secondSite.updateChat('chat-7', { assigneeId: 'manager' })

    await pressNotification()

    expect(await screen.findByText('You no longer have access to this chat')).toBeOnTheScreen()
  })
})
