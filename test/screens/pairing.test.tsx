import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { scanQrCode } from '../fakes/qr-scanner'
import { setAppState } from '../helpers/app-state'
import { pressButton, renderApp } from '../helpers/render-app'
import type { StartOptions } from '../helpers/services'

const WIFI_QR_CODE = 'WIFI:T:WPA;S:Shop;P:secret;;'
const DENIED_CAMERA: StartOptions = { prepare: ({ adapters }) => adapters.qrScanner.setPermissionGranted(false) }

async function openScanner(options: StartOptions = {}) {
  const app = await renderApp({ role: null, siteData: { chatCount: 0 }, ...options })
  const request = await app.site.createPairingCode('admin')
  await pressButton('Scan code')
  return { ...app, request, qrPayload: JSON.stringify(request) }
}

async function submitPairingForm(siteAddress: string, pairingCode: string) {
  fireEvent.changeText(await screen.findByLabelText('Site address'), siteAddress)
  fireEvent.changeText(screen.getByLabelText('Pairing code'), pairingCode)
  await pressButton('Connect')
}

describe('the scanner', () => {
  it.each([
    ['Can’t reach the site', { shouldDropResponse: true }],
    ['Wrong plugin version', { statusCode: 426 }],
    ['The site answered with a web page', { statusCode: 200, body: '<html>Back soon</html>' }],
    ['The site redirects to another address', { statusCode: 301, headers: { Location: '/dental/pair' } }],
    ['The site had a problem', { statusCode: 500 }]
  ])('shows "%s" for the fault %j and adds no account', async (expectedTitle, fault) => {
    const { site, qrPayload, getAccounts } = await openScanner()
    await site.addFault({ pathSubstring: '/pair', ...fault })

    await scanQrCode(qrPayload)

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
    expect(getAccounts()).toEqual([])
  })

  it('names a foreign QR code', async () => {
    await openScanner()

    await scanQrCode(WIFI_QR_CODE)

    expect(await screen.findByText('This isn’t a Shopbell code')).toBeOnTheScreen()
  })

  it('refuses an HTTP site with the production configuration', async () => {
    const { qrPayload, getAccounts } = await openScanner({ config: { isHttpAllowed: false } })

    await scanQrCode(qrPayload)

    expect(await screen.findByText('This site doesn’t use HTTPS')).toBeOnTheScreen()
    expect(getAccounts()).toEqual([])
  })

  it('ignores further codes while it connects', async () => {
    const { qrPayload } = await openScanner()
    const scannerView = await screen.findByTestId('scanner-view')

    fireEvent(scannerView, 'scan', qrPayload)
    fireEvent(scannerView, 'scan', WIFI_QR_CODE)

    expect(screen.getByText(/^Connecting to .+\/florist$/)).toBeOnTheScreen()
    expect(await screen.findByText('No chats yet')).toBeOnTheScreen()
  })

  it('accepts a code after Scan again', async () => {
    const { qrPayload } = await openScanner()
    await scanQrCode(WIFI_QR_CODE)

    await pressButton('Scan again')
    await scanQrCode(qrPayload)

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen()
  })

  it('offers the form when the camera cannot start', async () => {
    await openScanner()

    fireEvent(await screen.findByTestId('scanner-view'), 'error')

    expect(await screen.findByText('The camera didn’t start')).toBeOnTheScreen()
    expect(screen.getByLabelText('Site address')).toBeOnTheScreen()
  })
})

describe('without camera permission', () => {
  it("opens the system's settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
    await openScanner(DENIED_CAMERA)

    await pressButton('Open settings')

    expect(openSettings).toHaveBeenCalledTimes(1)
  })

  it('starts the camera when the user returns with the permission granted', async () => {
    const { adapters } = await openScanner(DENIED_CAMERA)
    await screen.findByText('Camera access is off')

    adapters.qrScanner.setPermissionGranted(true)
    setAppState('active')

    expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen()
  })

  it('connects with an address and code pasted with stray spaces', async () => {
    const { request, getAccounts } = await openScanner(DENIED_CAMERA)

    await submitPairingForm(`${request.siteUrl.replace('http', 'HTTP')}/ `, ` ${request.pairingCode} `)

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen()
    expect(getAccounts()).toMatchObject([{ siteUrl: request.siteUrl }])
  })

  it('keeps the typed address when the site refuses the code', async () => {
    const { site } = await openScanner(DENIED_CAMERA)

    await submitPairingForm(site.siteUrl, 'UNKNOWN')

    expect(await screen.findByText('Code expired, create a new one')).toBeOnTheScreen()
    expect(screen.getByLabelText('Site address')).toHaveDisplayValue(site.siteUrl)
  })

  it("removes the site's refusal when the next address is invalid", async () => {
    const { site } = await openScanner(DENIED_CAMERA)
    await submitPairingForm(site.siteUrl, 'UNKNOWN')
    await screen.findByText('Code expired, create a new one')

    await submitPairingForm('my shop', 'UNKNOWN')

    await waitFor(() => expect(screen.queryByText('Code expired, create a new one')).not.toBeOnTheScreen())
    expect(await screen.findByText(/^This isn’t a web address/)).toBeOnTheScreen()
  })
})
