import { signInToBothSites } from '../browser/helpers/second-account'
import { expect, test } from './helpers/fixtures'

const LONG_MESSAGE =
  'Could you also add a card that says happy birthday, and deliver everything to the side door before noon?'

test('cards and settings', async ({ app, page, context, site, secondSite, captureScreen }) => {
  await signInToBothSites(app)
  await site.addInboundMessage({ chatId: 'chat-7', body: LONG_MESSAGE })
  await expect(app.locateText('Grace Liu')).toBeVisible()
  await captureScreen('card')

  await secondSite.addFault({
    method: 'POST',
    pathSubstring: '/messages',
    statusCode: 500,
    requestCount: 3,
    delayMs: 500
  })
  await app.pressButton('Dismiss notification')
  await app.pressText('Henry Adams')
  await page.getByRole('textbox', { name: 'Message' }).fill('Thursday works')
  await app.pressButton('Send')
  await app.pressButton('Back')
  await expect(app.locateText('Not sent to Henry Adams')).toBeVisible()
  await captureScreen('card-not-sent')

  await app.openMoreItem('Settings')
  await expect(app.locateButton('Dismiss notification')).toBeHidden()
  await captureScreen('section')

  await app.pressText('Fern & Field Florist')
  await captureScreen('account')

  await page.getByRole('switch', { name: 'Quiet hours' }).click()
  await app.locateButton('Until').scrollIntoViewIfNeeded()
  await captureScreen('quiet-hours')

  await site.addFault({ pathSubstring: '/me/push', statusCode: 503, requestCount: 100 })
  await app.pressText('Only my chats')
  await app.locateText(/Retrying/).scrollIntoViewIfNeeded()
  await captureScreen('failed')

  await context.setOffline(true)
  await captureScreen('offline')

  await site.removeFaults()
  await context.setOffline(false)
  await page.getByRole('switch', { name: /^Notifications for/ }).click()
  await captureScreen('off')

  await app.pressButton('Back')
  await site.revokeUser('admin')
  await page.getByRole('switch', { name: /Florist/ }).click()
  await expect(app.locateText('Reconnect to get notifications')).toBeVisible()
  await app.pressText('Send test notification')
  await expect(app.locateText('Test notification')).toBeVisible()
  await captureScreen('test')
})

test('phone settings @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn('Admin')
  const previewUrl = page.url()
  for (const condition of ['denied', 'batteryOptimized', 'ios']) {
    await page.goto(`${previewUrl}&notifications=${condition}`)
    await app.openMoreItem(app.getText('settings:menu.Settings'))
    await captureScreen(condition)
  }
  await app.pressText('Fern & Field Florist')
  await captureScreen('ios-account')

  await page.goto(`${previewUrl}&notifications=muted`)
  await app.openMoreItem(app.getText('settings:menu.Settings'))
  await app.pressText('Fern & Field Florist')
  await captureScreen('muted')
})
