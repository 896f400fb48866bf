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

test('centred screens @tablet', async ({ app, captureScreen }) => {
  await app.signIn()
  for (const title of ['Insights', 'Media library', 'Business profile', 'Settings']) {
    await app.openMoreItem(title)
    await captureScreen(title.toLowerCase().replace(' ', '-'))
    await app.pressButton('Back')
  }
})
