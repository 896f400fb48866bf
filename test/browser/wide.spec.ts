import type { Page } from '@playwright/test'

import { expect, test } from './helpers/fixtures'
import {
  addLongChat,
  CONTACT,
  expectCentered,
  getSettledBottom,
  locateLine,
  openSearchResult,
  scrollUntilVisible
} from './helpers/message-list'
import { signInToBothSites } from './helpers/second-account'

const UNFOLDED_VIEWPORT = { width: 1180, height: 820 }
const FOLDED_VIEWPORT = { width: 390, height: 844 }
const LIST_SCROLL_PX = 900

test.use({ viewport: UNFOLDED_VIEWPORT })

function locateComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' })
}

function locateMarkedRow(page: Page) {
  return page.getByTestId('chat-row').and(page.locator('[aria-selected="true"]'))
}

/** Scrolls Chats by about a screen, and returns the text of its first visible row. */
async function scrollChatList(page: Page) {
  await page.getByTestId('chat-row').first().hover()
  await page.mouse.wheel(0, LIST_SCROLL_PX)
  await expect(page.getByTestId('chat-row').getByText('Maya Collins', { exact: true })).not.toBeInViewport()
  await getSettledBottom(page.getByTestId('chat-row').first())
  await expect.poll(() => getFirstRowText(page)).toBeDefined()
  return getFirstRowText(page)
}

/** Returns the text of the row at the top edge of Chats. */
function getFirstRowText(page: Page) {
  return page.getByTestId('chat-list').evaluate((list) => {
    const { x, y, width } = list.getBoundingClientRect()
    return document.elementFromPoint(x + width / 2, y + 2)?.closest('[data-testid="chat-row"]')?.textContent
  })
}

test('replaces the open chat with the next one chosen, and marks its row', async ({ app, page }) => {
  await app.signIn()
  await app.openChat('Maya Collins')

  await app.openChat('José Álvarez')

  await expect(page.getByRole('heading', { name: 'José Álvarez' })).toBeVisible()
  await expect(locateMarkedRow(page)).toContainText('José Álvarez')
})

test('keeps the open chat and its draft when the window narrows', async ({ app, page }) => {
  await app.signIn()
  await app.openChat('Maya Collins')
  await locateComposer(page).fill('We open at nine')

  await page.setViewportSize(FOLDED_VIEWPORT)

  await expect(page.getByTestId('list-pane')).toBeHidden()
  await expect(locateComposer(page)).toHaveValue('We open at nine')
  await expect(locateComposer(page)).toBeFocused()
})

test('keeps the reading position when the window widens', async ({ app, page, site }) => {
  await addLongChat(site, 60)
  await page.setViewportSize(FOLDED_VIEWPORT)
  await app.signIn()
  await app.openChat(CONTACT.name)
  await scrollUntilVisible(page, locateLine(page, 30), 'up')
  await getSettledBottom(locateLine(page, 30))

  await page.setViewportSize(UNFOLDED_VIEWPORT)

  await expect(locateMarkedRow(page)).toContainText(CONTACT.name)
  await getSettledBottom(locateLine(page, 30))
  await expect(locateLine(page, 30)).toBeInViewport()
})

test('stays at the newest message when the window narrows', async ({ app, page, site }) => {
  await addLongChat(site, 60)
  await app.signIn()
  await app.openChat(CONTACT.name)
  await getSettledBottom(locateLine(page, 60))

  await page.setViewportSize(FOLDED_VIEWPORT)

  await expect(page.getByTestId('list-pane')).toBeHidden()
  await getSettledBottom(locateLine(page, 60))
  await expect(locateLine(page, 60)).toBeInViewport()
})

test('returns to the selected tab with one Back after the window narrows', async ({ app, page }) => {
  await app.signIn()
  await app.openChat('Maya Collins')
  await app.openMoreItem('Reminders')
  await app.openMoreItem('Settings')
  await page.setViewportSize(FOLDED_VIEWPORT)
  await expect(page.getByTestId('list-pane')).toBeHidden()

  await app.pressButton('Back')

  await expect(app.locateTab('More')).toHaveAttribute('aria-selected', 'true')
})

