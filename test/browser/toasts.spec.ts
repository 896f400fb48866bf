import type { Page } from '@playwright/test'

import { MEMBERS_ONLY_FAULT } from '../helpers/host-faults'
import type { AppDriver } from './helpers/app-driver'
import { expect, test } from './helpers/fixtures'
import { listCoveredElements } from './helpers/geometry'
import { addLongChat, CONTACT, getSettledBottom, locateLine, scrollUntilVisible } from './helpers/message-list'
import { signInToBothSites } from './helpers/second-account'
import { disableToastExpiry } from './helpers/toasts'

async function expectNothingCovered(page: Page) {
  const toast = page.getByTestId('toast')
  // An overlay that is fading out still has its copy.
  await expect(toast).toHaveCount(1)
  await getSettledBottom(toast)
  expect(await listCoveredElements(toast)).toEqual([])
}

async function closeFromList(app: AppDriver, contactName: string) {
  await app.longPress(app.locateText(contactName))
  await app.pressButton('Close chat')
}

async function copyLine(app: AppDriver, page: Page, lineNumber: number) {
  await app.longPress(locateLine(page, lineNumber))
  await app.pressButton('Copy')
}

async function signInWithoutToastExpiry(app: AppDriver, page: Page) {
  await app.signIn()
  await disableToastExpiry(page)
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } })

  test('a toast covers no row of Chats', async ({ app, page }) => {
    await signInWithoutToastExpiry(app, page)

    await closeFromList(app, 'Maya Collins')

    await expectNothingCovered(page)
  })

  test('a toast covers nothing in the chat that Close and next opens', async ({ app, page }) => {
    await signInWithoutToastExpiry(app, page)
    await app.openChat('Priya Nair')

    await app.pressButton('Close and next')

    await app.locateButton(/^Skip/).waitFor()
    await expectNothingCovered(page)
  })

  test('the last message stays in view above a toast', async ({ app, page, site }) => {
    await addLongChat(site, 28)
    await signInWithoutToastExpiry(app, page)
    await app.openChat(CONTACT.name)

    await copyLine(app, page, 28)

    await expectNothingCovered(page)
    await expect(locateLine(page, 28)).toBeInViewport({ ratio: 1 })
  })

  test('a toast does not move the composer', async ({ app, page, site }) => {
    await addLongChat(site, 28)
    await signInWithoutToastExpiry(app, page)
    await app.openChat(CONTACT.name)
    const expectedBottom = await getSettledBottom(app.locateButton('Attach'))

    await copyLine(app, page, 28)

    await page.getByTestId('toast').waitFor()
    expect(await getSettledBottom(app.locateButton('Attach'))).toBe(expectedBottom)
  })

  test('a toast does not move the older messages that the user is reading', async ({ app, page, site }) => {
    await addLongChat(site, 28)
    await signInWithoutToastExpiry(app, page)
    await app.openChat(CONTACT.name)
    await scrollUntilVisible(page, locateLine(page, 14), 'up')
    await locateLine(page, 14).hover()
    const expectedBottom = await getSettledBottom(locateLine(page, 14))

    await copyLine(app, page, 14)

    await page.getByTestId('toast').waitFor()
    expect(await getSettledBottom(locateLine(page, 14))).toBe(expectedBottom)
  })

  test('a toast covers nothing in a sheet that opens', async ({ app, page }) => {
    await signInWithoutToastExpiry(app, page)
    await closeFromList(app, 'Maya Collins')

    await app.longPress(app.locateText('Maya Collins'))

    await app.locateButton('Select').hover()
    await expectNothingCovered(page)
  })

  test('a sheet does not move when the toast expires', async ({ app, page }) => {
    await app.signIn()
    await closeFromList(app, 'Maya Collins')
    await app.longPress(app.locateText('Maya Collins'))
    const expectedBottom = await getSettledBottom(page.getByTestId('sheet-header'))

    await page.getByTestId('toast').waitFor({ state: 'detached' })

    expect(await getSettledBottom(page.getByTestId('sheet-header'))).toBe(expectedBottom)
  })

  test('a toast covers nothing on Welcome', async ({ app, page }) => {
    await signInWithoutToastExpiry(app, page)
    await app.openMoreItem('Accounts')
    await app.pressButton(/^Options for/)
    await app.pressButton('Remove account')

    await app.pressButton('Remove')

    await app.locateButton('Scan code').waitFor()
    await expectNothingCovered(page)
  })

  test('a toast covers nothing on the screen of a paused account', async ({ app, page, site }) => {
    await app.signIn()
    await site.addFault(MEMBERS_ONLY_FAULT)
    await site.closeSockets()
    await app.locateButton('Check again').waitFor()
    await disableToastExpiry(page)

    await app.pressButton('Check again')

    await expectNothingCovered(page)
  })
})

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } })

  test('a toast covers nothing in either pane', async ({ app, page }) => {
    await signInWithoutToastExpiry(app, page)
    await app.openChat('Priya Nair')

    await closeFromList(app, 'Maya Collins')

    await expectNothingCovered(page)
  })
})

test('Undo does not outlast a switch to another business', async ({ app, page, site }) => {
  await signInToBothSites(app)
  await disableToastExpiry(page)
  await closeFromList(app, 'Henry Adams')
  await app.locateButton('Undo').waitFor()

  await site.addInboundMessage({ chatId: 'chat-7', body: 'Peach it is' })
  await app.pressButton('Fern & Field Florist, Grace Liu: Peach it is')

  await expect(app.locateButton('Undo')).toBeHidden()
})
