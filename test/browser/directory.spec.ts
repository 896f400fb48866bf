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

test('the letter index jumps to a page that is not loaded, and earlier contacts load above it', async ({
  app,
  page,
  site
}) => {
  await site.resetData({ chatCount: 3, contactCount: 2000 })
  await app.signIn()
  await app.openTab('Contacts')
  const previousPageResponse = page.waitForResponse(/\/contacts\?.*cursor=/)

  await page.getByRole('slider').getByText('M').click({ force: true })
  await previousPageResponse

  await expect(page.getByRole('button', { name: /^Message L/ }).first()).toBeAttached()
  await expect(page.getByRole('heading', { name: 'M', exact: true }).first()).toBeInViewport()
})

test('one tap on a contact without a chat leads through the template picker to a new chat', async ({ app }) => {
  await app.signIn('Agent')
  await app.openTab('Contacts')

  await app.pressButton('Message Arjun Kapoor')
  await app.pressText('Check in')
  await app.pressButton('Send')

  await expect(app.locateText('Template · Check in')).toBeVisible()
  await expect(app.locateText('Arjun Kapoor')).toBeVisible()
})

test('the contact list shows an edited name', async ({ app, page }) => {
  await app.signIn()
  await app.openTab('Contacts')
  await app.pressText('Arjun Kapoor')

  await app.pressButton('Edit name')
  await page.getByRole('textbox', { name: 'Name' }).fill('  Aaron   Kapoor ')
  await app.pressButton('Save')
  await app.locateText('Aaron Kapoor').waitFor()
  await app.pressButton('Back')

  await expect(app.locateButton('Message Aaron Kapoor')).toBeInViewport()
})

test('a new saved reply is listed under its normalised shortcut', async ({ app, page }) => {
  await app.signIn('Manager')
  await app.openTab('More')
  await app.pressText('Saved replies')

  await app.pressButton('Add saved reply')
  await page.getByRole('textbox', { name: 'Shortcut' }).fill(' /Gift card')
  await page.getByRole('textbox', { name: 'Reply' }).pressSequentially('Yes, ')
  await app.pressButton('Insert First name')
  await app.pressButton('Save')

  await expect(app.locateButton('/gift-card Yes, {first_name}')).toBeVisible()
})