test('keeps the selected tab when the window narrows and widens again', async ({ app, page }) => {
  await app.signIn()
  await app.openTab('More')
  await page.setViewportSize(FOLDED_VIEWPORT)
  await expect(page.getByTestId('list-pane')).toBeHidden()

  await page.setViewportSize(UNFOLDED_VIEWPORT)

  await expect(page.getByTestId('list-pane').getByText('Saved replies')).toBeVisible()
})

test('says in the empty pane what the selected tab opens, also after the window widens', async ({ app, page }) => {
  await page.setViewportSize(FOLDED_VIEWPORT)
  await app.signIn()
  await app.openTab('Contacts')

  await page.setViewportSize(UNFOLDED_VIEWPORT)

  await expect(app.locateText('Choose a contact')).toBeVisible()
})

test('keeps the list’s first visible row when the window widens', async ({ app, page }) => {
  await page.setViewportSize(FOLDED_VIEWPORT)
  await app.signIn()
  const expectedText = await scrollChatList(page)

  await page.setViewportSize(UNFOLDED_VIEWPORT)

  await expect(page.getByTestId('list-pane')).toBeVisible()
  await expect.poll(() => getFirstRowText(page)).toBe(expectedText)
})

test('keeps the list’s first visible row when the window narrows with a chat open', async ({ app, page }) => {
  await app.signIn()
  await app.openChat('Maya Collins')
  const expectedText = await scrollChatList(page)

  await page.setViewportSize(FOLDED_VIEWPORT)
  await app.pressButton('Back')

  await expect.poll(() => getFirstRowText(page)).toBe(expectedText)
})

test('jumps to a search result in the chat that is already open', async ({ app, page, site }) => {
  await addLongChat(site, 60)
  await app.signIn()
  await app.openChat(CONTACT.name)

  await openSearchResult(app, page, 'Line 21.')

  await expectCentered(page, locateLine(page, 21))
})

test('marks a message read while its chat is open beside another tab', async ({ app, page, site }) => {
  const chatId = await addLongChat(site, 1)
  await app.signIn()
  await app.openChat(CONTACT.name)
  await app.openTab('Contacts')
  const readResponse = page.waitForResponse(new RegExp(`/chats/${chatId}/read`))

  await site.addInboundMessage({ chatId, body: 'Are you open?' })

  expect((await readResponse).ok()).toBe(true)
})

test('asks before a chosen chat replaces a changed form', async ({ app, page }) => {
  await app.signIn()
  await app.openMoreItem('Business profile')
  await page.getByRole('textbox').first().fill('Fern and Field')
  await app.openTab('Chats')

  await app.openChat('Maya Collins')
  await app.pressButton('Discard')

  await expect(locateMarkedRow(page)).toContainText('Maya Collins')
})

test('keeps the list’s scroll position when the queue opens the next chat', async ({ app, page }) => {
  await app.signIn()
  await app.openTab('More')
  await app.openTab('Chats')
  await app.openChat('Maya Collins')
  const row = page.getByTestId('chat-row').getByText('José Álvarez')
  await page.mouse.wheel(0, 200)
  const expectedBottom = await getSettledBottom(row)

  await app.pressText(app.getText('queue:skip'))

  await expect(page.getByRole('heading', { name: 'Maya Collins' })).toBeHidden()
  expect(await getSettledBottom(row)).toBe(expectedBottom)
})

test('opens the chat of another site’s notification beside that site’s list', async ({ app, page, site }) => {
  await signInToBothSites(app)
  await site.addInboundMessage({ chatId: 'chat-7', body: 'Peach it is' })

  await app.pressButton('Fern & Field Florist, Grace Liu: Peach it is')

  await expect(page.getByRole('heading', { name: 'Grace Liu' })).toBeVisible()
  await expect(locateMarkedRow(page)).toContainText('Grace Liu')
})

test('limits a bubble to 520 dp', async ({ app, page, site }) => {
  await addLongChat(site, 5)
  await app.signIn()

  await app.openChat(CONTACT.name)

  expect((await locateLine(page, 5).boundingBox()).width).toBeLessThanOrEqual(520)
})
