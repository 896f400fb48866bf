import { expect, test } from './helpers/fixtures'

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

test('the first index letter returns to the start of the list', async ({ app, page, site }) => {
  await site.resetData({ chatCount: 3, contactCount: 2000 })
  await app.signIn()
  await app.openTab('Contacts')
  await page.getByRole('slider').getByText('M').click({ force: true })
  await app.locateText(/^Maya/).waitFor()

  await page.getByRole('slider').getByText('A').click({ force: true })

  await expect(app.locateText('Aisha Adams')).toBeInViewport()
})

test('a letter stays at the top while its contacts scroll', async ({ app, page, site }) => {
  await site.resetData({ chatCount: 3, contactCount: 2000 })
  await app.signIn()
  await app.openTab('Contacts')
  const heading = page.getByRole('heading', { name: 'A', exact: true })
  await app.locateText('Aisha Adams').hover()

  await page.mouse.wheel(0, 1500)

  await expect(app.locateText('Aisha Adams')).not.toBeInViewport()
  await expect(heading).toBeInViewport()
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
