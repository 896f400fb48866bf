import { expect, type Locator, type Page } from '@playwright/test'

import type { SiteControl } from '../../helpers/site'
import type { AppDriver } from './app-driver'

export const CONTACT = { name: 'Ida Berg', phone: '+12025550190' }

const SENTENCE_COUNTS = [0, 9, 1, 0, 0, 14, 3]
/** A row's margin, author and date are outside its highlight. */
const CENTER_TOLERANCE_PX = 30
const MAX_SCROLL_STEP_PX = 400
const SETTLED_FRAME_COUNT = 20

/** Adds a read chat with the messages "Line 1." to "Line `messageCount`.", of mixed length. Returns its ID. */
export async function addLongChat(site: SiteControl, messageCount: number) {
  let chatId = ''
  for (let number = 1; number <= messageCount; number += 1) {
    const body = `Line ${number}.${' The roses were lovely.'.repeat(SENTENCE_COUNTS[number % SENTENCE_COUNTS.length])}`
    chatId = (await site.addInboundMessage({ contact: CONTACT, body })).chat.id
  }
  await site.updateChat(chatId, { unreadCount: 0 })
  return chatId
}

export async function addMessages(site: SiteControl, chatId: string, messageCount: number) {
  for (let number = 1; number <= messageCount; number += 1)
    await site.addInboundMessage({ chatId, body: `New ${number}` })
}

export function locateMessage(page: Page, text: string | RegExp) {
  return page.getByTestId('message-list').getByText(text, { exact: true })
}

export function locateLine(page: Page, number: number) {
  return locateMessage(page, new RegExp(`^Line ${number}\\.`))
}

export async function openSearchResult(app: AppDriver, page: Page, text: string) {
  await app.openTab('Search')
  await page.getByRole('searchbox').fill(text)
  await page.getByRole('button').filter({ hasText: text }).first().click()
}

export async function scrollUntilVisible(page: Page, row: Locator, direction: 'up' | 'down') {
  const list = page.getByTestId('message-list')
  await list.hover()
  // A step longer than the list's height could skip `row`.
  const stepPx = Math.min(MAX_SCROLL_STEP_PX, await list.evaluate((element) => element.clientHeight))
  await expect(async () => {
    await page.mouse.wheel(0, direction === 'up' ? -stepPx : stepPx)
    await expect(row).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [0] })
}

/** Returns the bottom edge of `row` once it has stopped moving. */
export function getSettledBottom(row: Locator) {
  return row.evaluate(async (element, frameCount) => {
    let bottom = NaN
    for (let unchangedCount = 0; unchangedCount < frameCount; unchangedCount += 1) {
      await new Promise(requestAnimationFrame)
      if (element.getBoundingClientRect().bottom !== bottom) unchangedCount = 0
      bottom = element.getBoundingClientRect().bottom
    }
    return Math.round(bottom)
  }, SETTLED_FRAME_COUNT)
}

/** Waits for a jump to end, and asserts that it left `message` at the centre of the list. */
export async function expectCentered(page: Page, message: Locator) {
  await expect(message).toBeInViewport()
  await page.getByTestId('message-highlight').waitFor({ state: 'detached' })
  const [listBox, messageBox] = await Promise.all([
    page.getByTestId('message-list').boundingBox(),
    message.boundingBox()
  ])
  const offset = messageBox.y + messageBox.height / 2 - (listBox.y + listBox.height / 2)
  expect(Math.abs(offset)).toBeLessThan(CENTER_TOLERANCE_PX)
}

/** Holds the requests that match `pattern` until `release` is called. `urls` lists every such request. */
export async function holdRequests(page: Page, pattern: RegExp) {
  const urls: string[] = []
  let release = () => {}
  const released = new Promise<void>((resolve) => (release = resolve))
  await page.route(pattern, async (route) => {
    urls.push(route.request().url())
    await released
    await route.continue()
  })
  return { urls, release }
}
