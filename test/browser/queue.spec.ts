import { expect, test } from './helpers/fixtures'
import { listCoveredElements } from './helpers/geometry'
import { holdMicrophone } from './helpers/media'
import { signInToBothSites } from './helpers/second-account'

/** The waiting chat with the least window time. */
const FIRST_CHAT = { id: 'chat-4', message: /^Hello! This is Elena Petrova/ }

test('a double tap on Close and next closes one chat and opens the next', async ({ app, site }) => {
  await app.signIn()
  await app.openChat('Priya Nair')

  await app.locateButton('Close and next').dblclick({ delay: 70 })

  await expect.poll(async () => (await site.getChat('chat-3')).status).toBe('closed')
  await expect(app.locateText(FIRST_CHAT.message)).toBeVisible()
  expect((await site.getChat(FIRST_CHAT.id)).status).toBe('open')
})

test('the recording lock covers neither Next nor a message on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await app.signIn()
  await app.openChat('Priya Nair')

  await holdMicrophone(app, page)

  expect(await listCoveredElements(page.getByTestId('recording-lock'))).toEqual([])
})

test('Back leads to Chats after entering the queue from another tab', async ({ app, page }) => {
  await app.signIn()
  await app.openTab('Search')
  await page.locator('input:visible').fill('Priya')
  await app.pressText(/your quote/)
  await app.pressButton(/^Next,/)
  await app.locateText(FIRST_CHAT.message).waitFor()

  await app.pressButton('Back')

  await expect(app.locateTab('Chats')).toHaveAttribute('aria-selected', 'true')
})

test('a restored filter at the end of the row is scrolled into view', async ({ app, page }) => {
  await app.signIn()
  await app.pressButton(/^Unassigned/)

  await page.reload()

  await expect(app.locateButton(/^Unassigned/)).toBeInViewport({ ratio: 1 })
  await expect(page.getByTestId('scroll-hint')).toBeHidden()
})

test('a chat names the business when there are several accounts', async ({ app }) => {
  await signInToBothSites(app)

  await app.openChat('Henry Adams')

  await expect(app.locateButton(/Henry Adams.*Harbor Dental/)).toBeVisible()
})
