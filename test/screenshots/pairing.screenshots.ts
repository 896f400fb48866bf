import { createPairingLink } from '../helpers/pairing-link'
import { expect, test } from './helpers/fixtures'

test('welcome and scanner @tablet @arabic', async ({ app, site, captureScreen }) => {
  await app.openApp()
  await expect(app.locateButton(app.getText('accounts:scanner.title'))).toBeVisible()
  await captureScreen('welcome')

  await app.pressButton(app.getText('accounts:scanner.title'))
  await captureScreen('scanner')

  await app.pressText('Used code')
  await expect(app.locateText(app.getText('accounts:pairingErrors.code_expired.title'))).toBeVisible()
  await captureScreen('code-expired')

  await site.addFault({ pathSubstring: '/pair', delayMs: 8000 })
  await app.pressButton(app.getText('accounts:scanner.scanAgain'))
  await app.pressText(app.getText('accounts:scanner.torch'))
  await app.pressText('Admin')
  await captureScreen('connecting')
})

test('typing the code @tablet', async ({ app, page, site, captureScreen }) => {
  await app.openApp()
  await app.pressButton('Enter code manually')
  await captureScreen('manual')

  await page.getByLabel('Site address').fill('my shop')
  await app.pressButton('Connect')
  await captureScreen('manual-invalid')

  await site.addFault({ pathSubstring: '/pair', statusCode: 426 })
  await page.getByLabel('Site address').fill(site.siteUrl)
  await page.getByLabel('Pairing code').fill('K7M2-9QXA')
  await app.pressButton('Connect')
  await expect(app.locateText('Wrong plugin version')).toBeVisible()
  await captureScreen('manual-failed')
})

for (const fault of ['denied', 'unavailable']) {
  test(`camera ${fault}`, async ({ app, page, captureScreen }) => {
    await app.openApp()
    await page.goto(`${page.url()}&camera=${fault}`)
    await app.pressButton('Scan code')
    await captureScreen(`camera-${fault}`)
  })
}

test('pairing link @arabic', async ({ app, page, site, captureScreen }) => {
  await app.openApp()
  const previewUrl = page.url()
  const openLink = (siteUrl: string) =>
    page.goto(`${previewUrl}#${createPairingLink({ siteUrl, pairingCode: 'K7M2' })}`)

  await site.addFault({ pathSubstring: '/pair', delayMs: 3000 })
  await openLink(site.siteUrl)
  await app.pressButton(app.getText('accounts:manual.connect'))
  await captureScreen('link-connecting')

  await expect(app.locateText(app.getText('accounts:pairingErrors.code_expired.title'))).toBeVisible()
  await captureScreen('link-expired')

  await openLink('https://fernandfield.example/wp-json/shopbell')
  await expect(app.locateText(app.getText('accounts:link.title'))).toBeVisible()
  await captureScreen('link')

  await openLink('https://fernandfield.example.mobile-app-settings.sign-in.sh\u043Ep.example')
  await captureScreen('link-long-host')
})
