import { createAppDriver } from './helpers/app-driver'
import { expect, test } from './helpers/fixtures'

const UNASSIGNED_CONTACT = '+1 202 555 0163'
const OLDEST_MESSAGE = /^Week 1 for the café/
const NEWEST_PAGE_PATH = 'chat-11/messages?limit'

function waitUntilRead(site) {
  return expect.poll(async () => (await site.getChat('chat-11')).unreadCount).toBe(0)
}

function addOrderMessage(site, orderNumber: number) {
  const body = `Add it to order ${orderNumber} on Friday. My name is Clara Dubois.`
  return site.addInboundMessage({ chatId: 'chat-11', body })
}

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
  await waitUntilRead(site)

  await app.pressText(OLDEST_MESSAGE)
  await expect(page.getByTestId('message-highlight')).toBeInViewport()
  await expect(app.locateText(/^Week 2 for the café/)).toBeInViewport()

  await app.pressButton('Go to the latest message')
  await expect(app.locateText('The same again?')).toBeInViewport()
})

test('stays at a search result when the failed newest page is fetched again', async ({ app, page, context, site }) => {
  await app.signIn()
  await app.openTab('Search')
  await page.getByRole('searchbox').fill('4108')
  await site.addFault({ pathSubstring: NEWEST_PAGE_PATH, statusCode: 500, requestCount: 2 })
  await app.pressText(/^Booked as order 4108/)
  await page.getByTestId('message-highlight').waitFor()
  await page.getByTestId('message-highlight').waitFor({ state: 'detached' })

  const newestPage = page.waitForResponse((response) => response.url().includes(NEWEST_PAGE_PATH))
  await context.setOffline(true)
  await context.setOffline(false)
  await newestPage

  await expect(page.getByTestId('message-list').getByText(/^Booked as order 4108/)).toBeInViewport()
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

test('scrolls to the first of the messages that a stored page was missing', async ({ app, page, context, site }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await addOrderMessage(site, 9000)
  await site.setSocketBlocked(true)
  await app.signIn()
  await app.pressText('Clara Dubois')
  await waitUntilRead(site)
  await app.pressButton('Back')
  await page.getByTestId('message-list').waitFor({ state: 'detached' })
  await site.addFault({ pathSubstring: NEWEST_PAGE_PATH, delayMs: 2000, requestCount: 3 })
  await context.setOffline(true)
  for (const orderNumber of [9001, 9002, 9003]) await addOrderMessage(site, orderNumber)
  await context.setOffline(false)

  await app.pressText(/^Add it to order 9003/)

  await expect(app.locateText('3 unread messages')).toBeInViewport()
  await expect(app.locateButton('Order number: 9001')).toBeInViewport()
})

test('stops at the first missed message when an earlier unread one is already on screen', async ({
  app,
  page,
  context,
  site
}) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await addOrderMessage(site, 9000)
  await site.setSocketBlocked(true)
  const prefetch = page.waitForResponse((response) => response.url().includes(NEWEST_PAGE_PATH))
  await app.signIn()
  await (await prefetch).finished()
  await site.addFault({ pathSubstring: NEWEST_PAGE_PATH, delayMs: 4000, requestCount: 3 })
  await context.setOffline(true)
  for (const orderNumber of [9001, 9002, 9003]) await addOrderMessage(site, orderNumber)
  await context.setOffline(false)

  await app.pressText(/^Add it to order 9003/)
  await app.locateButton('Go to 1 new message').waitFor()

  await expect(app.locateButton('Order number: 9001')).toBeInViewport()
})

test('returns from a jump to the latest message, not to the unread divider', async ({ app, page, site }) => {
  await site.addInboundMessage({ chatId: 'chat-11', body: 'The same again?', replyToId: 'message-11-1' })
  for (let index = 0; index < 30; index += 1) await site.addInboundMessage({ chatId: 'chat-11', body: `Item ${index}` })
  await app.signIn()
  await app.pressText('Clara Dubois')
  await app.pressText(OLDEST_MESSAGE)
  await page.getByTestId('message-highlight').waitFor()

  await app.pressButton(/^Go to \d+ new messages$/)

  await expect(app.locateText('Item 29')).toBeInViewport()
})
