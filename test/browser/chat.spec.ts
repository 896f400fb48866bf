import { createAppDriver } from './helpers/app-driver'
import { expect, test } from './helpers/fixtures'

const UNASSIGNED_CONTACT = '+1 202 555 0163'
const OLDEST_MESSAGE = /^Week 1 for the café/

test('warns the second of two users who answer one chat', async ({ app, page, browser, site }) => {
  await app.signIn('Admin')
  await app.pressText(UNASSIGNED_CONTACT)
  const teammatePage = await browser.newPage()
  const teammateApp = createAppDriver(teammatePage, page.url(), app.getText)
  await teammateApp.signIn('Agent')
  await teammateApp.pressText(UNASSIGNED_CONTACT)
  await page.getByRole('textbox', { name: 'Message' }).fill('Let me check')

  await teammatePage.getByRole('textbox', { name: 'Message' }).fill('Refund sent')
  await expect(app.locateText('Sam is replying…')).toBeVisible()
  await teammateApp.pressButton('Send')
  await expect(app.locateText('Refund sent')).toBeVisible()
  await teammatePage.close()
  await app.pressButton('Send')

  await expect(page.getByRole('alertdialog')).toContainText(/Sam Ortiz has already replied.*Refund sent/)
  expect((await site.getChat('chat-4')).lastMessage?.body).toBe('Refund sent')
})

test('jumps to a quoted message outside the loaded pages and back', async ({ app, page, site }) => {
  await site.addInboundMessage({ chatId: 'chat-11', body: 'The same again?', replyToId: 'message-11-1' })
  await app.signIn()
  await app.pressText('Clara Dubois')

  await app.pressText(OLDEST_MESSAGE)
  await expect(page.getByTestId('message-highlight')).toBeInViewport()
  await expect(app.locateText(/^Week 2 for the café/)).toBeInViewport()

  await app.pressButton('Go to the latest message')
  await expect(app.locateText('The same again?')).toBeInViewport()
})

test('loads older pages while scrolling up', async ({ app, page, site }) => {
  await site.addInboundMessage({ chatId: 'chat-11', body: 'Good morning' })
  await app.signIn()
  await app.pressText('Clara Dubois')
  await page.getByTestId('message-list').hover()

  await expect(async () => {
    await page.mouse.wheel(0, -5000)
    await expect(app.locateText(OLDEST_MESSAGE)).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [0] })
})

test('quotes a message on a swipe', async ({ app, page }) => {
  await app.signIn()
  await app.pressText('Daniel Rosen')
  const bubble = app.locateText('Two of the roses arrived wilted.')

  await bubble.dragTo(bubble, { sourcePosition: { x: 10, y: 10 }, targetPosition: { x: 150, y: 10 }, steps: 8 })

  await expect(app.locateButton('Remove quote')).toBeVisible()
})

test('opens at the first unread message when it is on an older page', async ({ app, site }) => {
  for (let index = 0; index < 60; index += 1) await site.addInboundMessage({ chatId: 'chat-11', body: `Item ${index}` })
  await app.signIn()

  await app.pressText('Clara Dubois')

  await expect(app.locateText('60 unread messages')).toBeInViewport()
  await expect(app.locateText('Item 0')).toBeInViewport()
})
