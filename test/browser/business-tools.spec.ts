import { expect, test } from './helpers/fixtures'

test.beforeEach(async ({ app }) => {
  await app.signIn('Admin')
  await app.openTab('More')
})

test('shows the value of a tapped bar in Insights', async ({ app, page }) => {
  await app.pressText('Insights')

  await page.getByRole('slider', { name: /^Chats per day/ }).click()

  await expect(app.locateText('32 chats')).toBeVisible()
})

test('lists a new automation as When and Then sentences', async ({ app, page }) => {
  await app.pressText('Automations')
  await app.pressButton('New rule')

  await page.getByLabel('Name', { exact: true }).fill('Parking')
  await app.pressButton('When')
  await app.pressText('A message contains a word')
  await page.getByRole('textbox', { name: 'Word or phrase' }).fill('park')
  await page.getByRole('textbox', { name: 'Message' }).fill('Behind the shop')
  await app.pressButton('Save')

  await expect(app.locateButton(/^Parking/)).toHaveAccessibleName(
    'Parking When A message contains “park” Then Send “Behind the shop”'
  )
})

test('records a deleted automation in the activity log', async ({ app }) => {
  await app.pressText('Automations')
  await app.pressText('After hours')
  await app.pressButton('Delete rule')
  await app.pressButton('Delete')
  await app.locateText(/^3 of 5 on/).waitFor()

  await app.pressButton('Back')
  await app.pressText('Activity log')

  await expect(app.locateText('Nora Bennett deleted the rule “After hours”')).toBeVisible()
})

test("opens a chat from one team member's activity", async ({ app }) => {
  await app.pressText('Activity log')
  await app.pressButton('Jo Adeyemi')

  await app.pressText('Jo Adeyemi closed the chat with Will Turner')

  await expect(app.locateText(/How long do cut roses last/)).toBeVisible()
})

test('saves a website typed without a scheme', async ({ app, page, site }) => {
  await app.pressText('Business profile')

  await page.getByLabel('Website', { exact: true }).fill('shop.example')
  await app.pressButton('Save')

  await app.locateText('Profile saved').waitFor()
  expect(await site.requestAsAdmin('GET', '/business-profile')).toMatchObject({ websites: ['https://shop.example'] })
})
