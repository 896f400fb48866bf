import { test } from './helpers/fixtures'

const LONG_TEXT = 'Weddings, christenings and corporate events across the whole metropolitan area and beyond'

test('editing', async ({ app, page, site, context, captureScreen }) => {
  await app.signIn()
  await app.openMoreItem('Business profile')
  await page.getByLabel('About').fill(`${LONG_TEXT}. ${LONG_TEXT}`)
  await page.getByLabel('Email').fill('hello@shop')
  await page.getByLabel('Second website').fill('shop')
  await page.getByLabel('Second website').blur()
  await captureScreen('invalid')
  await app.pressButton('Back')
  await captureScreen('discard')
  await app.pressButton('Discard')

  await app.pressText('Business profile')
  await page.getByLabel('About').fill(LONG_TEXT)
  await site.addFault({ method: 'PUT', pathSubstring: '/business-profile', delayMs: 4000 })
  await app.pressButton('Save')
  await captureScreen('saving')
  await app.locateText('Profile saved').waitFor()
  await captureScreen('saved')
  await context.setOffline(true)
  await app.pressButton('Change photo')
  await captureScreen('offline-photo')
})
