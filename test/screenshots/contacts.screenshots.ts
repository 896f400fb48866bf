import { test } from './helpers/fixtures'

const LONG_NAME = 'Aaliyah Montgomery-Featherstonehaugh, Grand Hotel events'

test('list and detail @tablet @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openTab('Contacts')
  await app.locateText('Arjun Kapoor').waitFor()
  await captureScreen('list')

  await page.getByRole('slider').hover()
  await page.mouse.down()
  await captureScreen('letter-index')
  await page.mouse.up()

  await app.pressText('Priya Nair')
  await captureScreen('detail')
  await app.pressButton(app.getText('contact-directory:detail.editName'))
  await captureScreen('edit-name')
})

test('narrowed before the site answers @arabic', async ({ app, page, site, captureScreen }) => {
  await app.signIn()
  await app.openTab('Contacts')
  await app.locateText('Arjun Kapoor').waitFor()
  await site.addFault({ pathSubstring: 'query=', delayMs: 10_000 })
  await page.getByRole('searchbox').fill('rose')
  await captureScreen('narrowed')
})

test('new contact', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openTab('Contacts')
  await app.pressButton('Add contact')
  await page.getByLabel('Name', { exact: true }).fill(LONG_NAME)
  for (const [phone, name] of [
    ['555 01', 'invalid'],
    ['(202) 555-0142', 'duplicate'],
    ['(202) 555-0100', 'added']
  ]) {
    await page.getByLabel('Phone number').fill(phone)
    await app.pressButton('Save')
    await captureScreen(name)
  }
  await app.pressButton('Back')
  await page.getByRole('searchbox').fill('al')
  await captureScreen('search')
  await page.getByRole('searchbox').fill('zzz')
  await app.locateText('No results').waitFor()
  await captureScreen('no-results')
})

test('Support', async ({ app, page, captureScreen }) => {
  await app.signIn('Support')
  await app.openTab('Contacts')
  await page.getByRole('searchbox').fill('maya')
  await app.pressText('Maya Collins')
  await captureScreen('detail-support')
})

test('offline', async ({ app, page, context, captureScreen }) => {
  await app.signIn()
  await app.locateText('Maya Collins').waitFor()
  await context.setOffline(true)
  await app.openTab('Contacts')
  await page.getByRole('searchbox').fill('an')
  await captureScreen('offline')
})

test('loading, error and empty', async ({ app, site, captureScreen }) => {
  await site.resetData({ chatCount: 0 })
  await site.addFault({ pathSubstring: '/contacts', statusCode: 500, delayMs: 1500, requestCount: 10 })
  await app.signIn()
  await app.openTab('Contacts')
  await captureScreen('loading')
  await app.locateButton('Retry').waitFor()
  await captureScreen('error')
  await site.removeFaults()
  await app.pressButton('Retry')
  await captureScreen('empty')
})

test('without a name', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openTab('Contacts')
  await page.getByRole('searchbox').fill('0163')
  await app.pressText('+1 202 555 0163')
  await captureScreen('detail-unnamed')
})

test('a last chat that fails to load', async ({ app, page, site, captureScreen }) => {
  await site.addFault({ pathSubstring: '/chats/chat-1', statusCode: 500, delayMs: 1500, requestCount: 10 })
  await app.signIn('Agent')
  await app.openTab('Contacts')
  await page.getByRole('searchbox').fill('maya')
  await app.pressText('Maya Collins')
  await captureScreen('last-chat-loading')
  await app.locateButton('Retry').waitFor()
  await captureScreen('last-chat-error')
})

test("a teammate's chat", async ({ app, page, captureScreen }) => {
  await app.signIn('Agent')
  await app.openTab('Contacts')
  await page.getByRole('searchbox').fill('Priya')
  await app.pressButton('Message Priya Nair')
  await captureScreen('teammate-chat')
})
