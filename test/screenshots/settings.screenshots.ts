import { test } from './helpers/fixtures'

test('More and Settings @tablet @arabic', async ({ app, captureScreen }) => {
  await app.signIn('Admin')
  await app.openTab('More')
  await captureScreen('more')

  await app.pressText(app.getText('settings:menu.Settings'))
  await captureScreen('settings')

  await app.pressText(app.getText('settings:privacy.title'))
  await captureScreen('privacy')

  await app.pressButton(app.getText('actions.back'))
  await app.pressText(app.getText('settings:language.title'))
  await captureScreen('language')

  await app.pressText(app.getText('settings:language.system'))
  await app.pressButton(app.getText('settings:storage.clear'))
  await captureScreen('clear-cache')

  await app.pressButton(app.getText('settings:storage.clearConfirm'))
  await captureScreen('cache-cleared')
})

test('More for Support, offline', async ({ app, context, captureScreen }) => {
  await app.signIn('Support')
  await app.openTab('More')
  await app.locateText('Jo Adeyemi').waitFor()
  await context.setOffline(true)
  await captureScreen('more-support-offline')
})

test('a screen that fails to render', async ({ app, page, captureScreen }) => {
  await app.signIn('Admin')
  await app.openTab('More')
  await app.locateText('Nora Bennett').waitFor()
  // Each account row parses its site's URL, and React logs the error that a boundary catches.
  await page.evaluate(() => {
    Object.assign(window, { URL: undefined })
    console.error = () => undefined
  })
  await app.pressText('Accounts')
  await app.locateText('Something went wrong').waitFor()
  await captureScreen('render-error')
})
