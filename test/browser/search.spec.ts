import { expect, test } from './helpers/fixtures'

test('a message result opens its chat at that message', async ({ app, page }) => {
  await app.signIn()
  await app.openTab('Search')
  await page.getByRole('searchbox').fill('week 17 for the cafe')

  await app.pressText(/^Week 17 for the café/)

  await expect(page.getByTestId('message-list').getByText(/^Week 17 for the café/)).toBeInViewport()
})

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
