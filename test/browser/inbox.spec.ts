import type { Page } from '@playwright/test'

import { expect, test } from './helpers/fixtures'

async function dragFirstRow(page: Page, startX: number, ...targetXs: number[]) {
  const row = page.getByTestId('chat-row').first()
  await row.hover({ position: { x: startX, y: 40 } })
  const rowTop = await row.evaluate((element) => element.getBoundingClientRect().top)
  await page.mouse.down()
  for (const targetX of targetXs) await page.mouse.move(targetX, rowTop + 40, { steps: 10 })
}

async function swipeFirstRow(page: Page, startX: number, ...targetXs: number[]) {
  await dragFirstRow(page, startX, ...targetXs)
  await page.mouse.up()
}

test('a swipe to the left closes the chat', async ({ app, page, site }) => {
  await app.signIn()

  await swipeFirstRow(page, 340, 100)

  await expect.poll(async () => (await site.getChat('chat-1')).status).toBe('closed')
})

test('a swipe to the right opens the follow-up sheet', async ({ app, page }) => {
  await app.signIn()

  await swipeFirstRow(page, 60, 300)

  await expect(app.locateButton('Set follow-up')).toBeVisible()
})

test('a swipe that returns to its start neither closes nor opens the chat', async ({ app, page, site }) => {
  await app.signIn()

  await swipeFirstRow(page, 340, 100, 340)

  await expect(page.getByText('Close chat')).toBeHidden()
  await expect(app.locateTab('Chats')).toBeVisible()
  expect((await site.getChat('chat-1')).status).toBe('open')
})

test('a swipe closes no other chat after its own has left the list', async ({ app, page, site }) => {
  await site.resetData({ chatCount: 60 })
  await app.signIn()
  await app.pressText('Open')
  await dragFirstRow(page, 340, 100)
  await site.updateChat('chat-1', { status: 'closed' })
  const expectedCounts = await site.requestAsAdmin<{ open: number }>('GET', '/chats/counts')
  await app.locateButton(new RegExp(`^Open\\s*${expectedCounts.open}$`)).waitFor()

  await page.mouse.up()

  await expect(page.getByText('Close chat')).toBeHidden()
  expect(await site.requestAsAdmin('GET', '/chats/counts')).toEqual(expectedCounts)
})

test('scrolling loads the pages after the first', async ({ app, page, site }) => {
  await site.resetData({ chatCount: 110 })
  const contact = { name: 'Oldest Customer', phone: '+12025550190' }
  await site.addInboundMessage({ contact, body: 'Hello', createdAt: '2020-01-01T00:00:00Z' })
  await app.signIn()
  await page.getByTestId('chat-row').first().hover()

  await expect(async () => {
    await page.mouse.wheel(0, 5000)
    await expect(app.locateText(contact.name)).toBeVisible({ timeout: 200 })
  }).toPass({ intervals: [0] })
})

test.describe('on the 23-hour day when daylight saving time starts in New York', () => {
  test.use({ timezoneId: 'America/New_York' })

  test('a follow-up at 00:30 the next day becomes due at local midnight', async ({ app, page, site }) => {
    await site.resetData({ chatCount: 1 })
    await site.updateChat('chat-1', { followUpAt: '2026-03-09T00:30:00-04:00' })
    await page.clock.install({ time: '2026-03-08T23:50:00-04:00' })
    await app.signIn()
    await expect(page.getByTestId('chat-row')).toHaveCount(1)
    await expect(page.getByTestId('due-today-row')).toHaveCount(0)

    await page.clock.fastForward('11:00')

    await expect(page.getByTestId('due-today-row')).toHaveCount(1)
  })
})

test('a new chat comes into view at the top of the list', async ({ app, page, site }) => {
  await site.resetData({ chatCount: 20 })
  await app.signIn()
  await app.pressText('Open')
  await page.getByTestId('chat-row').first().waitFor()

  await site.addInboundMessage({ contact: { name: 'Ida Berg', phone: '+12025550190' }, body: 'Hello' })

  await expect(app.locateButton(/^All\s*21$/)).toBeVisible()
  await expect(page.getByTestId('chat-row').filter({ hasText: 'Ida Berg' })).toBeInViewport({ ratio: 1 })
})

test.describe('in a scrolled list', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.signIn()
    await page.getByTestId('chat-row').first().hover()
    await page.mouse.wheel(0, 700)
    await expect(app.locateText('Due today')).not.toBeInViewport()
  })

  test('returning from a chat keeps the scroll position', async ({ app, page }) => {
    await page.mouse.click(200, 500)

    await app.pressButton('Back')

    await expect(app.locateButton('New chat')).toBeVisible()
    await expect(app.locateText('Due today')).not.toBeInViewport()
  })

  test('a new chat does not move the visible rows', async ({ app, site }) => {
    const row = app.locateText('Grace Liu')
    await row.hover()
    const expectedBox = await row.boundingBox()

    await site.addInboundMessage({ contact: { name: 'Ida Berg', phone: '+12025550190' }, body: 'Hello' })

    await expect(app.locateButton(/^All\s*25$/)).toBeVisible()
    expect(await row.boundingBox()).toEqual(expectedBox)
  })

  test('another filter starts at the top', async ({ app }) => {
    await app.pressText('Open')

    await expect(app.locateText('Maya Collins')).toBeInViewport()
  })
})
