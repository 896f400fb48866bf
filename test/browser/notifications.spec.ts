import { expect, test } from './helpers/fixtures'
import { signInToBothSites } from './helpers/second-account'

test('a message on the inactive site raises a card that opens its chat', async ({ app, site }) => {
  await signInToBothSites(app)

  await site.addInboundMessage({ chatId: 'chat-7', body: 'Peach it is' })
  await app.pressButton('Fern & Field Florist, Grace Liu: Peach it is')

  await expect(app.locateButton('Attach')).toBeVisible()
  await expect(app.locateText(/Peach it is/)).toBeVisible()
})

test('an upward swipe closes the card without opening its chat', async ({ app, page, site }) => {
  await signInToBothSites(app)
  await site.addInboundMessage({ chatId: 'chat-7', body: 'Peach it is' })
  await app.locateText('Peach it is').hover()

  await page.mouse.down()
  await page.mouse.move(200, 0, { steps: 3 })
  await page.mouse.up()

  await expect(app.locateText('Peach it is')).toBeHidden({ timeout: 3000 })
  await expect(app.locateText('Henry Adams')).toBeVisible()
})
