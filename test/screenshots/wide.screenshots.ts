import { test } from './helpers/fixtures'

test('list and chat @tablet @arabic', async ({ app, page, captureScreen }) => {
  await app.openApp()
  await app.locateButton(app.getText('accounts:scanner.title')).waitFor()
  await captureScreen('welcome')
  await app.signIn()
  await captureScreen('no-chat')
  await app.openChat('Maya Collins')
  await page.getByTestId('message-list').waitFor()
  await captureScreen('chat')
  await app.pressButton(app.getText('actions.moreOptions'))
  await captureScreen('sheet')
})

test('toast in portrait @tablet @arabic', async ({ app, page, captureScreen }) => {
  await page.setViewportSize({ width: 744, height: 1133 })
  await app.signIn()
  await app.openChat('Maya Collins')
  await page.getByRole('textbox').last().fill('Done, see you Friday!')
  await app.pressButton(app.getText('actions.send'))
  await app.pressButton(app.getText('queue:closeAndNext'))
  await captureScreen('portrait')
})

test('centred screens @tablet', async ({ app, captureScreen }) => {
  await app.signIn()
  for (const title of ['Insights', 'Media library', 'Business profile', 'Settings']) {
    await app.openMoreItem(title)
    await captureScreen(title.toLowerCase().replace(' ', '-'))
    await app.pressButton('Back')
  }
})
