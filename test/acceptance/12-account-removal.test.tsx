import { screen, waitFor } from '@testing-library/react-native'

import { openTab, pressButton, pressText, renderApp } from '../helpers/render-app'

async function removeOnlyAccount() {
  const app = await renderApp()
  await screen.findByText('Maya Collins')
  await app.flushCaches()

  await openTab('More')
  await pressText('Accounts')
  await pressButton('Options for Fern & Field Florist')
  await pressText('Remove account')
  await pressButton('Remove')
  return app
}

it('returns to Welcome after removing the only account', async () => {
  await removeOnlyAccount()

  expect(await screen.findByRole('button', { name: 'Scan code' })).toBeOnTheScreen()
})

it('leaves no chat, account or token in storage', async () => {
  const { adapters } = await removeOnlyAccount()

  await waitFor(() => expect([...adapters.keyValueStorage.values.keys()]).toEqual([]))
  expect(adapters.secureStorage.values.size).toBe(0)
})
