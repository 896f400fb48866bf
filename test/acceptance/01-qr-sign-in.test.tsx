import { screen } from '@testing-library/react-native'

import { scanQrCode } from '../fakes/qr-scanner'
import { openTab, pressButton, renderApp } from '../helpers/render-app'

async function signInByScanning() {
  const { site } = await renderApp({ role: null })
  await pressButton('Scan code')
  await scanQrCode(JSON.stringify(await site.createPairingCode('agent')))
}

it('opens Chats for the account of a scanned code', async () => {
  await signInByScanning()

  expect(await screen.findByText('Tom Becker')).toBeOnTheScreen()
  expect(screen.getByText('Fern & Field Florist')).toBeOnTheScreen()
})

it('shows the role under More', async () => {
  await signInByScanning()

  await openTab('More')

  expect(await screen.findByText('Agent')).toBeOnTheScreen()
})
