import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { addHours } from 'date-fns'

import { fetchTeam } from '@/features/accounts/api/accounts.api'
import { reportError } from '@/lib/error-reporter'

import { scanQrCode } from '../fakes/qr-scanner'
import { createPush } from '../helpers/pushes'
import { openTab, pressButton, pressText, renderApp, typeInField } from '../helpers/render-app'

const EMPTY_SITE = { siteData: { chatCount: 0 } }

/** Leaves the florist's account active. */
async function renderWithTwoAccounts() {
  const app = await renderApp(EMPTY_SITE)
  const { accountActions } = app.getServices()
  const dentalAccount = await accountActions.pairAccount(await app.secondSite.createPairingCode('admin'))
  await screen.findByText('No chats yet')
  return { ...app, accountActions, dentalAccount }
}

it('marks the switcher when another account is revoked', async () => {
  const { accountActions, getSession, dentalAccount } = await renderWithTwoAccounts()

  await accountActions.revokeSession(getSession(dentalAccount.id))

  expect(await screen.findByRole('button', { name: /Another account was signed out$/ })).toBeOnTheScreen()
})

it('says on Reconnect what was deleted', async () => {
  const { site, getSession } = await renderApp()
  await screen.findByText('Maya Collins')
  const dueAt = addHours(Date.now(), 1).toISOString()
  await getSession().reminders.createReminder({ chatId: 'chat-1', text: 'Call', dueAt })

  await site.revokeUser('admin')

  expect(await screen.findByText('1 reminder')).toBeOnTheScreen()
})

it('lists the accounts from Reconnect', async () => {
  const { site } = await renderApp(EMPTY_SITE)
  await site.revokeUser('admin')
  await screen.findByText(/^Reconnect to/)

  await pressButton(/switch account/)

  expect(await screen.findByRole('button', { name: 'Add account' })).toBeOnTheScreen()
})

it('says that a scanned login is already connected', async () => {
  const { site } = await renderApp(EMPTY_SITE)
  await pressButton(/switch account/)
  await pressButton('Add account')

  await scanQrCode(JSON.stringify(await site.createPairingCode('admin')))

  expect(await screen.findByText('Already connected to Fern & Field Florist')).toBeOnTheScreen()
})

it.each(['Close', 'Enter code'])('adds no account when %s is pressed while the scanner connects', async (label) => {
  const { site, getServices, getAccounts } = await renderApp({ ...EMPTY_SITE, role: null })
  const qrPayload = JSON.stringify(await site.createPairingCode('admin'))
  await pressButton('Scan code')
  fireEvent(await screen.findByTestId('scanner-view'), 'scan', qrPayload)

  fireEvent.press(screen.getByRole('button', { name: label }))
  await getServices().accountActions.waitUntilIdle()

  expect(getAccounts()).toEqual([])
})

it('suggests checking a typed code that the site refuses', async () => {
  const { site } = await renderApp({ role: null })
  await pressButton('Enter code manually')
  await typeInField('Site address', site.siteUrl)
  await typeInField('Pairing code', '7F3A9OC2')

  await pressButton('Connect')

  expect(await screen.findByText(/^Check that you typed the code correctly/)).toBeOnTheScreen()
})

it('drops another account’s notification press after Keep editing', async () => {
  const { adapters, dentalAccount } = await renderWithTwoAccounts()
  await openTab('More')
  await pressText('Reminders')
  await pressButton('New reminder')
  await typeInField('Remind me to', 'Call')
  await screen.findByText('4/500')
  await adapters.pushGateway.emitPush(createPush(dentalAccount, { chatId: 'chat-7', title: 'Tara', body: 'Hello' }))
  await pressButton('Harbor Dental, Tara: Hello')

  await pressButton('Keep editing')
  await pressButton('Back')
  await pressButton('Discard')
  await waitFor(() => expect(screen.queryByText('4/500')).not.toBeOnTheScreen())
  await pressButton('Back')
  await openTab('Chats')

  expect(await screen.findByRole('button', { name: /^Fern & Field Florist, switch account/ })).toBeOnTheScreen()
})

it('names the account of a failed request while another account is active', async () => {
  const { secondSite, getSession, dentalAccount } = await renderWithTwoAccounts()
  await secondSite.addFault({ pathSubstring: '/team', statusCode: 500 })

  await fetchTeam(getSession(dentalAccount.id).client).catch(reportError)

  expect(await screen.findByText(/^Harbor Dental: Your site had a problem/)).toBeOnTheScreen()
})

it.each([
  ['fern & field florist', 'Another account already has this name'],
  ['\u200B', 'Enter a name']
])('refuses to rename an account to %j', async (label, expectedError) => {
  await renderWithTwoAccounts()
  await pressButton(/switch account/)
  await pressButton('Options for Harbor Dental')
  await pressText('Rename')
  await typeInField('Account name', label)

  await pressButton('Save')

  expect(await screen.findByText(expectedError)).toBeOnTheScreen()
})

it('offers to remove an account whose record is corrupt', async () => {
  const { adapters } = await renderApp({
    role: null,
    prepare: ({ adapters: { keyValueStorage } }) => keyValueStorage.values.set('account:lost', '{"trunc')
  })
  await screen.findByText('An account can’t be opened')

  await pressButton('Remove')

  await waitFor(() => expect(adapters.keyValueStorage.values.size).toBe(0))
})
