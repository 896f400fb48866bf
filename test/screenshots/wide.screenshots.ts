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

test('empty panes @tablet @arabic', async ({ app, captureScreen }) => {
  await app.signIn()
  for (const tabName of ['Search', 'Contacts', 'More'] as const) {
    await app.openTab(tabName)
    await captureScreen(`empty-${tabName.toLowerCase()}`)
  }
})

test('composer and message sheets @tablet @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openChat('Maya Collins')
  await app.pressButton(app.getText('composer:chooseSavedReply'))
  await captureScreen('saved-replies')
  await app.dismissSheet()
  await app.pressButton(app.getText('composer:openAttachments'))
  await captureScreen('attachment-panel')
  await app.longPress(page.getByTestId('message-list').getByText(/Add it to order/))
  await captureScreen('message-actions')
  await app.pressButton(app.getText('forward:action'))
  await captureScreen('forward')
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

test('notification settings @tablet', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openMoreItem('Settings')
  await page.getByText('Working', { exact: true }).click()
  await captureScreen('notification-settings')
})

test('centred screens @tablet', async ({ app, captureScreen }) => {
  await app.signIn()
  for (const title of ['Insights', 'Media library', 'Business profile', 'Settings']) {
    await app.openMoreItem(title)
    await captureScreen(title.toLowerCase().replace(' ', '-'))
    await app.pressButton('Back')
  }
})
