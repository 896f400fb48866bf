import { expect, test } from './helpers/fixtures'

test('a message result opens its chat at that message', async ({ app, page }) => {
  await app.signIn()
  await app.openTab('Search')
  await page.getByRole('searchbox').fill('week 17 for the cafe')

  await app.pressText(/^Week 17 for the café/)

  await expect(page.getByTestId('message-list').getByText(/^Week 17 for the café/)).toBeInViewport()
})

/** Only the recent one is on the chat's newest page. */
const ORDER_NUMBERS = { old: '4108', recent: '4228' }
const SLOW_PAGES = { newest: '/messages?limit', surrounding: 'aroundMessageId' }

for (const [pageName, pathSubstring] of Object.entries(SLOW_PAGES)) {
  for (const [age, orderNumber] of Object.entries(ORDER_NUMBERS)) {
    test(`the ${age} result stays in view after a slow ${pageName} page`, async ({ app, page, site }) => {
      const text = new RegExp(`^Booked as order ${orderNumber}`)
      await app.signIn()
      await app.openTab('Search')
      await page.getByRole('searchbox').fill(orderNumber)
      await site.addFault({ pathSubstring, delayMs: 300 })

      await app.pressText(text)
      await page.getByTestId('message-highlight').waitFor()
      await page.getByTestId('message-highlight').waitFor({ state: 'detached' })

      await expect(page.getByTestId('message-list').getByText(text)).toBeInViewport()
    })
  }
}

test('the Messages tab loads results beyond its first page', async ({ app, page, site }) => {
  for (let number = 1; number <= 45; number += 1) {
    await site.addInboundMessage({ chatId: 'chat-1', body: `Cactus ${number}` })
  }
  await app.signIn()
  await app.openTab('Search')
  await page.getByRole('searchbox').fill('cactus')
  await app.pressButton('See all messages')

  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(app.locateText('Cactus 1')).toBeVisible({ timeout: 200 })
  }).toPass({ intervals: [0] })
})

test('the results narrow while the site’s answer is pending', async ({ app, page, site }) => {
  const searchField = page.getByRole('searchbox')
  await app.signIn()
  await app.openTab('Search')
  await searchField.fill('rose')
  await app.locateButton('See all messages').waitFor()
  await site.addFault({ pathSubstring: '/search', delayMs: 60_000, requestCount: 10 })

  await searchField.fill('rose whitaker')

  await expect(app.locateText('Daniel Rosen')).toBeHidden()
  await expect(app.locateText('+1 202 555 0109')).toBeInViewport()
})
