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

test('the Undo toast moves above a sheet that opens', async ({ app, page }) => {
  await app.signIn()
  await app.longPress(app.locateText('Maya Collins'))
  await app.pressButton('Close chat')
  await app.locateButton('Undo').waitFor()

  await app.longPress(app.locateText('Daniel Rosen'))
  await app.locateButton('Select').hover()

  const toastBottom = await app.locateButton('Undo').evaluate((element) => element.getBoundingClientRect().bottom)
  const sheetTop = await page.getByTestId('sheet-header').evaluate((element) => element.getBoundingClientRect().top)
  expect(toastBottom).toBeLessThan(sheetTop)
})
