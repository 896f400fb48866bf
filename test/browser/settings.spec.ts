import { expect, test } from './helpers/fixtures'

test.beforeEach(async ({ app }) => {
  await app.signIn()
  await app.openMoreItem('Settings')
})

test('keeps the dark theme after a restart', async ({ app, page }) => {
  await app.pressText('Dark')
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked()

  await page.reload()

  await expect(app.locateText('Maya Collins')).toHaveCSS('color', 'rgb(237, 239, 243)')
})

test('mirrors the layout for Arabic', async ({ app, viewport }) => {
  await app.pressText('Language')
  await app.pressText('العربية')

  const backButton = app.locateButton('رجوع')
  await expect.poll(async () => (await backButton.boundingBox())?.x).toBeGreaterThan(Number(viewport?.width) / 2)
})
