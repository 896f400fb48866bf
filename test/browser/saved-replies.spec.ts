import { expect, test } from './helpers/fixtures'

test('a new saved reply is listed under its normalised shortcut', async ({ app, page }) => {
  await app.signIn('Manager')
  await app.openMoreItem('Saved replies')

  await app.pressButton('Add saved reply')
  await page.getByRole('textbox', { name: 'Shortcut' }).fill(' /Gift card')
  await page.getByRole('textbox', { name: 'Reply' }).pressSequentially('Yes, ')
  await app.pressButton('Insert First name')
  await app.pressButton('Save')

  await expect(app.locateButton('/gift-card Yes, {first_name}')).toBeVisible()
})
