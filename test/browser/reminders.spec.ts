import { expect, test } from './helpers/fixtures'

test('a swipe deletes a reminder', async ({ app, page }) => {
  await app.signIn('Admin')
  await app.openMoreItem('Reminders')
  await app.pressButton('New reminder')
  await page.getByLabel('Remind me to').fill('Order ribbon')
  await app.pressButton('Chat')
  await app.pressText('Maya Collins')
  await app.pressButton('Save')

  await app.locateButton(/^Edit reminder/).dragTo(page.getByRole('checkbox'), { steps: 10 })

  await expect(app.locateText('No reminders yet')).toBeVisible()
})
