import type { Page } from '@playwright/test'

import { test } from './helpers/fixtures'

/** Restarts the preview with its sample model in `mode`. */
function setAiMode(page: Page, mode: string) {
  return page.goto(new URL(`?ai=${mode}`, page.url()).href)
}

test('chat tools @tablet @arabic', async ({ app, captureScreen }) => {
  await app.signIn()
  await app.pressText('Maya Collins')
  await app.locateText('See you Friday!').waitFor()
  await captureScreen('bar')
  await app.pressButton(app.getText('ai:summary.title'))
  await app.locateText(/^Maya sent/).waitFor()
  await captureScreen('summary')
  await app.pressButton(app.getText('actions.close'))
  await app.pressText('See you Friday!')
  await app.pressButton(app.getText('ai:description.action'))
  await captureScreen('suggestion-and-description')
  await app.pressButton(app.getText('actions.discard'))
  await app.pressButton(new RegExp(`^${app.getText('ai:entities.labels.date').split(':')[0]}:`))
  await captureScreen('date-menu')
  await app.pressText(app.getText('ai:entities.remind'))
  await captureScreen('reminder-set')
})

test('date chips @arabic', async ({ app, site, captureScreen }) => {
  const contact = { name: 'Nora Quinn', phone: '+447700900123' }
  const { chat } = await site.addInboundMessage({ contact, body: 'Can you deliver order 4512 on Friday?' })
  for (const body of ['The rehearsal is next week Thursday around 4', 'Call me in 20 minutes, or tomorrow']) {
    await site.addInboundMessage({ chatId: chat.id, body })
  }
  await app.signIn()
  await app.pressText(contact.name)
  await app.locateButton(/: \W?4512/).waitFor()
  await captureScreen('chips')
})

test('translate and rewrite', async ({ app, page, site, captureScreen }) => {
  await site.addInboundMessage({ chatId: 'chat-8', body: '🌻' })
  await app.signIn()
  await app.pressText('José Álvarez')
  await app.pressButton('Translate')
  await captureScreen('translations')
  await page.getByPlaceholder('Message').fill('Yes, we can deliver on Saturday.')
  await captureScreen('draft')
  await app.pressButton('Translate reply')
  await captureScreen('translated-reply')
  await app.pressButton('Discard')
  await page.getByPlaceholder('Message').fill('the sunflowers are in and we deliver before noon. '.repeat(6))
  await app.pressButton('Rewrite')
  await captureScreen('rewrite-menu')
  await app.pressText('More polite')
  await captureScreen('long-rewrite')
})

test('topics, names and template fields', async ({ app, site, captureScreen }) => {
  const contact = { phone: '+12025550199' }
  await site.addInboundMessage({ contact, body: 'my name is alexandra featherstonehaugh, order 112-1234567-1234567' })
  await app.signIn()
  await captureScreen('topic')
  await app.pressText('+1 202 555 0199')
  await app.pressText('Alexandra Featherstonehaugh')
  await captureScreen('name-menu')
  await app.pressText('Save name')
  await captureScreen('name-saved')
  await app.pressButton('Choose a template')
  await app.pressText('Delivery update')
  await captureScreen('template')
  await app.pressButton('Fill from chat')
  await captureScreen('template-filled')
})

for (const mode of ['slow', 'failing']) {
  test(`${mode} model`, async ({ app, page, captureScreen }) => {
    await app.signIn()
    await setAiMode(page, mode)
    await app.pressText('Maya Collins')
    await app.pressButton('Describe')
    await app.pressButton('Translate')
    await captureScreen(`${mode}-messages`)
    await page.getByPlaceholder('Message').fill('ok')
    await app.pressButton('Rewrite')
    await app.pressText('More formal')
    await captureScreen(`${mode}-rewrite`)
    await app.pressButton('Discard')
    await app.pressButton('Catch me up')
    await captureScreen(`${mode}-summary`)
    await app.pressButton('Close')
    await app.pressButton('Attach')
    await app.pressButton('Template')
    await app.pressText('Delivery update')
    await app.pressButton('Fill from chat')
    await captureScreen(`${mode}-fill`)
  })
}

test('settings', async ({ app, page, captureScreen }) => {
  await app.signIn()
  for (const mode of ['available', 'downloadable', 'disabled', 'unsupportedDevice']) {
    await setAiMode(page, mode)
    await app.openMoreItem('Settings')
    await app.locateText('Privacy').scrollIntoViewIfNeeded()
    await captureScreen(`settings-${mode}`)
  }
})
