import { screen } from '@testing-library/react-native'
import axios from 'axios'

import { scanQrCode } from '../fakes/qr-scanner'
import { pressButton, renderApp } from '../helpers/render-app'

it('refuses a used code and adds no account', async () => {
  const { site, getAccounts } = await renderApp({ role: null })
  const usedCode = await site.createPairingCode('admin')
  await axios.post(`${site.siteUrl}/pair`, usedCode, { proxy: false })
  await pressButton('Scan code')

  await scanQrCode(JSON.stringify(usedCode))

  expect(await screen.findByText('Code expired, create a new one')).toBeOnTheScreen()
  expect(getAccounts()).toEqual([])
})
