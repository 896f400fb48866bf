import { expect, test } from './helpers/fixtures'

test('summarises the pages of a long chat that are not on screen', async ({ app, site }) => {
  // A new message moves the chat to the top of the list.
  await site.addInboundMessage({ chatId: 'chat-11', body: 'Same again, please.' })
  await app.signIn()
  await app.pressText('Clara Dubois')

  await app.pressButton('Catch me up')

  await expect(app.locateText('Clara Dubois · 157 messages')).toBeVisible()
})

test('downloads the system model from Settings', async ({ app, page }) => {
  await app.signIn()
  await page.goto(new URL('?ai=downloadable', page.url()).href)
  await app.openMoreItem('Settings')

  await app.pressButton('Download')

  await expect(app.locateText('Ready')).toBeVisible()
})

test('focuses the composer after Edit on a suggestion', async ({ app, page }) => {
  await app.signIn()
  await app.pressText('Maya Collins')
  await app.pressText('See you Friday!')

  await app.pressButton('Edit')

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeFocused()
})
