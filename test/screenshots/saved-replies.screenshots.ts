import { test } from './helpers/fixtures'

test('list and form @tablet @arabic', async ({ app, captureScreen }) => {
  await app.signIn()
  await app.openMoreItem(app.getText('saved-replies:title'))
  await captureScreen('list')
  await app.pressText('/thanks')
  await captureScreen('edit')
  await app.pressButton(app.getText('saved-replies:delete.action'))
  await captureScreen('delete')
  await app.pressButton(app.getText('actions.delete'))
  await app.pressButton(app.getText('saved-replies:add'))
  await app.pressButton(app.getText('actions.save'))
  await captureScreen('invalid')
})

test('editing', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openMoreItem('Saved replies')
  await app.pressText('/care')
  await page.getByLabel('Shortcut').fill('/Thanks')
  await app.pressButton('Save')
  await app.locateText(/already uses this shortcut/).waitFor()
  await captureScreen('duplicate-shortcut')
  await page.getByLabel('Shortcut').fill('Care tips')
  await app.pressButton('Save')
  await app.locateText('/care-tips').waitFor()
  await captureScreen('saved')
})

test('in a chat', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.pressText('Maya Collins')
  await page.getByRole('textbox', { name: 'Message' }).fill('/')
  await captureScreen('dropdown')
  await page.getByRole('textbox', { name: 'Message' }).clear()
  await app.pressButton('Attach')
  await app.pressButton('Saved reply')
  await captureScreen('sheet')
})

test('read-only', async ({ app, captureScreen }) => {
  await app.signIn('Agent')
  await app.openMoreItem('Saved replies')
  await app.pressText('/care')
  await captureScreen('read-only')
})

test('empty', async ({ app, site, captureScreen }) => {
  await site.addFault({ pathSubstring: '/saved-replies', statusCode: 200, body: { items: [] }, requestCount: 10 })
  await app.signIn()
  await app.openMoreItem('Saved replies')
  await captureScreen('empty')
})

test('loading and error', async ({ app, site, captureScreen }) => {
  await site.addFault({ pathSubstring: '/saved-replies', statusCode: 500, delayMs: 2500, requestCount: 10 })
  await app.signIn()
  await app.openMoreItem('Saved replies')
  await captureScreen('loading')
  await app.locateButton('Retry').waitFor()
  await captureScreen('error')
})
