import { chooseFiles, getFixturePath } from '../browser/helpers/media'
import { test } from './helpers/fixtures'

test('picker and form @tablet @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openChat('Tom Becker')
  await app.pressButton(app.getText('composer:sendTemplate'))
  await app.locateText('Order ready').waitFor()
  await captureScreen('picker')
  await app.pressText('Order ready')
  await captureScreen('form-empty')

  await app.pressButton(app.getText('templates:media.image.label'))
  await app.pressText(app.getText('media:picker.origin.library'))
  await app.pressButton(/yellow/)
  const fields = page.getByPlaceholder(app.getText('templates:form.enterText'))
  await fields.last().focus()
  await fields.first().fill('Tom')
  await captureScreen('form-one-field-left')

  await fields.last().fill('11:00 today')
  await captureScreen('form-complete')
  await app.pressButton(app.getText('actions.send'))
  await captureScreen('sent')
})

test('other kinds of template', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openChat('Tom Becker')
  await app.pressButton('Send template')
  for (const name of ['Check in', 'Seasonal offer', 'Quote ready']) {
    await page.getByLabel('Search templates').fill(name)
    await app.pressText(name)
    await captureScreen(`form-${name.toLowerCase().replace(' ', '-')}`)
    await app.pressButton('Back')
  }

  await page.getByLabel('Search templates').fill('refund')
  await captureScreen('picker-no-results')

  await page.getByLabel('Search templates').fill('tracking')
  await app.pressText('Order tracking')
  await page.getByLabel(/^Header field 1/).fill('4512')
  await page.getByLabel(/^Field 1/).fill('12 Mill Lane\nSpringfield')
  await page.getByLabel(/^Link ending/).fill('4512')
  await captureScreen('form-line-break')
})

test('video header', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openChat('Tom Becker')
  await app.pressButton('Send template')
  await page.getByLabel('Search templates').fill('care')
  await app.pressText('Care guide')
  await app.pressButton('Header video')
  await captureScreen('media-source')
  const openGallery = () => app.pressText(app.getText('media:picker.origin.video'))
  await chooseFiles(page, openGallery, getFixturePath('bouquet-close-up.mp4'))
  await app.locateText('Change').waitFor()
  await captureScreen('form-video')
  await app.pressButton('Send')
  await captureScreen('sent-video')
})

test('template removed from the site', async ({ app, site, captureScreen }) => {
  await app.signIn()
  await app.openChat('Tom Becker')
  await app.pressButton('Send template')
  await app.locateText('Order ready').waitFor()
  await site.addFault({ pathSubstring: '/templates', delayMs: 1500, statusCode: 200, body: { items: [] } })
  await app.pressText('Order ready')
  await app.locateButton('Choose another').waitFor()
  await captureScreen('unavailable')
})

test('no templates', async ({ app, site, captureScreen }) => {
  await site.addFault({ pathSubstring: '/templates', statusCode: 200, body: { items: [] }, requestCount: 10 })
  await app.signIn()
  await app.openChat('Tom Becker')
  await app.pressButton('Send template')
  await captureScreen('picker-empty')
})

test('loading and error', async ({ app, site, captureScreen }) => {
  await site.addFault({ pathSubstring: '/templates', statusCode: 500, delayMs: 2500, requestCount: 10 })
  await app.signIn()
  await app.openChat('Tom Becker')
  await app.pressButton('Send template')
  await captureScreen('picker-loading')
  await app.locateButton('Retry').waitFor()
  await captureScreen('picker-error')
})
