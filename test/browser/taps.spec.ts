import { expect, test } from './helpers/fixtures'

/** Each click lasts long enough for the app to render the result of the one before. */
const DOUBLE_TAP = { delay: 70 }

test('a double tap on Set topic chooses no topic', async ({ app, page }) => {
  await app.signIn()
  await app.longPress(app.locateText('Maya Collins'))

  await app.locateButton('Set topic').dblclick(DOUBLE_TAP)

  await app.locateText('No topic').hover()
  await expect(page.getByRole('heading', { name: 'Topic' })).toBeVisible()
})

test('a tap on the scrim closes a sheet', async ({ app }) => {
  await app.signIn()
  await app.longPress(app.locateText('Maya Collins'))
  await app.locateButton('Set topic').hover()

  await app.dismissSheet()

  await expect(app.locateButton('Set topic')).toBeHidden()
})

test('a double tap on a button that opens a sheet leaves the sheet open', async ({ app }) => {
  await app.signIn()
  await app.openChat('Maya Collins')

  await app.locateButton('More options').dblclick(DOUBLE_TAP)

  await app.locateText('Set topic').hover()
  await expect(app.locateButton('Dismiss')).toBeVisible()
})

test("a double tap on a reminder's circle completes one reminder", async ({ app, page }) => {
  await app.signIn()
  await app.openMoreItem('Reminders')
  for (const text of ['Order ribbon', 'Order vases']) {
    await app.pressButton('New reminder')
    await page.getByLabel('Remind me to').fill(text)
    await app.pressButton('Chat')
    await app.pressText('Maya Collins')
    await app.pressButton('Save')
  }
  const openReminders = page.getByRole('checkbox', { checked: false })
  await expect(openReminders).toHaveCount(2)

  await openReminders.first().dblclick(DOUBLE_TAP)

  await expect(openReminders).toHaveCount(1)
})

test('a double tap on Save creates one rule', async ({ app, page, site }) => {
  await app.signIn()
  await app.openMoreItem('Automations')
  await app.pressButton('New rule')
  await page.getByRole('textbox', { name: 'Name' }).fill('Parking')
  await page.getByRole('textbox', { name: 'Message' }).fill('Behind the shop')

  await app.locateButton('Save').dblclick(DOUBLE_TAP)

  await page.getByRole('switch', { name: 'Parking' }).hover()
  const { items } = await site.requestAsAdmin('GET', '/automations')
  expect(items.filter(({ name }) => name === 'Parking')).toHaveLength(1)
})

test("a double tap on a message's Retry opens no menu", async ({ app, page, site }) => {
  await app.signIn()
  await app.openChat('Maya Collins')
  await site.addFault({ method: 'POST', pathSubstring: '/messages', statusCode: 400 })
  await page.getByRole('textbox', { name: 'Message' }).fill('Your order is ready and it will arrive by noon')
  await app.pressButton('Send')
  await app.locateButton('Retry').waitFor()
  await site.addFault({ method: 'POST', pathSubstring: '/messages', delayMs: 1000 })

  await app.locateButton('Retry').dblclick(DOUBLE_TAP)

  await expect.poll(async () => (await site.getChat('chat-1')).lastMessage.body).toContain('by noon')
  await expect(app.locateButton('Dismiss')).toBeHidden()
})

test("a double tap on an upload's Retry does not cancel it", async ({ app, page, site }) => {
  await app.signIn()
  await app.openMoreItem('Media library')
  await site.addFault({ method: 'POST', pathSubstring: '/media', statusCode: 500 })
  await app.pressButton('Upload')
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressText('Browse files')])
  await chooser.setFiles({ name: 'menu.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') })
  const retryButton = app.locateButton('Retry uploading menu.pdf')
  await retryButton.waitFor()
  await site.addFault({ method: 'POST', pathSubstring: '/media', delayMs: 60_000 })

  await retryButton.dblclick(DOUBLE_TAP)

  await expect(app.locateButton(/^Cancel/)).toBeVisible()
})
