import type { AppDriver } from '../browser/helpers/app-driver'
import { test } from './helpers/fixtures'

async function pressMenuItem(app: AppDriver, textKey: string) {
  await app.pressButton(app.getText('actions.moreOptions'))
  await app.pressText(app.getText(textKey))
}

test('contact and note @tablet @arabic', async ({ app, page, site, captureScreen }) => {
  await app.signIn()
  await app.openChat('Maya Collins')
  await captureScreen('chat')
  await pressMenuItem(app, 'conversation:menu.viewContact')
  await captureScreen('contact')
  await app.pressButton(app.getText('contact-directory:note.edit'))
  await captureScreen('note-form')

  await page.getByRole('textbox').last().fill('Allergic to eucalyptus. Prefers peonies.')
  const { contactId } = await site.requestAsAdmin('GET', '/chats/chat-1')
  const note = 'Allergic to eucalyptus.\nDelivers to 18 Alder Street, 3rd floor. Ring Paulo on arrival.'
  await site.requestAsAdmin('PATCH', `/contacts/${contactId}`, { note })
  await app.pressButton(app.getText('actions.save'))
  await page.getByRole('alertdialog').waitFor()
  await captureScreen('note-conflict')
})

test('photos, files and links @tablet @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openTab('Contacts')
  await page.getByRole('searchbox').fill('hannah')
  await app.pressText('Hannah Novak')
  await captureScreen('recent-media')
  await app.pressText(app.getText('chat-search:content.title'))
  for (const kind of ['media', 'files', 'links']) {
    await app.pressText(app.getText(`chat-search:content.tabs.${kind}`))
    await captureScreen(`content-${kind}`)
  }
})

test('states of photos, files and links', async ({ app, context, site, captureScreen }) => {
  await site.addFault({ pathSubstring: 'content=media', statusCode: 422, delayMs: 2500 })
  await app.signIn()
  await app.openChat('Priya Nair')
  await pressMenuItem(app, 'chat-search:content.title')
  await captureScreen('content-loading')
  await app.locateButton('Retry').waitFor()
  await captureScreen('content-error')
  await app.pressText('Links')
  await captureScreen('content-empty')
  await context.setOffline(true)
  await app.pressText('Files')
  await captureScreen('content-offline')
})

test('search in a chat @tablet @arabic', async ({ app, page, context, site, captureScreen }) => {
  await app.signIn()
  await app.openChat('Clara Dubois')
  await pressMenuItem(app, 'chat-search:search.open')
  await captureScreen('search-empty')
  await page.getByRole('searchbox').fill('tulips')
  await app.pressButton(app.getText('chat-search:search.older'))
  await page.getByTestId('message-highlight').waitFor({ state: 'detached' })
  await captureScreen('search-match')
  await site.addFault({ pathSubstring: '/search', statusCode: 422 })
  await page.getByRole('searchbox').fill('roses')
  await app.locateButton(app.getText('actions.retry')).waitFor()
  await captureScreen('search-error')
  await context.setOffline(true)
  await page.getByRole('searchbox').fill('order')
  await captureScreen('search-offline')
})

test('blocking', async ({ app, captureScreen }) => {
  await app.signIn()
  await app.openChat('Daniel Rosen')
  await pressMenuItem(app, 'conversation:menu.viewContact')
  await app.pressText('Block Daniel Rosen')
  await captureScreen('block-dialog')
  await app.pressButton('Block')
  await captureScreen('blocked-contact')
  await app.pressButton('Back')
  await captureScreen('blocked-chat')
})

test('marketing opt-out', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openTab('Contacts')
  await app.pressText('Carlos Mendez')
  await captureScreen('opted-out-contact')
  await app.pressButton('Message')
  await page.getByRole('searchbox', { name: 'Search templates' }).fill('of')
  await captureScreen('opted-out-templates')
})

test('search of file names and cards', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openTab('Search')
  await page.getByRole('searchbox').fill('ben invoice')
  await captureScreen('search-file-name')
})
