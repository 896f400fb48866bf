import type { Locator } from '@playwright/test'

import { MEMBERS_ONLY_FAULT } from '../helpers/host-faults'
import { expect, test } from './helpers/fixtures'
import { addLongChat, CONTACT, getSettledBottom, locateLine, scrollUntilVisible } from './helpers/message-list'
import { signInToBothSites } from './helpers/second-account'

async function isAbove(upperElement: Locator, lowerElement: Locator) {
  const [upperBox, lowerBox] = await Promise.all([upperElement.boundingBox(), lowerElement.boundingBox()])
  return upperBox.y + upperBox.height <= lowerBox.y
}

test('a toast moves above a sheet that opens', async ({ app, page }) => {
  await app.signIn()
  await app.longPress(app.locateText('Maya Collins'))
  await app.pressButton('Close chat')
  await app.locateButton('Undo').waitFor()

  await app.longPress(app.locateText('Daniel Rosen'))
  await app.locateButton('Select').hover()

  expect(await isAbove(app.locateButton('Undo'), page.getByTestId('sheet-header'))).toBe(true)
})

test('the last row of a list scrolls clear of a toast', async ({ app, page, site }) => {
  await site.resetData({ chatCount: 10 })
  await app.signIn()
  const rows = page.getByTestId('chat-row')
  await app.longPress(rows.first())
  await app.pressButton(/^Mark (as )?(un)?read/)
  await app.locateButton('Undo').hover()

  await page.getByTestId('chat-list').hover()
  await page.mouse.wheel(0, 5000)

  await expect(async () => {
    const rowBottoms = await rows.evaluateAll((elements) => elements.map((row) => row.getBoundingClientRect().bottom))
    expect(Math.max(...rowBottoms)).toBeLessThanOrEqual((await app.locateButton('Undo').boundingBox()).y)
  }).toPass({ timeout: 5000 })
})

test('the button that scrolls a chat to its end rises above a toast', async ({ app, page, site }) => {
  await addLongChat(site, 30)
  await app.signIn()
  await app.openChat(CONTACT.name)
  await scrollUntilVisible(page, locateLine(page, 14), 'up')

  await app.longPress(locateLine(page, 14))
  await app.pressButton('Copy')

  // The toast slides in from below, where the button would be above it anyway.
  await getSettledBottom(app.locateText('Copied'))
  expect(await isAbove(app.locateButton('Go to the latest message'), app.locateText('Copied'))).toBe(true)
})

test('a toast stays above the buttons of Welcome', async ({ app }) => {
  await app.signIn()
  await app.openMoreItem('Accounts')
  await app.pressButton(/^Options for/)
  await app.pressButton('Remove account')

  await app.pressButton('Remove')

  await expect.poll(() => isAbove(app.locateText(/ removed$/), app.locateButton('Scan code'))).toBe(true)
})

test('a toast stays above the buttons of a paused account', async ({ app, site }) => {
  await app.signIn()
  await site.addFault(MEMBERS_ONLY_FAULT)
  await site.closeSockets()

  await app.pressButton('Check again')

  const toast = app.locateText(/^A login page on your site/)
  await expect.poll(() => isAbove(toast, app.locateButton('Check again'))).toBe(true)
})

test('Undo does not outlast a switch to another business', async ({ app, site }) => {
  await signInToBothSites(app)
  await app.longPress(app.locateText('Henry Adams'))
  await app.pressButton('Close chat')
  await app.locateButton('Undo').waitFor()

  await site.addInboundMessage({ chatId: 'chat-7', body: 'Peach it is' })
  await app.pressButton('Fern & Field Florist, Grace Liu: Peach it is')

  await expect(app.locateButton('Undo')).toBeHidden({ timeout: 3000 })
})
